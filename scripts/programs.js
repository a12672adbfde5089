import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const programIn = (folder, name) =>
  path.join(folder, process.platform === 'win32' ? `${name}.exe` : name);

export const findOnPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => programIn(folder, name))
    .find((file) => fs.existsSync(file));

/** The system's Chromium. Without one, Playwright uses its own. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  ['chromium-headless-shell', 'chromium', 'google-chrome'].map(findOnPath).find(Boolean);

/** The folder of PostgreSQL's server programs, if they are installed. */
export function findPostgres() {
  const folder = spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim();
  return folder && fs.existsSync(programIn(folder, 'initdb')) ? folder : undefined;
}
