import fs from 'node:fs';
import path from 'node:path';
import { HOUR } from '#domain/time.js';
import { writeBackup } from './write.js';

const KEPT = 7;

async function backUpDaily({ db, settings }) {
  const folder = path.join(settings.DATA_DIR, 'backups');
  const file = path.join(folder, `daily-${new Date().toISOString().slice(0, 10)}.backup`);
  // They begin with the first company, and go on after the last so that its data leaves them.
  const begun = fs.existsSync(folder) || (await db.row('select 1 from companies limit 1'));
  if (!begun || fs.existsSync(file)) return;
  fs.mkdirSync(folder, { recursive: true });
  await writeBackup(db, file);

  const daily = fs.readdirSync(folder).filter((name) => /^daily-[\d-]+\.backup/.test(name));
  for (const name of daily.sort().slice(0, -KEPT)) fs.rmSync(path.join(folder, name));
}

export const jobs = [
  {
    name: 'Back up the embedded database',
    every: HOUR,
    when: (settings) => !settings.DATABASE_URL,
    run: backUpDaily,
  },
];
