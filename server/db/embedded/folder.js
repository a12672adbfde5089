// What lies in DATA_DIR, and who may use it.
import fs from 'node:fs';
import path from 'node:path';

export const databaseFolder = (dataDir) => path.join(dataDir, 'database');

/** Holds what matters only while the process with the lock runs. */
export const runFolder = (dataDir) => path.join(dataDir, 'run');

export class FolderInUse extends Error {}

const loadLocks = () =>
  import('fs-native-extensions').catch((cause) => {
    throw new Error(
      'The embedded database cannot lock its folder on this system. It needs 64-bit Windows, ' +
        'macOS, or Linux with glibc (not Alpine). Here, set DATABASE_URL to a PostgreSQL database.',
      { cause },
    );
  });

/** Otherwise a command run as root would leave files that the service's own user cannot open. */
function handToOwner(dataDir) {
  const { uid, gid } = fs.statSync(dataDir);
  if (process.getuid?.() !== 0 || uid === 0) return;
  for (const entry of fs.readdirSync(dataDir, { recursive: true, withFileTypes: true }))
    fs.lchownSync(path.join(entry.parentPath, entry.name), uid, gid);
}

/** Gives the function that unlocks. The operating system also does, however the process ends. */
export async function lockFolder(dataDir) {
  const { default: locks } = await loadLocks();
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const fd = fs.openSync(path.join(dataDir, 'lock'), 'a+');
  if (!locks.tryLock(fd)) {
    fs.closeSync(fd);
    throw new FolderInUse(`Another boat-tours process is using ${dataDir}. Stop it first.`);
  }
  const clear = () => fs.rmSync(runFolder(dataDir), { recursive: true, force: true });
  clear();
  fs.mkdirSync(runFolder(dataDir));
  return () => {
    clear();
    handToOwner(dataDir);
    fs.closeSync(fd);
  };
}
