import { expect, test } from 'vitest';
import { boatPath, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';

const { url } = await testServer();
const owner = await signUp(url);

const reseat = async (trip) =>
  owner.call(
    `POST ${boatPath(trip)}/reseating`,
    await owner.call(`GET ${boatPath(trip)}/reseating`),
  );
const castOff = (trip, boat) =>
  owner.call(`POST ${boatPath(trip, boat)}/head-counts`, { leg: 'out', guests: 0, crew: 1 });

test('a swap moves parties and crew in one step, unless the bookings changed since the preview', async () => {
  const trip = await owner.addTrip({ boats: [24] });
  const captain = await owner.addCasual('captain');
  await owner.call(`PUT ${boatPath(trip)}/crew`, { captainId: captain.id, deckhandIds: [] });
  const booking = await owner.book(trip, 5);
  const { id: replacementId } = await owner.addBoat();
  const preview = () =>
    owner.call(`GET ${boatPath(trip)}/reseating?replacementId=${replacementId}`);
  const confirm = ({ fingerprint }) =>
    owner.request(`POST ${boatPath(trip)}/reseating`, { replacementId, fingerprint });

  const stale = await preview();
  await owner.book(trip, 4);
  expect(await confirm(stale)).toMatchObject(refused(409, 'bookings_changed'));
  expect((await confirm(await preview())).body.boats).toMatchObject([
    { boatId: replacementId, seatsBooked: 9, captainId: captain.id },
  ]);
  expect(await owner.call('POST /checkins', { code: booking.ticketCode })).toMatchObject({
    result: 'green',
    booking: { boatId: replacementId },
  });
});

test('emptying a boat leaves a party that fits nowhere booked where it was', async () => {
  const trip = await owner.addTrip({ boats: [24, 6] });
  const [large, small] = [await owner.book(trip, 7), await owner.book(trip, 4)];
  const plan = await owner.call(`GET ${boatPath(trip)}/reseating`);
  expect(plan).toMatchObject({ moves: [{ id: small.id }], unseated: [{ id: large.id }] });
  expect((await owner.call(`POST ${boatPath(trip)}/reseating`, plan)).boats).toMatchObject([
    { seatsBooked: 7 },
    { seatsBooked: 4 },
  ]);
});

test('those aboard are counted first and logged off, and holds and crew follow the guests', async () => {
  const trip = await owner.addTrip({ boats: [12, 10] });
  const [{ boatId }, other] = trip.boats;
  const captain = await owner.addCasual('captain');
  await owner.call(`PUT ${boatPath(trip)}/crew`, { captainId: captain.id, deckhandIds: [] });
  const { ticketCode: code } = await owner.book(trip, 5);
  await owner.call('POST /holds', { departureId: trip.id, boatId, seats: 3, label: 'Hotel Mar' });
  const before = await owner.call(`GET ${boatPath(trip)}/reseating`);
  await owner.call('POST /checkins', { code });

  expect(await owner.request(`POST ${boatPath(trip)}/reseating`, before)).toMatchObject(
    refused(409, 'bookings_changed'),
  );
  expect((await owner.call(`GET ${boatPath(trip)}/reseating`)).guestsAboard).toBe(5);
  expect((await reseat(trip)).boats).toMatchObject([
    { boatId: other.boatId, captainId: captain.id, seatsBooked: 5, seatsHeld: 3, guestsAboard: 0 },
  ]);
  expect(await owner.call('POST /checkins', { code })).toMatchObject({
    result: 'green',
    booking: { aboard: [{ boatId: other.boatId, guests: 5 }] },
  });
});

test('a boat at sea is not reseated, takes nobody, and replaces another only against a warning', async () => {
  const trip = await owner.addTrip({ boats: [10, 10], time: '05:00' });
  await owner.book(trip);
  const stale = await owner.call(`GET ${boatPath(trip, 1)}/reseating`);
  await castOff(trip, 1);
  expect(await owner.request(`POST ${boatPath(trip, 1)}/reseating`, stale)).toMatchObject(
    refused(409, 'at_sea'),
  );
  expect(await owner.call(`GET ${boatPath(trip)}/reseating`)).toMatchObject({
    moves: [],
    changes: false,
  });

  const next = await owner.addTrip({ time: '07:30' });
  expect(
    await owner.call(`GET ${boatPath(next)}/reseating?replacementId=${trip.boats[1].boatId}`),
  ).toMatchObject({
    warnings: [{ code: 'still_at_sea' }],
  });
});

test('a boat that is out for days is reseated whole or not at all, and its captain hears once', async () => {
  const company = await signUp(url);
  const [broken, spare, partner] = [
    await company.addBoat({ name: 'Broken', capacity: 20 }),
    await company.addBoat({ name: 'Spare', capacity: 8 }),
    await company.addBoat({ name: 'Partner', capacity: 12 }),
  ];
  const captain = await company.addStaff('captain');
  const captainId = captain.member.id;
  await company.call(`PUT /boats/${broken.id}/usual-crew`, { captainId, deckhandIds: [] });
  const trips = [];
  for (const [boats, guests] of [
    [[broken], 6],
    [[broken, partner], 6],
    [[broken], 15],
    [[broken], 0],
  ]) {
    trips.push(await company.addTrip({ boats, date: company.day(1 + trips.length) }));
    if (guests) await company.book(trips.at(-1), guests);
  }
  await company.call('POST /downtimes', { boatId: broken.id, reason: 'Engine' });
  const preview = () => company.call(`GET /boats/${broken.id}/reseating`);
  const confirm = (plan) => company.request(`POST /boats/${broken.id}/reseating`, plan);

  const stale = await preview();
  await company.book(trips[1], 7, { boat: 1 });
  expect(await confirm(stale)).toMatchObject(refused(409, 'bookings_changed'));
  expect(await company.call('GET /stranded-boats')).toMatchObject([{ trips: 4 }]);

  const plan = await preview();
  await company.book(trips[1], 1, { boat: 1 });
  expect((await confirm(plan)).status, 'a booking that changes nothing spoils nothing').toBe(200);
  expect(await Promise.all(trips.map(company.reload))).toMatchObject([
    { boats: [{ boatId: spare.id, seatsBooked: 6, captainId }] },
    { boats: [{ seatsBooked: 8 }, { boatId: spare.id, seatsBooked: 6, captainId }] },
    { boats: [{ boatId: broken.id, seatsBooked: 15, captainId }] },
    { boats: [{ boatId: spare.id, captainId }] },
  ]);
  const told = (await captain.call('GET /notices')).filter(({ title }) => !/new trip/.test(title));
  expect(told.map(({ title, body }) => [title, body.split('\n').length])).toEqual([
    ['Your boat has changed', 3],
  ]);
});
