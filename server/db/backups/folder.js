// The backups in BACKUP_DIR: their names, and which are kept.
import fs from 'node:fs';
import path from 'node:path';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { DAY, toIso } from '#domain/time.js';

const DAYS_KEPT = 7;

// Release 0.1.0 named them by the day alone.
const AUTOMATIC = /^(?:auto|daily)-(\d{4}-\d\d-\d\d)(?:T(\d\d)(\d\d)Z)?\.backup$/;

export const automaticName = (now) => `auto-${toIso(now).slice(0, 16).replace(':', '')}Z.backup`;

/** An instant as it can stand in a file's name on any system. */
export const fileStamp = (now) => toIso(now).replace(/[:.]/g, '-');

function namesIn(folder) {
  try {
    return fs.readdirSync(folder);
  } catch {
    // It is not made yet, or cannot be read, and then the next backup fails with the cause.
    return [];
  }
}

/** The automatic backups, newest first. */
export function listAutomatic(folder) {
  const backups = namesIn(folder)
    .map((name) => AUTOMATIC.exec(name))
    .filter(Boolean)
    .map(([name, date, hour = '00', minute = '00']) => ({
      file: path.resolve(folder, name),
      date,
      at: Date.parse(`${date}T${hour}:${minute}Z`),
    }));
  return orderBy(backups, 'at', 'desc');
}

/** Removes what a killed process left half written. */
export function removeDrafts(folder) {
  for (const name of namesIn(folder).filter((each) => /\.backup\b.*\.partial$/.test(each)))
    fs.rmSync(path.join(folder, name), { force: true });
}

/** Keeps those of the last 24 hours, and of the older ones the last of each of seven days. */
export function removeOld(folder, now) {
  const older = listAutomatic(folder).filter(({ at }) => at <= now - DAY);
  const daily = uniqBy(older, 'date').slice(0, DAYS_KEPT);
  for (const { file } of older.filter((backup) => !daily.includes(backup)))
    fs.rmSync(file, { force: true });
}
