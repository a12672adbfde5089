import { openDatabase } from '#server/db/database.js';
import { migrate } from '#server/db/migrate.js';
import { scratchFolder } from './scratch.js';

/** Makes one empty embedded database for the tests to copy, since making one takes seconds. */
export default async function setup(project) {
  const DATA_DIR = scratchFolder();
  const db = await openDatabase({ DATA_DIR }, console);
  await migrate(db).finally(db.close);
  project.provide('blankDataDir', DATA_DIR);
}
