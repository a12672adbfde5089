import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, toIso } from '#domain/time.js';
import { signUp } from '#testing/company.js';
import { scratchFolder } from '#testing/scratch.js';
import { runCli } from '#testing/server-process.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { automaticName, removeOld } from './folder.js';

const NINE = Date.parse('2030-01-20T09:30Z');
const namesIn = (folder) => fs.readdirSync(folder).sort();

test('a backup is kept for each hour in which data changed, and for each day', async () => {
  const BACKUP_DIR = scratchFolder();
  const { url, deps } = await testServer({ BACKUP_DIR });
  await deps.backups.saveAutomatic(NINE - HOUR);
  const owner = await signUp(url);
  expect(await owner.call('GET /backups')).toEqual({
    automatic: true,
    lastAt: null,
    problem: null,
  });

  fs.writeFileSync(path.join(BACKUP_DIR, 'daily-2030-01-01.backup.partial'), 'left by a kill');
  await deps.backups.saveAutomatic(NINE);
  await deps.backups.saveAutomatic(NINE + HOUR);
  await owner.call('DELETE /account', { companyName: owner.company.name });
  await deps.backups.saveAutomatic(NINE + 2 * HOUR);
  await deps.backups.saveAutomatic(NINE + DAY);
  expect(namesIn(BACKUP_DIR)).toEqual([NINE, NINE + 2 * HOUR, NINE + DAY].map(automaticName));
});

test('within an hour, only a restore brings a second backup', async () => {
  const BACKUP_DIR = scratchFolder();
  const { url, deps, sql } = await testServer({ BACKUP_DIR });
  const owner = await signUp(url);
  await deps.backups.saveAutomatic(NINE);
  await owner.addBoat();
  await deps.backups.saveAutomatic(NINE + 5 * MINUTE);
  await sql('update companies set restored_at = $1', [toIso(NINE + 6 * MINUTE)]);
  for (const minutes of [10, 15]) await deps.backups.saveAutomatic(NINE + minutes * MINUTE);
  expect(namesIn(BACKUP_DIR)).toEqual([NINE, NINE + 10 * MINUTE].map(automaticName));
});

test('a day of hourly backups and seven daily ones stay, and so do people’s own files', () => {
  const folder = scratchFolder();
  const own = ['before-restore-2020-01-01T00-00-00-000Z.backup', 'season.backup'];
  const hoursAgo = (hours) => automaticName(NINE - hours * HOUR);
  for (const name of [...own, 'daily-2029-12-31.backup'])
    fs.writeFileSync(path.join(folder, name), '');
  for (const hours of range(12 * 24, -1, -1)) {
    fs.writeFileSync(path.join(folder, hoursAgo(hours)), '');
    removeOld(folder, NINE - hours * HOUR);
  }
  const daily = ['19T09', '18T23', '17T23', '16T23', '15T23', '14T23', '13T23'];
  expect(namesIn(folder)).toEqual(
    [
      ...own,
      ...range(24).map(hoursAgo),
      ...daily.map((at) => `auto-2030-01-${at}30Z.backup`),
    ].sort(),
  );
});

test('a backup made while bookings come in holds one moment, with all that came before it', async () => {
  const settings = await emptyDatabase();
  const server = await testServer(settings);
  // Bulk that no backup holds, so that the embedded database is too large to be read in place.
  await server.sql('alter table socket_io_attachments alter payload set storage external');
  await server.sql(
    `insert into socket_io_attachments (payload) values (repeat('x', 1e7::int)::bytea)`,
  );
  const owner = await signUp(server.url);
  const trip = await owner.addTrip({ boats: [300] });
  const before = await owner.book(trip, 1);
  const file = path.join(scratchFolder(), 'busy.backup');
  let done = false;
  const backingUp = runCli(settings, 'backup', file).finally(() => (done = true));
  while (!done) {
    const { id } = await owner.book(trip, 2);
    await owner.call(`PATCH /bookings/${id}`, { status: 'cancelled' });
  }
  expect((await backingUp).stdout).toMatch(/^Wrote \d+ rows/);
  expect(fs.statSync(file).mode & 0o777).toBe(0o600);

  const entries = gunzipSync(fs.readFileSync(file)).toString().trim().split('\n').map(JSON.parse);
  const rowsIn = (name) =>
    entries.filter(({ table }) => table === name).flatMap(({ rows }) => rows);
  const confirmed = rowsIn('bookings').filter(({ status }) => status === 'confirmed');
  expect(confirmed.map(({ id }) => id)).toContain(before.id);
  expect(rowsIn('departure_boats')).toMatchObject([
    { seats_booked: sumBy(confirmed, 'party_size') },
  ]);
});
