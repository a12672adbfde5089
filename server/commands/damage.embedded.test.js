import fs from 'node:fs';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { startServer } from '#server/app.js';
import { readSettings } from '#server/settings.js';
import { refused, signUp } from '#testing/company.js';
import { scratchFolder } from '#testing/scratch.js';
import { runCli } from '#testing/server-process.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { createClient } from '../../demo/client.js';
import { runTask } from './run-task.js';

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

test.each([
  ['its control file is garbled', 'serve', (folder) => garble(`${folder}/global/pg_control`)],
  ['a table is garbled', 'companies', (folder) => garble(`${folder}/${table.file}`)],
])('where %s, the message gives a command that mends it', async (_, command, damage) => {
  const DATA_DIR = copyOfSound();
  fs.writeFileSync(path.join(DATA_DIR, 'backups/daily-2020-01-01.backup'), '');
  // As on a server, where root gives the commands and the service's user owns the data.
  if (process.getuid() === 0) fs.chownSync(DATA_DIR, 999, 999);
  damage(path.join(DATA_DIR, 'database'));

  const { stderr } = await runCli({ DATA_DIR }, command).catch((error) => error);
  expect(stderr).toMatch(/^The database in \S+ is damaged[^]*auto-2020-01-02T09Z.backup"\n$/);
  const [, file] = /boat-tours restore --replace "(.+)"/.exec(stderr);
  const { stdout } = await runCli({ DATA_DIR }, 'restore', '--replace', file);
  expect(fs.readdirSync(/aside as (.+)/.exec(stdout)[1])).toContain('PG_VERSION');
  expect(fs.statSync(`${DATA_DIR}/database/global/pg_control`).uid).toBe(fs.statSync(DATA_DIR).uid);
  expect(await runTask(readSettings({ DATA_DIR }), 'listCompanies')).toMatchObject([
    { id: company.id },
  ]);
});

test.each(['database', 'database/PG_VERSION'])(
  'with %s gone, the server does not start empty',
  async (name) => {
    const DATA_DIR = copyOfSound();
    fs.rmSync(path.join(DATA_DIR, name), { recursive: true });
    await expect(runCli({ DATA_DIR }, 'serve')).rejects.toThrow(/is damaged[^]*restore/);
  },
);

test('damage that shows only while it serves is logged with that command, and fails /health', async () => {
  const DATA_DIR = copyOfSound();
  garble(`${DATA_DIR}/database/${table.file}`);
  const log = { error: vi.fn(), warn: vi.fn() };
  const { request } = createClient((await testServer({ DATA_DIR }, { log })).url, token);
  expect((await request('GET /boats')).status).toBe(500);
  expect(log.error).toHaveBeenCalledWith(expect.stringContaining('boat-tours restore'));
  expect(await request('GET /health')).toMatchObject(
    refused(503, 'unavailable', { message: 'The database is damaged.' }),
  );
});
