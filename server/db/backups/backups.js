import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { dumpEmbedded } from '../embedded/dump.js';
import { automaticName, listAutomatic, removeDrafts, removeOld } from './folder.js';
import { saveWhole, writeDump, writeRows } from './write.js';

// Owners read these, so they name no path of the server.
function describeFailure(error) {
  if (['ENOSPC', 'EDQUOT'].includes(error.code)) return 'The disk is full.';
  return error.syscall ? 'The backup folder cannot be written.' : 'The database cannot be read.';
}

async function digestOf(file) {
  const hash = createHash('sha256');
  for await (const chunk of fs.createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}

/** A running server's backups. */
export function createBackups({ db, settings }) {
  const { BACKUP_DIR, DATABASE_URL, DATA_DIR } = settings;
  let failure = null;
  let lastSaved;

  /** Gives the number of rows. Requests go on meanwhile. */
  const write = async (file) =>
    DATABASE_URL
      ? db.snapshot((view) => writeRows(view, file))
      : writeDump(await dumpEmbedded(db, DATA_DIR), file);

  async function saveThisHour(now) {
    const file = path.join(BACKUP_DIR, automaticName(now));
    const [previous] = listAutomatic(BACKUP_DIR);
    // They begin with the first company, and go on after the last so that its data leaves them.
    const begun = await db.row(
      'select id from companies union all table deleted_companies limit 1',
    );
    if (!begun || file === lastSaved || fs.existsSync(file)) return;

    fs.mkdirSync(BACKUP_DIR, { recursive: true, mode: 0o700 });
    removeDrafts(BACKUP_DIR);
    await saveWhole(file, write);
    lastSaved = file;
    // A day's first is kept even if nothing changed, so that old ones keep giving way.
    const sameDay = previous && file.includes(`-${previous.date}T`);
    if (sameDay && (await digestOf(file)) === (await digestOf(previous.file))) fs.rmSync(file);
    removeOld(BACKUP_DIR, now);
  }

  return {
    write,

    async saveAutomatic(now = Date.now()) {
      try {
        await saveThisHour(now);
        failure = null;
      } catch (error) {
        failure = { at: new Date(), problem: describeFailure(error) };
        throw error;
      }
    },

    status() {
      const [newest] = BACKUP_DIR ? listAutomatic(BACKUP_DIR) : [];
      const lastAt = newest ? fs.statSync(newest.file).mtime : null;
      // Another server may have written to the same folder since.
      const problem = failure?.at > lastAt ? failure.problem : null;
      return { automatic: Boolean(BACKUP_DIR), lastAt: lastAt?.toISOString() ?? null, problem };
    },
  };
}
