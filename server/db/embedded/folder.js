// What lies in DATA_DIR, and who may use it.
import fs from 'node:fs';
import path from 'node:path';

export const databaseFolder = (dataDir) => path.join(dataDir, 'database');

export class FolderInUse extends Error {}
export class DamagedDatabase extends Error {}

const loadLocks = () =>
  import('fs-native-extensions').catch((cause) => {
    throw new Error(
      'The embedded database cannot lock its folder on this system. It needs 64-bit Windows, ' +
        'macOS, or Linux with glibc (not Alpine). Here, set DATABASE_URL to a PostgreSQL database.',
      { cause },
    );
  });

/** Gives the function that unlocks. The operating system also does, however the process ends. */
export async function lockFolder(dataDir) {
  const { default: locks } = await loadLocks();
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const fd = fs.openSync(path.join(dataDir, 'lock'), 'a+');
  if (locks.tryLock(fd)) return () => fs.closeSync(fd);
  fs.closeSync(fd);
  throw new FolderInUse(`Another boat-tours process is using ${dataDir}. Stop it first.`);
}
