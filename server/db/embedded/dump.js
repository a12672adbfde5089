// The embedded database has one connection, which a large backup would hold for seconds. So its
// folder is copied, and another thread reads the copy.
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import sumBy from 'lodash/sumBy.js';
import { dumpRows } from '../backups/write.js';
import { spareBytes } from '../disk.js';
import { databaseFolder, runFolder } from './folder.js';

// An empty database takes 9 MB. One of this size is read in a third of a second, and needs no copy.
const QUICK_TO_READ_BYTES = 16 * 2 ** 20;

// Some file systems round a file's time of change by this much.
const CLOCK_SLACK_MS = 2000;

// The database may remove a file at any moment.
const unlessGone = (error) => (error.code === 'ENOENT' ? undefined : Promise.reject(error));

async function listEntries(folder) {
  const names = await fs.readdir(folder, { recursive: true });
  const describe = async (name) => ({
    name,
    stat: await fs.stat(path.join(folder, name)).catch(unlessGone),
  });
  return (await Promise.all(names.sort().map(describe))).filter(({ stat }) => stat);
}

async function copyChanged(from, to, since) {
  for (const { name, stat } of await listEntries(from)) {
    const target = path.join(to, name);
    if (stat.isDirectory()) await fs.mkdir(target, { recursive: true });
    else if (stat.mtimeMs >= since)
      await fs.copyFile(path.join(from, name), target).catch(unlessGone);
  }
}

/**
 * The bulk is copied while the database runs, and what changed meanwhile while it waits. The result
 * is what a crash at that moment would have left, and opens as after one.
 */
async function copyFolder(db, from, to) {
  const startedAt = Date.now();
  await copyChanged(from, to, 0);
  await db.withClient(() => copyChanged(from, to, startedAt - CLOCK_SLACK_MS));
}

/** Gives a backup of the running embedded database, as `dumpRows` does. */
export async function dumpEmbedded(db, dataDir) {
  const folder = databaseFolder(dataDir);
  const { size } = await db.row('select pg_database_size(current_database()) as size');
  // With no room for a copy, having a backup matters more than that requests wait for it.
  const noRoom = sumBy(await listEntries(folder), 'stat.size') > spareBytes(dataDir);
  if (size < QUICK_TO_READ_BYTES || noRoom) return db.snapshot(dumpRows);

  const copy = await fs.mkdtemp(path.join(runFolder(dataDir), 'copy-'));
  try {
    await copyFolder(db, folder, copy);
    const worker = new Worker(new URL('./dump-worker.js', import.meta.url), {
      workerData: copy,
      execArgv: [],
    });
    const [dump] = await once(worker, 'message').finally(() => worker.terminate());
    return dump;
  } finally {
    await fs.rm(copy, { recursive: true, force: true });
  }
}
