import { expect, test } from 'vitest';
import { MINUTE, startOfDay, wallClock } from '#domain/time.js';
import { offsetByRules, offsetByRuntime } from '#domain/zones.js';
import { boatPath, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { jobs } from './jobs.js';

const { url, deps, sql } = await testServer();
const moveTo = (owner, timeZone) => owner.call('PATCH /company', { timeZone });

test('a 09:00 trip in Vancouver on 20 January 2027 starts at 16:00 UTC, and devices are told so', async () => {
  const owner = await signUp(url, { timeZone: 'America/Vancouver' });
  const { startAt } = await owner.addTrip({ date: '2027-01-20' });
  expect(startAt).toBe('2027-01-20T16:00:00.000Z');
  const offsetOn = (date) => offsetByRules(Date.parse(date), owner.company.zoneRules);
  expect([offsetOn('2026-01-20'), offsetOn('2027-01-20')]).toEqual([-480, -420]);
  expect(await owner.request('PATCH /company', { timeZone: 'Atlantic/Atlantis' })).toMatchObject(
    refused(400, 'invalid'),
  );
});

test.each([
  ['an older table', { version: '2025c', changes: [], offsets: [-480] }],
  ['the runtime’s rules, as in 0.1.0', null],
])('plans that were stored by %s keep their local times', async (_name, rules) => {
  const timeZone = 'America/Vancouver';
  const owner = await signUp(url, { timeZone });
  const date = `${Number(owner.today.slice(0, 4)) + 1}-01-20`;
  const trip = await owner.addTrip({ date });
  const [{ boatId }] = trip.boats;
  await owner.call('POST /downtimes', { boatId, reason: 'Service', from: { date, time: '12:00' } });
  const downtimes = await owner.call('GET /downtimes');

  const staleBy = -420 - (rules?.offsets[0] ?? offsetByRuntime(Date.parse(trip.startAt), timeZone));
  for (const table of ['departures', 'downtimes']) {
    await sql(
      `update ${table} set start_at = start_at + $2, end_at = end_at + $2 where company_id = $1`,
      [owner.company.id, `${staleBy} minutes`],
    );
  }
  await sql('update companies set zone_rules = $2 where id = $1', [owner.company.id, rules]);

  await jobs[0].run(deps);
  expect(await owner.reload(trip)).toEqual(trip);
  expect(await owner.call('GET /downtimes')).toEqual(downtimes);
});

test.each(['Pacific/Kiritimati', 'Asia/Kathmandu', 'Pacific/Pago_Pago'])(
  'moved to %s, plans keep their local times and the log stays whole',
  async (timeZone) => {
    const owner = await signUp(url);
    const boat = await owner.addBoat();
    const add = (when) => owner.addTrip({ boats: [boat], ...when });
    const past = await add({ date: owner.day(-3) });
    const [early, coming] = [await add({ time: '01:00' }), await add({ date: owner.day(2) })];
    const date = owner.day(3);
    await owner.call(`POST /departures/${coming.id}/postpone`, {
      date,
      time: '10:00',
      reason: 'weather',
    });
    await owner.call('POST /downtimes', {
      boatId: boat.id,
      reason: 'Service',
      from: { date, time: '12:00' },
      until: { date, time: '15:00' },
    });
    const releaseAt = startOfDay(date, owner.company.timeZone);
    await owner.call('POST /holds', {
      departureId: coming.id,
      boatId: boat.id,
      seats: 2,
      label: 'Hotel Mar',
      releaseAt,
    });
    await owner.call('POST /checkins', {
      bookingId: (await owner.book(early, 9)).id,
      admitted: true,
    });
    await owner.call(`POST ${boatPath(early)}/head-counts`, { leg: 'out', guests: 9, crew: 1 });
    await owner.call(`PATCH /boats/${boat.id}`, { capacity: 6 });
    const { bookings, headCounts } = await owner.manifest(early);

    await moveTo(owner, timeZone);
    const local = (instant) => Object.values(wallClock(instant, timeZone)).join(' ');
    const moved = await owner.reload(coming);
    const [downtime] = await owner.call('GET /downtimes');
    expect(
      [
        moved.postponedFrom,
        moved.boats[0].holds[0].releaseAt,
        moved.startAt,
        downtime.startAt,
        downtime.endAt,
      ].map(local),
    ).toEqual([
      `${coming.date} 09:00`,
      ...['00:00', '10:00', '12:00', '15:00'].map((time) => `${date} ${time}`),
    ]);
    expect(moved.boardingFrom <= startOfDay(date, timeZone)).toBe(true);
    expect(await owner.reload(past)).toEqual(past);
    expect(await owner.manifest(early)).toMatchObject({
      departure: {
        status: 'scheduled',
        boats: [{ capacity: 10, guestsAboard: 9, lastLeg: 'out' }],
      },
      bookings,
      headCounts,
    });
    await expect(add({ date })).rejects.toThrow('boat_busy');
  },
);

test('yesterday’s last trip does not stand in the way of today’s first', async () => {
  const owner = await signUp(url, { timeZone: 'UTC' });
  const boats = [await owner.addBoat()];
  await owner.addTrip({ boats, date: owner.day(-1), time: '22:00' });
  const first = await owner.addTrip({ boats, time: '00:00' });
  await moveTo(owner, 'Etc/GMT-1');
  expect(Date.parse(first.startAt) - Date.parse((await owner.reload(first)).startAt)).toBe(
    60 * MINUTE,
  );
});

test('a zone whose clocks skip a planned time is refused, naming it', async () => {
  const owner = await signUp(url);
  await owner.addTrip({ date: '2099-03-29', time: '01:30' });
  const { body } = await owner.request('PATCH /company', { timeZone: 'Europe/Lisbon' });
  expect(body.fields.timeZone).toContain('Sun 29 Mar, 01:30');
  expect((await owner.call('GET /company')).timeZone).toBe(owner.company.timeZone);
});

test('a company has a 24-hour clock and weeks from Monday until it chooses otherwise', async () => {
  const owner = await signUp(url);
  expect(owner.company).toMatchObject({ clockHours: 24, weekStartsOn: 1 });
  const habits = { clockHours: 12, weekStartsOn: 0 };
  expect(await owner.call('PATCH /company', habits)).toMatchObject(habits);

  const trip = await owner.addTrip({ time: '17:30' });
  const captain = await owner.addStaff('captain');
  await owner.call(`PUT ${boatPath(trip)}/crew`, { captainId: captain.member.id, deckhandIds: [] });
  expect(trip.time).toBe('17:30');
  expect((await captain.call('GET /notices'))[0].body).toContain('5:30 pm');
});
