import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { detailsOf } from '#domain/bookings/details.js';
import { boatOn } from '#domain/bookings/seats.js';
import { HOUR, toIso } from '#domain/time.js';
import { boatPath, signUp } from '#testing/company.js';
import { importFile } from '#testing/imports.js';
import { testServer } from '#testing/server.js';

const { url } = await testServer();

async function company() {
  const owner = await signUp(url);
  const boats = [];
  for (const name of ['Tern', 'Salt, Wind & Sun', 'Spare'])
    boats.push(await owner.addBoat({ name }));
  const range = `from=${owner.day(-20)}&to=${owner.day(20)}`;
  return {
    ...owner,
    boats,
    activityId: (await owner.addActivity()).id,
    trips: () => owner.call(`GET /departures?${range}`),
    exported: (name) => owner.call(`GET /exports/${name}.csv?${range}`),
  };
}

const owner = await company();
const { boats, activityId } = owner;
const trip = await owner.addTrip({ activityId, boats });
const past = await owner.addTrip({ activityId, boats: [boats[0]], date: owner.day(-15) });
const charter = await owner.addTrip({
  activityId,
  boats: [boats[1]],
  date: owner.day(15),
  private: true,
});
const awkward = await owner.book(trip, 4, {
  guestName: '=SUM(A1) "Bo"',
  guestPhone: '07700900123',
  guestEmail: 'bo@example.com',
  guestNames: ['Lind, Al'],
  children: 2,
  infants: 1,
  source: 'Palm Hotel',
  reference: '0042',
  pickup: 'Lobby; east door',
  notes: '- first line\nsecond, line',
});
await owner.call('POST /split-bookings', {
  departureId: trip.id,
  guestName: 'School',
  reference: 'S-1',
  source: 'palm hotel',
  children: 5,
  parts: boats.slice(0, 2).map(({ id }) => ({ boatId: id, partySize: 3 })),
});
await owner.book(past, 1, { guestPhone: '+44 7700 900456', createdAt: past.startAt });
const [, , gone] = await Promise.all([2, 2, 2].map((size) => owner.book(charter, size)));
await owner.call(`PATCH /bookings/${gone.id}`, { status: 'cancelled' });

async function manifestsOf(person) {
  const manifests = await Promise.all((await person.trips()).map(person.manifest));
  return manifests.map(({ departure, bookings }) => ({
    trip: [
      departure.date,
      departure.time,
      departure.private,
      departure.boats.map(({ name }) => name),
    ],
    parties: bookings
      .filter(({ status }) => status === 'confirmed')
      .map((booking) =>
        JSON.stringify([
          boatOn(departure, booking.boatId).name,
          booking.partySize,
          !booking.partyId,
          detailsOf(booking),
        ]),
      )
      .sort(),
  }));
}

test('the bookings import into an empty company as the same manifests, and into their own as unchanged', async () => {
  const file = await owner.exported('bookings');
  const copy = await company();
  expect((await importFile(copy, file, { createTrips: true })).counts).toMatchObject({
    new: 6,
    problem: 0,
  });
  expect(await manifestsOf(copy)).toEqual(await manifestsOf(owner));
  expect((await importFile(copy, file)).counts.unchanged).toBe(6);
  expect((await importFile(owner, file)).counts.unchanged).toBe(7);
});

test('text stays text in a spreadsheet, and no ticket code leaves', async () => {
  const file = await owner.exported('bookings');
  expect(file).not.toContain(awkward.ticketCode);
  const cells = Papa.parse(file).data.flat();
  expect(cells.filter((cell) => /^[=+@-]/.test(cell))).toEqual([]);
  expect(cells).toContain("'07700900123");
});

test('guests are counted by source, whatever its case, and a split party once', async () => {
  expect((await owner.exported('sources')).toLowerCase().split('\r\n').slice(1)).toEqual([
    'palm hotel,2,10,7,1,0',
    'no source,3,5,0,0,0',
  ]);
});

async function sail({ call }, departure, hoursAgo) {
  const now = Date.now();
  for (const [leg, hours] of Object.entries(hoursAgo)) {
    const countedAt = toIso(now - hours * HOUR);
    await call(`POST ${boatPath(departure)}/head-counts`, { leg, guests: 0, crew: 1, countedAt });
  }
}

test('crew hours leave out cancelled trips, and give the time that was logged too', async () => {
  const captain = await owner.addCasual('captain', 'Cass');
  const called = await owner.addTrip({ activityId, boats: [boats[0]], date: owner.day(2) });
  for (const each of [trip, charter, called])
    await owner.call(`PUT ${boatPath(each)}/crew`, { captainId: captain.id, deckhandIds: [] });
  await owner.call(`POST /departures/${called.id}/cancel`);
  await sail(owner, trip, { out: 2, back: 0.5 });
  expect((await owner.exported('crew')).split('\r\n').slice(1)).toEqual([
    'Cass,Captain,2,2,4,1.5',
    'Olive Owner,Owner,0,0,0,0',
  ]);
});

test('a boat that had done the trip before it was cancelled still counts', async () => {
  const office = await company();
  const both = await office.addTrip({ activityId: office.activityId, boats: office.boats });
  for (const [boat, guestName] of ['Sailed', 'Stayed'].entries()) {
    await office.book(both, 2, { boat, guestName });
    const crew = { captainId: (await office.addCasual('captain', guestName)).id, deckhandIds: [] };
    await office.call(`PUT ${boatPath(both, boat)}/crew`, crew);
  }
  await sail(office, both, { out: 3, back: 1 });
  await office.call(`POST /departures/${both.id}/cancel`);

  expect(Papa.parse(await office.exported('bookings'), { header: true }).data).toMatchObject([
    { 'Guest name': 'Sailed', Status: 'Confirmed' },
    { 'Guest name': 'Stayed', Status: 'Cancelled' },
  ]);
  expect(await office.exported('sources')).toMatch(/\nNo source,1,2,0,0,0$/);
  expect(await office.exported('crew')).toMatch(
    /Sailed,Captain,1,1,2,2\r\nStayed,Captain,0,0,0,0$/,
  );
});
