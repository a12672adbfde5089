import { describe, expect, test } from 'vitest';
import { isNoShow } from '#domain/boarding/aboard.js';
import { sailingList } from '#domain/boarding/manifest.js';
import { atTheJetty, minutesAgo } from '#testing/boarding.js';
import { boatPath, bookingFor, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { makeChange } from '#testing/trip-changes.js';

const { url } = await testServer();
const owner = await signUp(url);
const { deckhand, scan, admit, board, castOff, backAshore, aboard, atSea, flagsOn, noticesOn } =
  await atTheJetty(owner);

const OK = { status: 200 };
const edit = (booking, changes) => owner.request(`PATCH /bookings/${booking.id}`, changes);
const cancel = (trip) => owner.request(`POST /departures/${trip.id}/cancel`);
const postpone = (trip, date = owner.day(1)) =>
  owner.request(`POST /departures/${trip.id}/postpone`, { date, time: '15:00', reason: 'weather' });

async function reseat(trip) {
  const path = `${boatPath(trip)}/reseating`;
  const preview = await owner.request(`GET ${path}`);
  if (preview.status !== 200) return preview;
  return owner.request(`POST ${path}`, { fingerprint: preview.body.fingerprint });
}

async function listsOf(trip) {
  const manifest = await owner.manifest(trip);
  return manifest.sailings.map((sailing) =>
    sailingList(manifest, sailing).map((party) => party.guestsAboard),
  );
}

describe('a party that is aboard', () => {
  test.each([
    ['made smaller', () => ({ partySize: 2 }), 2],
    ['cancelled', () => ({ status: 'cancelled' }), 0],
    ['moved to another boat', (trip) => ({ boatId: trip.boats[1].boatId }), 0],
    ['moved to another trip', async () => ({ departureId: (await owner.addTrip()).id }), 0],
  ])('is %s only once the Owner says that they stepped off', async (_name, changesFor, left) => {
    const trip = await owner.addTrip({ boats: [10, 10] });
    const party = await board(trip, 8);
    const changes = await changesFor(trip);
    expect(await edit(party, changes)).toMatchObject(
      refused(409, 'guests_aboard', { guests: 8 - left }),
    );
    expect(await owner.call(`GET /bookings/${party.id}`)).toEqual(party);

    expect((await edit(party, { ...changes, ashore: true })).body.guestsAboard).toBe(left);
    await board(trip, 8);
    expect(await aboard(trip)).toEqual([8 + left, 0]);
    expect((await owner.manifest(trip)).stepsAshore).toMatchObject([{ stillAboard: left }]);
    expect(await flagsOn(trip)).toEqual([]);
  });

  test('can be renamed, enlarged, cut to those aboard, or given the boat that it is on', async () => {
    const trip = await owner.addTrip({ boats: [10, 10] });
    const party = await owner.book(trip, 5);
    const { boatId } = trip.boats[1];
    await admit(party, { boatId, guests: 3 });
    expect(await aboard(trip)).toEqual([0, 3]);
    for (const changes of [{ guestName: 'Bo' }, { partySize: 6 }, { boatId }, { partySize: 3 }])
      expect(await edit(party, changes)).toMatchObject(OK);
    expect(await aboard(trip)).toEqual([0, 3]);
  });

  test('keeps its seats off sale, even on a cancelled ticket', async () => {
    const trip = await owner.addTrip();
    const party = await owner.book(trip, 8);
    await edit(party, { status: 'cancelled' });
    await admit(party);
    expect((await owner.reload(trip)).boats).toMatchObject([{ guestsAboard: 8, seatsFree: 2 }]);
    expect(await owner.request('POST /bookings', bookingFor(trip, 3))).toMatchObject(
      refused(409, 'boat_full'),
    );
    expect(await edit(party, { status: 'confirmed' })).toMatchObject(OK);
  });

  test('boards afresh after stepping off, and a check-in from before stays ended', async () => {
    const trip = await owner.addTrip();
    const party = await board(trip, 4);
    await edit(party, { status: 'cancelled', ashore: true });
    await edit(party, { status: 'confirmed' });
    await admit(party, { checkedInAt: minutesAgo(5) });
    expect(await aboard(trip)).toEqual([0]);
    expect(await scan(party, { guests: 3 })).toMatchObject({ result: 'green' });
    expect(await aboard(trip)).toEqual([3]);
  });

  test('is not logged off by a word that the Owner gave before it boarded', async () => {
    const party = await board(await owner.addTrip(), 4);
    expect(
      await edit(party, { status: 'cancelled', ashore: true, ashoreAt: minutesAgo(10) }),
    ).toMatchObject(refused(409, 'guests_aboard'));
  });

  test('cannot be moved at sea, and afterwards stays on that sailing’s list', async () => {
    const trip = await owner.addTrip({ boats: [10, 10] });
    const [first, second] = [await board(trip, 5), await board(trip, 1, { guestName: 'Bo' })];
    const moves = [
      [first, { boatId: trip.boats[1].boatId }],
      [second, { departureId: (await owner.addTrip()).id }],
    ];
    await castOff(trip, 6);
    for (const [party, move] of moves)
      expect(await edit(party, { ...move, ashore: true })).toMatchObject(refused(409, 'at_sea'));
    await backAshore(trip, 6);
    for (const [party, move] of moves) {
      expect(await edit(party, move)).toMatchObject({ body: { guestsAboard: 0 } });
      expect(await scan(party)).toMatchObject({ result: 'green' });
    }
    expect(await aboard(trip)).toEqual([6, 5]);
    expect(await listsOf(trip)).toEqual([[5, 1]]);
  });
});

describe.each([
  ['postponed', postpone],
  ['cancelled', cancel],
  ['reseated', reseat],
])('a trip that is %s', (_name, change) => {
  const everyoneOn = async (trip) => (await aboard(trip)).reduce((sum, guests) => sum + guests);

  test('at the jetty logs everyone off, also those whose check-in arrives late', async () => {
    const trip = await owner.addTrip({ boats: [10, 10] });
    await board(trip, 4);
    const late = await owner.book(trip);
    expect(await change(trip)).toMatchObject(OK);
    await admit(late, { checkedInAt: minutesAgo(5) });
    expect(await everyoneOn(trip)).toBe(0);
    const { bookings, pastCheckins } = await owner.manifest(trip);
    expect(bookings).toMatchObject([{ guestsAboard: 0 }, { guestsAboard: 0 }]);
    expect(pastCheckins).toHaveLength(2);
  });

  test('at sea is refused', async () => {
    const trip = await owner.addTrip({ boats: [10, 10] });
    await board(trip, 6);
    await castOff(trip, 6);
    expect(await change(trip)).toMatchObject(refused(409, 'at_sea'));
    expect(await aboard(trip)).toEqual([6, 0]);
  });

  test.each([
    ['before', () => minutesAgo(5)],
    ['after', () => undefined],
  ])('keeps a sailing that cast off, unheard, %s the change', async (_when, countedAt) => {
    const trip = await owner.addTrip({ boats: [10, 10] });
    await scan(await owner.book(trip, 6), { checkedInAt: minutesAgo(10) });
    expect(await change(trip)).toMatchObject(OK);
    await castOff(trip, 6, { countedAt: countedAt() });
    expect(await atSea(trip)).toMatchObject([{ boatId: trip.boats[0].boatId, guests: 6 }]);
    expect((await owner.manifest(trip)).bookings).toMatchObject([{ guestsAboard: 6 }]);
    expect(await noticesOn(trip)).toMatchObject([{ title: 'Boat A has sailed' }]);

    await backAshore(trip, 5);
    expect(await atSea(trip)).toEqual([]);
    expect(await listsOf(trip)).toEqual([[6]]);
    expect(await flagsOn(trip)).toMatchObject([
      { kind: 'count_differs' },
      { kind: 'unplanned_sailing' },
    ]);
  });
});

test('reseating a boat logs nobody off the boat beside it', async () => {
  const trip = await owner.addTrip({ boats: [10, 4, 10] });
  await admit(await owner.book(trip, 4), { boatId: trip.boats[1].boatId });
  expect(await reseat(trip)).toMatchObject(OK);
  expect((await owner.reload(trip)).boats).toMatchObject([
    { guestsAboard: 4 },
    { guestsAboard: 0, seatsBooked: 4 },
  ]);
});

test('guests stay aboard through a delay, and a boat at sea is not taken off its trip', async () => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  await board(trip, 4);
  expect(await postpone(trip, owner.today)).toMatchObject(OK);
  expect(await aboard(trip)).toEqual([4, 0]);
  await castOff(trip, 0, { boat: 1 });
  expect(
    await owner.request(`PATCH /departures/${trip.id}`, { boatIds: [trip.boats[0].boatId] }),
  ).toMatchObject(refused(409, 'at_sea'));
});

