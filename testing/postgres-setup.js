import { openDatabase } from '#server/db/database.js';
import { migrate } from '#server/db/migrate.js';
import { startPostgres } from './postgres.js';

/** Migrates the template of which every test's database is a copy, so that servers start at once. */
export default async function setup(project) {
  const cluster = await startPostgres();
  const template = await openDatabase({ DATABASE_URL: `${cluster.url}/template1` }, console);
  await migrate(template)
    .finally(template.close)
    .catch((error) => cluster.stop().then(() => Promise.reject(error)));
  project.provide('clusterUrl', cluster.url);
  return cluster.stop;
}
