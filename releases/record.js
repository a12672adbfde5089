// Keeps what this version stores, for later versions to open: `node releases/record.js`.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire, register } from 'node:module';
import path from 'node:path';
import zlib from 'node:zlib';
import { startServer } from '#server/app.js';
import { readSettings } from '#server/settings.js';
import { createFullCompany, rowsOf } from '#testing/full-company.js';
import { scratchFolder } from '#testing/scratch.js';
import { runCli } from '#testing/server-process.js';

register('#testing/app-modules.js', import.meta.url);
const { workOffline } = await import('./offline-work.js');

const folder = path.join(
  import.meta.dirname,
  createRequire(import.meta.url)('../package.json').version,
);
fs.mkdirSync(folder);
const params = {
  [zlib.constants.BROTLI_PARAM_LGWIN]: 24,
  [zlib.constants.BROTLI_PARAM_QUALITY]: 9,
};
const keep = (name, content) =>
  fs.writeFileSync(path.join(folder, `${name}.br`), zlib.brotliCompressSync(content, { params }));

const DATA_DIR = scratchFolder();
const server = await startServer(readSettings({ PORT: 0, DATA_DIR }));
const { owner } = await createFullCompany(server);
keep('device.json', JSON.stringify(await workOffline(owner)));
keep('rows.json', JSON.stringify(await rowsOf(server.deps.db, owner.company.id)));
await runCli({ DATA_DIR }, 'backup', path.join(folder, 'company.backup'));
await server.stop();
keep(
  'database.tar',
  execFileSync('tar', ['-cf', '-', 'database'], { cwd: DATA_DIR, maxBuffer: Infinity }),
);
