import range from 'lodash/range.js';
import { expect, test } from 'vitest';
import { bookingFor, signUp } from '#testing/company.js';
import { WRONG_SEATS } from '#testing/seat-audit.js';
import { spawnServer } from '#testing/server-process.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { addDaily, previewChange } from '#testing/trip-changes.js';
import { createClient } from '../../../demo/client.js';

const database = await emptyDatabase();
const { url, sql, deps } = await testServer(database);

async function storm() {
  const owner = await signUp(url);
  const [trip, ...later] = await addDaily(owner, 0, 2);
  for (const size of [3, 3, 2]) await owner.book(trip, size);
  const change = { action: 'rebook', from: owner.day(1), to: owner.day(2), reason: 'weather' };
  const told = () =>
    sql('select booking_id from messages where company_id = $1', [owner.company.id]);
  return { owner, trip, later, change, told };
}

test('a server killed in the middle of a change leaves none of it, and the retry makes all of it', async () => {
  const { owner, trip, change, told } = await storm();
  const days = () => owner.call(`GET /departures?from=${owner.today}&to=${owner.day(2)}`);
  const before = await days();
  const doomed = await spawnServer(database);
  const plan = await previewChange(createClient(doomed.url, owner.token), [trip], change);

  // Guests are told last, so this stops the change with its trips and bookings already written.
  await deps.db.transaction(async (db) => {
    await db.run('lock table messages in share mode');
    const lost = plan.confirm().catch(() => 'no answer');
    const stuck = `select from pg_locks waiting join pg_locks held using (pid)
      where not waiting.granted and held.relation = 'bookings'::regclass and held.mode = 'RowExclusiveLock'
        and held.database = (select oid from pg_database where datname = current_database())`;
    await expect.poll(() => sql(stuck)).toHaveLength(1);
    await doomed.kill();
    expect(await lost).toBe('no answer');
  });
  expect([await days(), await told()]).toEqual([before, []]);

  await owner.call('POST /departure-changes', {
    ...change,
    departureIds: [trip.id],
    fingerprint: plan.fingerprint,
  });
  expect(await days()).toMatchObject([
    { status: 'cancelled', seatsBooked: 0 },
    { seatsBooked: 8 },
    {},
  ]);
  expect(await told()).toHaveLength(3);
});

test('of several copies of a change sent at once, one is made', async () => {
  const { owner, trip, told } = await storm();
  const plan = await previewChange(owner, [trip], { action: 'retime', byMinutes: 15 });
  const replies = await Promise.all(range(5).map(() => plan.confirm()));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  expect((await owner.reload(trip)).time).toBe('09:15');
  expect(await told()).toHaveLength(3);
});

test('bookings that race a rebooking oversell nothing, and none is left behind untold', async () => {
  for (const racers of [1, 2, 2, 4, 8, 12]) {
    const { owner, trip, later, change } = await storm();
    const plan = await previewChange(owner, [trip], change);
    const book = (target) => owner.request('POST /bookings', bookingFor(target, 1));
    const [made, ...booked] = await Promise.all([
      plan.confirm(),
      owner.reload(trip).then(book),
      ...range(racers).map(() => owner.reload(later[0]).then(book)),
    ]);

    const [source, target] = [await owner.reload(trip), await owner.reload(later[0])];
    for (const { status } of booked) expect([201, 409]).toContain(status);
    expect(source.seatsBooked + target.seatsBooked).toBe(
      8 + booked.filter(({ status }) => status === 201).length,
    );
    expect([made.body.code, source]).toMatchObject(
      made.status === 200
        ? [undefined, { status: 'cancelled', seatsBooked: 0 }]
        : ['bookings_changed', { status: 'scheduled' }],
    );
  }
  expect(await sql(WRONG_SEATS)).toEqual([]);
});
