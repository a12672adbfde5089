import fs from 'node:fs';
import path from 'node:path';
import { openDatabase } from '#server/db/database.js';
import { databaseFolder, FolderInUse } from '#server/db/embedded/folder.js';
import { silentLog } from '#server/log.js';
import { askServer, serverOffersTasks } from './channel.js';
import { tasks } from './tasks.js';

/** Does a task on the database, or has the server that is using it do so. */
export async function runTask(settings, name, ...args) {
  const { DATABASE_URL, DATA_DIR } = settings;
  if (!DATABASE_URL && !fs.existsSync(databaseFolder(DATA_DIR))) {
    const folder = path.resolve(DATA_DIR);
    throw new Error(`No database can be read in ${folder}. Check DATA_DIR or DATABASE_URL.`);
  }
  let db;
  try {
    db = await openDatabase(settings, silentLog);
  } catch (error) {
    const cannotLock = error instanceof FolderInUse || ['EACCES', 'EROFS'].includes(error.code);
    if (cannotLock && serverOffersTasks(DATA_DIR)) return askServer(DATA_DIR, name, args);
    throw error;
  }
  return tasks[name](db, ...args).finally(db.close);
}
