import { openDatabase } from '#server/db/database.js';
import { scratchFolder } from './scratch.js';

/** Makes one empty embedded database for the tests to copy, since making one takes seconds. */
export default async function setup(project) {
  const DATA_DIR = scratchFolder();
  await (await openDatabase({ DATA_DIR }, console)).close();
  project.provide('blankDataDir', DATA_DIR);
}
