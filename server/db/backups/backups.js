import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { HOUR } from '#domain/time.js';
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
  let checkedAt = 0;

  /** Gives the number of rows. Requests go on meanwhile. */
  const write = async (file) =>
    DATABASE_URL
      ? db.snapshot((view) => writeRows(view, file))
      : writeDump(await dumpEmbedded(db, DATA_DIR), file);

  /** One is due each hour, and after a restore, which the newest no longer reflects. */
  async function isDue(now, lastAt) {
    // They begin with the first company, and go on after the last so that its data leaves them.
    const { begun, restoredAt } = await db.row(`
      select count(*) > 0 or exists (table deleted_companies) as begun, max(restored_at) as restored_at
      from companies`);
    return begun && (lastAt < now - (now % HOUR) || lastAt < Date.parse(restoredAt));
  }

  async function saveIfDue(now) {
    const file = path.join(BACKUP_DIR, automaticName(now));
    // A name from the future was given by a wrong clock, and must not stop the backups until then.
    const previous = listAutomatic(BACKUP_DIR).find(({ at }) => at <= now);
    if (fs.existsSync(file) || !(await isDue(now, Math.max(checkedAt, previous?.at ?? 0)))) return;

    fs.mkdirSync(BACKUP_DIR, { recursive: true, mode: 0o700 });
    removeDrafts(BACKUP_DIR);
    await saveWhole(file, write);
    checkedAt = now;
    // A day's first is kept even if nothing changed, so that old ones keep giving way.
    const sameDay = previous && file.includes(`-${previous.date}T`);
    if (sameDay && (await digestOf(file)) === (await digestOf(previous.file))) fs.rmSync(file);
    removeOld(BACKUP_DIR, now);
  }

  return {
    write,

    async saveAutomatic(now = Date.now()) {
      try {
        await saveIfDue(now);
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
