import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import times from 'lodash/times.js';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { bookingFor, signUp } from '#testing/company.js';
import { freePort } from '#testing/scratch.js';
import { WRONG_SEATS } from '#testing/seat-audit.js';
import { spawnServer } from '#testing/server-process.js';
import { emptyDatabase, testServer } from '#testing/server.js';

const KILLS = inject('soak') ? 20 : 3;

test('every commit is synced to disk, and a failed sync ends the process', async () => {
  const { sql } = await testServer();
  const commit = (key) => sql('insert into guesses (key) values ($1)', [key]);
  onTestFinished(() => vi.restoreAllMocks());
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 100; n++) await commit(n);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(100);

  const exit = vi.spyOn(process, 'exit').mockImplementation(() => {});
  vi.spyOn(console, 'error').mockImplementation(() => {});
  fsync.mockImplementationOnce(() => {
    throw Object.assign(new Error(), { code: 'EIO' });
  });
  await commit('last');
  expect(exit).toHaveBeenCalledWith(1);
});

test(
  `${KILLS} kills under load lose nothing acknowledged, and a second start is refused`,
  { timeout: 360_000 },
  async () => {
    const settings = { ...(await emptyDatabase()), PORT: await freePort() };
    let server = await spawnServer(settings);
    onTestFinished(() => server.kill());
    await expect(spawnServer({ DATA_DIR: settings.DATA_DIR })).rejects.toThrow(
      /Another boat-tours process is using/,
    );
    const owner = await signUp(server.url);
    const acknowledged = [];

    for (let kill = 0; kill < KILLS; kill++) {
      const trip = await owner.addTrip({ boats: [300] });
      acknowledged.push((await owner.book(trip, 1)).id);
      const load = Promise.allSettled(
        times(4, async () => {
          for (;;) acknowledged.push((await owner.call('POST /bookings', bookingFor(trip, 1))).id);
        }),
      );
      await sleep(20 + (kill * 100) / KILLS);
      await server.kill();
      await load;
      server = await spawnServer(settings);
    }
    expect(await server.stop()).toBe(0);

    const { sql } = await testServer({ DATA_DIR: settings.DATA_DIR });
    expect(await sql('select id from bookings where id = any($1)', [acknowledged])).toHaveLength(
      acknowledged.length,
    );
    expect(await sql(WRONG_SEATS)).toEqual([]);
  },
);
