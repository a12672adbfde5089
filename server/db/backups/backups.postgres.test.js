import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { signUp } from '#testing/company.js';
import { createFullCompany, rowsOf } from '#testing/full-company.js';
import { scratchFolder } from '#testing/scratch.js';
import { runCli } from '#testing/server-process.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { createClient } from '../../../demo/client.js';
import { jobs } from './jobs.js';
import { writeBackup } from './write.js';

const folder = scratchFolder();
const file = path.join(folder, 'season.backup');
const embedded = await testServer({ DATA_DIR: folder });
const { owner, rows } = await createFullCompany(embedded);
await writeBackup(embedded.deps.db, file);

test('a backup goes whole from the embedded database into PostgreSQL, and back again', async () => {
  const [postgres, home] = [await emptyDatabase(), { DATA_DIR: scratchFolder() }];
  const second = path.join(folder, 'second.backup');
  await runCli(postgres, 'restore', file);
  await runCli(postgres, 'backup', second);
  await runCli(home, 'restore', second);

  for (const settings of [postgres, home]) {
    const { url, deps } = await testServer(settings);
    expect(await rowsOf(deps.db, owner.company.id)).toEqual(rows);
    const { call, request } = createClient(url, owner.token);
    const trip = (await call('GET /departures')).at(-1);
    const tooMany = {
      departureId: trip.id,
      boatId: trip.boats[0].boatId,
      guestName: 'Bo',
      partySize: trip.capacity,
    };
    expect((await request('POST /bookings', tooMany)).body.code).toBe('boat_full');
  }
});

test('nothing is overwritten unasked, or by a damaged file', async () => {
  const settings = await emptyDatabase();
  const { url, sql } = await testServer(settings);
  const resident = await signUp(url);
  const cut = path.join(folder, 'cut.backup');
  fs.writeFileSync(cut, fs.readFileSync(file).subarray(0, -500));

  await expect(runCli(settings, 'backup', file)).rejects.toThrow(/already exists/);
  await expect(runCli(settings, 'restore', file)).rejects.toThrow(/already holds data/);
  await expect(runCli(settings, 'restore', cut, '--replace')).rejects.toThrow(
    /not a whole boat-tours backup/,
  );
  expect(await sql('select id from companies')).toEqual([{ id: resident.company.id }]);
  await runCli(settings, 'restore', file, '--replace');
  expect(await sql('select id from companies')).toEqual([{ id: owner.company.id }]);
});

/** Runs the daily job after nine earlier days, and gives the files that it leaves. */
async function afterNineDays(db) {
  const DATA_DIR = scratchFolder();
  const backups = path.join(DATA_DIR, 'backups');
  fs.mkdirSync(backups);
  for (let day = 1; day <= 9; day++)
    fs.writeFileSync(path.join(backups, `daily-2020-01-0${day}.backup`), '');
  await jobs[0].run({ db, settings: { DATA_DIR } });
  return fs
    .readdirSync(backups)
    .sort()
    .map((name) => path.join(backups, name));
}

test('the embedded database keeps its last seven daily backups', async () => {
  const kept = await afterNineDays(embedded.deps.db);
  expect([kept.length, path.basename(kept[0])]).toEqual([7, 'daily-2020-01-04.backup']);
  expect(fs.readFileSync(kept[6])).toEqual(fs.readFileSync(file));
});

test('old backups also go when the only company has been deleted', async () => {
  expect(await afterNineDays((await testServer()).deps.db)).toHaveLength(7);
});