describe('a trip that turned back', () => {
  async function sailed(minutes) {
    const trip = await owner.addTrip();
    const party = await board(trip, 6);
    await castOff(trip, 6, { countedAt: minutesAgo(minutes) });
    await backAshore(trip, 6);
    return { trip, party };
  }

  test('is postponed with its sailing kept, and its tickets good again', async () => {
    const { trip, party } = await sailed(20);
    expect((await postpone(trip, owner.today)).body).toMatchObject({
      status: 'scheduled',
      boats: [{ lastLeg: null, guestsAboard: 0, seatsFree: 4 }],
    });
    expect(await scan(party, { guests: 4 })).toMatchObject({ result: 'green' });
    await castOff(trip, 4);
    expect(await atSea(trip)).toMatchObject([{ guests: 4 }]);
    expect(await listsOf(trip)).toEqual([[6], [4]]);
    expect(await flagsOn(trip)).toEqual([]);
  });

  test('keeps aboard the guests of a boat that never left', async () => {
    const trip = await owner.addTrip({ boats: [10, 10] });
    for (const boat of [0, 1]) await board(trip, 6, { boat });
    await castOff(trip, 6);
    await backAshore(trip, 6);
    await postpone(trip, owner.today);
    expect(await aboard(trip)).toEqual([0, 6]);
  });

  test('is cancelled with its sailing kept', async () => {
    const { trip } = await sailed(20);
    expect((await cancel(trip)).body.status).toBe('cancelled');
    expect(await listsOf(trip)).toEqual([[6]]);
  });

  test('is not one that stayed out its whole length', async () => {
    const { trip } = await sailed(125);
    expect(await postpone(trip)).toMatchObject(refused(409, 'departure_closed'));
  });
});

