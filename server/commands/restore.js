import fs from 'node:fs';
import path from 'node:path';
import { hasCompany } from '#server/accounts/queries.js';
import { reapplyAccess, rememberAccess } from '#server/accounts/restoring.js';
import { listTables } from '#server/db/backups/catalogue.js';
import { fileStamp } from '#server/db/backups/folder.js';
import { checkBackup, loadBackup } from '#server/db/backups/read.js';
import { saveWhole, writeRows } from '#server/db/backups/write.js';
import { openDatabase } from '#server/db/database.js';
import { DamagedDatabase } from '#server/db/embedded/damage.js';
import { databaseFolder, lockFolder } from '#server/db/embedded/folder.js';
import { migrate } from '#server/db/migrate.js';
import { silentLog } from '#server/log.js';
import { describeLosses, rememberRecords } from './losses.js';

async function saveReplaced(db, folder) {
  const file = path.resolve(folder, `before-restore-${fileStamp(Date.now())}.backup`);
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  await saveWhole(file, (draft) => writeRows(db, draft));
  return `Saved what was there as ${file}`;
}

const describeLocked = ({ id, name }) =>
  `${name} had been deleted. Its records are back, but nobody can sign in. Reopen it with ` +
  `"boat-tours reset-password EMAIL", or delete it with "boat-tours remove-company ${id}".`;

async function replaceData(db, backup, { replace, folder }) {
  // Servers may still be running on PostgreSQL, and what they saved from here on would be lost unseen.
  await db.run(`lock table ${await listTables(db)}`);
  const occupied = await hasCompany(db);
  if (occupied && !replace) {
    throw new Error('This database already holds data. Add --replace to save it and restore.');
  }
  const saved = occupied && (await saveReplaced(db, folder));
  await rememberAccess(db);
  await rememberRecords(db);
  await loadBackup(db, backup);
  const locked = await reapplyAccess(db);
  return [
    ...(occupied ? [saved, ...(await describeLosses(db))] : []),
    ...locked.map(describeLocked),
    `Restored ${backup.rows} rows from ${backup.file}`,
  ];
}

async function setDamagedAside(dataDir) {
  const folder = databaseFolder(dataDir);
  const aside = path.resolve(`${folder}-damaged-${fileStamp(Date.now())}`);
  const unlock = await lockFolder(dataDir);
  fs.renameSync(folder, aside);
  unlock();
  return [
    `Set the damaged database aside as ${aside}`,
    'Changes since the backup cannot be read from it. If a member was removed since, or a password ' +
      'or the public link was changed, do that again.',
  ];
}

/** Loads a backup, whole or not at all, and gives lines that say what was done. */
export async function restore(settings, file, { replace }) {
  const backup = await checkBackup(file);
  const folder = settings.BACKUP_DIR ?? path.dirname(file);

  async function attempt() {
    const database = await openDatabase(settings, silentLog);
    return migrate(database)
      .then(() => database.transaction((db) => replaceData(db, backup, { replace, folder })))
      .finally(database.close);
  }

  return attempt().catch(async (error) => {
    if (!(error instanceof DamagedDatabase)) throw error;
    return [...(await setDamagedAside(settings.DATA_DIR)), ...(await attempt())];
  });
}
