import { execFileSync } from 'node:child_process';
import omit from 'lodash/omit.js';
import some from 'lodash/some.js';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { tally } from '#domain/boarding/aboard.js';
import { MINUTE } from '#domain/time.js';
import { restore } from '#server/commands/restore.js';
import { readSettings } from '#server/settings.js';
import { signUp } from '#testing/company.js';
import { noSignal, openDevice } from '#testing/device.js';
import { rowsOf } from '#testing/full-company.js';
import { scratchFolder } from '#testing/scratch.js';
import { testServer } from '#testing/server.js';
import { KINDS } from '@/writes';
import { VERSION } from '@/writes/upgrade';
import { workOffline } from './offline-work.js';
import { recordedRelease, VERSIONS } from './stored.js';

const MAY_CHANGE = ['searchText', 'restoredAt'];

const queueIn = (rows) =>
  [...rows].filter(([name]) => name.startsWith('queue:')).map(([, json]) => JSON.parse(json));

afterEach(() => vi.useRealTimers());

describe.each(VERSIONS)('what %s stored', (version) => {
  const { file, database, rows, device, recordedAt } = recordedRelease(version);

  // The embedded database reads this clock too, so nothing has expired or sailed meanwhile.
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date'], now: recordedAt + MINUTE, shouldAdvanceTime: true });
  });

  async function serveWhole(DATA_DIR) {
    const server = await testServer({ DATA_DIR });
    const [{ time }] = await server.sql('select now() as time');
    expect(Date.parse(time) - recordedAt).toBeLessThan(10 * MINUTE);
    const now = await rowsOf(server.deps.db, rows.companies[0].id);
    for (const [table, then] of Object.entries(rows)) {
      const lost = then.filter((row) => !some(now[table], omit(row, MAY_CHANGE)));
      expect(lost, table).toEqual([]);
    }
    return server;
  }

  test('its database opens, and its device shows its cache and sends its queue', async () => {
    const cwd = scratchFolder();
    execFileSync('tar', ['-xf', '-'], { cwd, input: database() });
    const { url } = await serveWhole(cwd);

    const { storage, manifest } = device;
    const phone = await openDevice({ url }, { rows: new Map(storage), fetch: noSignal });
    onTestFinished(phone.stop);
    const shown = () => phone.manifest(manifest.departure);
    const predicted = tally(shown());
    const bookings = manifest.bookings.map((booking) => omit(booking, 'createdAt'));
    expect(shown()).toMatchObject({ bookings, headCounts: manifest.headCounts });
    expect(queueIn(phone.rows)).toMatchObject(
      queueIn(storage).map(({ key }) => ({ key, version: VERSION })),
    );

    phone.fetch = fetch;
    await phone.settle();
    expect(phone.writes()).toMatchObject([{ args: { guest: { guestName: 'Too Many' } } }]);
    expect(tally(shown())).toEqual(predicted);
    expect(shown().departure.seatsBooked).toBe(manifest.departure.seatsBooked);
  });

  test('its backup restores', async () => {
    const DATA_DIR = scratchFolder();
    await restore(readSettings({ DATA_DIR }), file('company.backup'), {});
    await serveWhole(DATA_DIR);
  });
});

test('the work that a release records has every kind of write, and each can be handed over', async () => {
  const owner = await signUp((await testServer()).url);
  await owner.addTrip();
  const { storage, manifest } = await workOffline(owner);
  expect(new Set(queueIn(storage).map(({ kind }) => kind))).toEqual(new Set(Object.keys(KINDS)));

  const heir = await owner.addStaff('captain');
  await owner.call(`PATCH /members/${heir.member.id}`, { role: 'owner' });
  await heir.call(`DELETE /members/${owner.member.id}`);
  const phone = await openDevice(owner, { rows: new Map(storage) });
  onTestFinished(phone.stop);
  const ended = phone.device.state.getState().endedSessions.state;
  await expect.poll(() => ended.getState().sessions).toMatchObject([{ outcome: 'handed_over' }]);

  for (const { id } of await heir.call('GET /handovers'))
    await heir.request(`POST /handovers/${id}/accept`);
  expect(await heir.call('GET /handovers')).toMatchObject([
    { description: expect.stringContaining('Too Many') },
  ]);
  const saved = await heir.call(`GET /departures/${manifest.departure.id}/manifest`);
  expect(tally(saved)).toEqual(tally(manifest));
});
