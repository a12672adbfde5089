import fs from 'node:fs';
import path from 'node:path';
import { expect, inject, test, vi } from 'vitest';
import { startServer } from '#server/app.js';
import { readSettings } from '#server/settings.js';
import { refused, signUp } from '#testing/company.js';
import { scratchFolder } from '#testing/scratch.js';
import { runCli } from '#testing/server-process.js';
import { emptyDatabase } from '#testing/server.js';
import { createClient } from '../../demo/client.js';
import { restore } from './restore.js';
import { runTask } from './run-task.js';
import { serve } from './serve.js';

const sound = await emptyDatabase();
const server = await startServer(readSettings({ ...sound, PORT: 0 }));
const { company, token } = await signUp(server.url);
await server.deps.backups.saveAutomatic(Date.parse('2020-01-02T09:00Z'));
const table = await server.deps.db.row(`select pg_relation_filepath('companies') as file`);
await server.stop();

function copyOfSound() {
  const folder = scratchFolder();
  fs.cpSync(sound.DATA_DIR, folder, { recursive: true });
  return folder;
}

const garble = (file) => fs.writeFileSync(file, Buffer.alloc(8192, 'garbage'));

test('the start names the newest backup, and the command that it gives mends the damage', async () => {
  const DATA_DIR = copyOfSound();
  const control = `${DATA_DIR}/database/global/pg_control`;
  fs.writeFileSync(`${DATA_DIR}/backups/daily-2020-01-01.backup`, '');
  // As on a server, where root gives the commands and the service's user owns the data.
  if (process.getuid() === 0) fs.chownSync(DATA_DIR, 999, 999);
  garble(control);

  const { stderr } = await runCli({ DATA_DIR }, 'serve').catch((error) => error);
  expect(stderr).toMatch(/^The database in \S+ is damaged[^]*auto-2020-01-02T0900Z.backup"\n$/);
  const [, file] = /boat-tours restore --replace "(.+)"/.exec(stderr);
  const { stdout } = await runCli({ DATA_DIR }, 'restore', '--replace', file);
  expect(fs.readdirSync(/aside as (.+)/.exec(stdout)[1])).toContain('PG_VERSION');
  expect(fs.statSync(control).uid).toBe(fs.statSync(DATA_DIR).uid);
  expect(await runTask(readSettings({ DATA_DIR }), 'listCompanies')).toMatchObject([
    { id: company.id },
  ]);
});

test.each(['database', 'database/PG_VERSION'])(
  'with %s gone, the server does not start empty',
  async (name) => {
    const DATA_DIR = copyOfSound();
    fs.rmSync(path.join(DATA_DIR, name), { recursive: true });
    await expect(serve(readSettings({ DATA_DIR, PORT: 0 }))).rejects.toThrow(
      /is damaged[^]*restore/,
    );
  },
);

// Each new embedded database costs seconds, so this second kind of damage is left to the long run.
test.runIf(inject('soak'))(
  'damage that shows only while it serves is logged, fails /health, and is restored over',
  async () => {
    const settings = readSettings({ DATA_DIR: copyOfSound(), PORT: 0 });
    garble(`${settings.DATA_DIR}/database/${table.file}`);
    const log = { error: vi.fn(), warn: vi.fn() };
    const { url, stop } = await startServer(settings, { log });
    const { request } = createClient(url, token);
    const replies = [await request('GET /boats'), await request('GET /health')];
    await stop();
    expect(replies).toMatchObject([
      refused(500, 'server_error'),
      refused(503, 'unavailable', { message: 'The database is damaged.' }),
    ]);

    const [, file] = /boat-tours restore --replace "(.+?)"/.exec(log.error.mock.calls.join());
    const report = await restore(settings, file, { replace: true });
    expect(report.join('\n')).toMatch(/^Set the damaged database aside[^]*Restored \d+ rows/);
  },
);
