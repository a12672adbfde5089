// Only one process can open the embedded database, so while a server has it, commands hand it their
// task. It listens on loopback, for those who know the key that it leaves in DATA_DIR.
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { buffer, json, text } from 'node:stream/consumers';
import { deserialize, serialize } from 'node:v8';
import { randomToken } from '#server/accounts/secrets.js';
import { writeDump } from '#server/db/backups/write.js';
import { dumpEmbedded } from '#server/db/embedded/dump.js';
import { databaseFolder, runFolder } from '#server/db/embedded/folder.js';
import { digest } from '#server/http/digest.js';
import { tasks } from './tasks.js';

const keyFile = (dataDir) => path.join(runFolder(dataDir), 'channel.json');

/** The server's side. Gives the function that stops it. */
export async function offerTasks({ db, settings: { DATA_DIR } }) {
  const key = randomToken();
  // A backup goes back to the command, which may be able to write where the server cannot.
  const offered = { ...tasks, backup: () => dumpEmbedded(db, DATA_DIR) };

  const server = http.createServer(async (req, res) => {
    if (digest(req.headers.authorization ?? '') !== digest(key)) return res.writeHead(403).end();
    try {
      res.end(serialize(await offered[req.url.slice(1)](db, ...(await json(req)))));
    } catch (error) {
      res.writeHead(500).end(error.message);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  // The key is for those who could read the database's own files.
  const { mode } = fs.statSync(path.join(databaseFolder(DATA_DIR), 'PG_VERSION'));
  fs.writeFileSync(keyFile(DATA_DIR), JSON.stringify({ port, key }), { mode: mode & 0o640 });
  return () => new Promise((resolve) => server.close(resolve));
}

export const serverOffersTasks = (dataDir) => fs.existsSync(keyFile(dataDir));

/** The command's side. Gives what the task gives. */
export async function askServer(dataDir, name, args) {
  const { port, key } = JSON.parse(fs.readFileSync(keyFile(dataDir), 'utf8'));
  const options = { method: 'POST', headers: { Authorization: key }, agent: false };
  const request = http.request(`http://127.0.0.1:${port}/${name}`, options);
  const [reply] = await once(request.end(JSON.stringify(args)), 'response');
  if (reply.statusCode !== 200) throw new Error(await text(reply));
  const result = deserialize(await buffer(reply));
  return name === 'backup' ? writeDump(result, ...args) : result;
}
