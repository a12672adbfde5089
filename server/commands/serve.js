import fs from 'node:fs';
import path from 'node:path';
import { startServer } from '#server/app.js';
import { listAutomatic } from '#server/db/backups/folder.js';
import { DamagedDatabase } from '#server/db/embedded/damage.js';
import { databaseFolder } from '#server/db/embedded/folder.js';

/** An empty database must not stand in for one that was lost, with sign-up open to anyone. */
const databaseIsLost = ({ DATABASE_URL, DATA_DIR, BACKUP_DIR }) =>
  !DATABASE_URL &&
  fs.existsSync(path.join(DATA_DIR, 'lock')) &&
  !fs.existsSync(databaseFolder(DATA_DIR)) &&
  listAutomatic(BACKUP_DIR).length > 0;

export async function serve(settings) {
  if (databaseIsLost(settings)) throw new DamagedDatabase(settings);
  const server = await startServer(settings);
  let stopping;
  const stop = () => (stopping ??= server.stop().then(() => process.exit(0)));
  process.on('SIGINT', stop).on('SIGTERM', stop);
  console.log(`Boat Tours is running at ${server.url}`);
}