describe('a trip that one of its two boats has finished', () => {
  async function halfSailed(bookMore = () => {}) {
    const trip = await owner.addTrip({ boats: [10, 10] });
    const sailed = await board(trip, 4, { guestName: 'Sailed' });
    await owner.book(trip, 1, { guestName: 'Only counted' });
    await owner.book(trip, 2, { guestName: 'Waiting', boat: 1 });
    await bookMore(trip);
    await castOff(trip, 5, { countedAt: minutesAgo(125) });
    await backAshore(trip, 5);
    return { trip, sailed };
  }
  const named = (parties) => parties.map((party) => `${party.guestName} ${party.partySize}`).sort();
  const toTell = async ({ id }) =>
    named((await owner.call(`GET /guests-to-tell?departureId=${id}`)).guests);

  test('is cancelled only for the guests and crew who have not sailed', async () => {
    const { trip, sailed } = await halfSailed(async (trip) => {
      const crew = { captainId: null, deckhandIds: [deckhand.member.id] };
      await owner.call(`PUT ${boatPath(trip)}/crew`, crew);
      await owner.call('POST /split-bookings', {
        departureId: trip.id,
        guestName: 'Split',
        parts: trip.boats.map(({ boatId }) => ({ boatId, partySize: 3 })),
      });
    });
    const made = await makeChange(owner, [trip], { action: 'cancel' });
    expect(await toTell(trip)).toEqual(['Split 3', 'Waiting 2']);
    expect(made).toMatchObject({ guests: 5, crew: 0 });
    expect(await deckhand.call('GET /notices')).toMatchObject([{ title: 'You have 1 new trip' }]);
    expect(await owner.call(`GET /t/${sailed.ticketCode}`)).toContain('This trip is over.');
    expect(await listsOf(trip)).toEqual([[4]]);
  });

  test('rebooks only those, going by the boat that each party boarded', async () => {
    const { trip } = await halfSailed(async (trip) =>
      admit(await owner.book(trip, 3, { guestName: 'Swapped' }), { boatId: trip.boats[1].boatId }),
    );
    const { date } = await owner.addTrip({ boats: [20], date: owner.day(9) });
    const change = { action: 'rebook', from: date, to: date, reason: 'weather' };
    const { moves, unseated } = await makeChange(owner, [trip], change);
    expect([named(moves), unseated]).toEqual([['Swapped 3', 'Waiting 2'], []]);
    expect(await toTell(trip)).toEqual(named(moves));
  });

  test('is delayed only for those, and cannot take the others to another day', async () => {
    const { trip } = await halfSailed();
    const noShows = async () => named((await owner.manifest(trip)).bookings.filter(isNoShow));
    for (const { id, guestsAboard } of (await owner.manifest(trip)).bookings)
      if (!guestsAboard) await owner.call(`PUT /bookings/${id}/no-show`, { noShow: true });
    expect(await postpone(trip)).toMatchObject(refused(409, 'departure_closed'));
    expect(await postpone(trip, owner.today)).toMatchObject(OK);
    expect(await toTell(trip)).toEqual(['Waiting 2']);
    expect(await aboard(trip)).toEqual([4, 0]);
    expect(await noShows()).toEqual(['Only counted 1']);
  });
});
