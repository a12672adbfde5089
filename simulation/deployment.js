import pg from 'pg';
import { createDatabase, startPostgres } from '#testing/postgres.js';
import { spawnServer } from '#testing/server-process.js';

/** Two real servers on one PostgreSQL, any of which can be knocked over and stood up again. */
export async function startDeployment() {
  const cluster = await startPostgres();
  const DATABASE_URL = await createDatabase(cluster.url);
  const start = (PORT) =>
    spawnServer({ DATABASE_URL, PORT, LOG_LEVEL: 'silent', RATE_LIMIT_PER_MINUTE: 1e6 });
  const servers = await Promise.all([start(0), start(0)]);
  const urls = servers.map(({ url }) => url);

  return {
    urls,
    restartDatabase: cluster.restart,
    async killServer(index) {
      if ((await servers[index].kill()) !== null)
        throw new Error(`A server had died by itself:\n${servers[index].output()}`);
      servers[index] = await start(new URL(urls[index]).port);
    },
    async sql(text, values) {
      const client = new pg.Client(DATABASE_URL);
      await client.connect();
      return (await client.query(text, values).finally(() => client.end())).rows;
    },
    close: () => Promise.all(servers.map((server) => server.kill())).then(cluster.stop),
  };
}
