import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aBoat, aPerson, aRota, aTrip, MONDAY } from '#testing/rotas.js';
import { proposeCrew } from './proposal.js';
import { personWarnings } from './warnings.js';
import { activePeople, buildRoster, canSkipper, crewOf, ROLES } from './roster.js';
import { addDays, overlaps } from '../time.js';

const WEEK = { from: MONDAY, to: addDays(MONDAY, 6), now: '2027-01-01' };
const BOAT_IDS = ['dart', 'marlin', 'pelican'];
const FLEET = BOAT_IDS.map((id) => ({
  id,
  usualCaptainId: id === 'pelican' ? 'p1' : null,
  usualDeckhandIds: [],
}));

const personId = fc.nat(6).map((index) => `p${index}`);
const date = fc.nat(2).map((days) => addDays(MONDAY, days));
const boat = fc
  .tuple(
    fc.constantFrom(...BOAT_IDS),
    fc.integer({ min: 1, max: 3 }),
    fc.uniqueArray(personId, { maxLength: 2 }),
    fc.boolean(),
  )
  .map(([id, minCrew, [first = null, ...deckhandIds], led]) =>
    aBoat(id, { minCrew, captainId: led ? first : null, deckhandIds }),
  );
const trip = fc
  .tuple(
    fc.constantFrom('00:30', '08:00', '09:00', '11:00', '23:00'),
    fc.uniqueArray(boat, { selector: ({ boatId }) => boatId, minLength: 1, maxLength: 2 }),
    fc.record({ date, durationMin: fc.constantFrom(60, 120, 600) }),
  )
  .map((parts) => aTrip(...parts));
const person = fc.record({
  role: fc.constantFrom(...ROLES),
  active: fc.constantFrom(true, true, true, false),
  weeklyDaysOff: fc.subarray([1, 3, 5]),
});
const anyRota = fc.record({
  members: fc
    .array(person, { minLength: 7, maxLength: 7 })
    .map((people) => people.map((each, index) => aPerson(`p${index}`, each.role, each))),
  departures: fc.array(trip),
  unavailability: fc.array(fc.record({ memberId: personId, date }), { maxLength: 3 }),
  certificates: fc.array(fc.record({ memberId: personId, dueOn: date }), { maxLength: 2 }),
});

function applied(rota, assignments) {
  const after = structuredClone(rota);
  const sailings = after.departures.flatMap((trip) => trip.boats.map((boat) => ({ trip, boat })));
  const sailingOf = ({ departureId, boatId }) =>
    sailings.find(({ trip, boat }) => trip.id === departureId && boat.boatId === boatId);
  for (const assignment of assignments) {
    const { boat } = sailingOf(assignment);
    expect(crewOf(boat)).not.toContain(assignment.memberId);
    if (assignment.post === 'deckhand') boat.deckhandIds.push(assignment.memberId);
    else {
      expect(boat.captainId).toBeNull();
      boat.captainId = assignment.memberId;
    }
  }
  return { roster: buildRoster(after), sailings, sailingOf };
}

test('a proposal changes nothing, makes no conflict and leaves no place that could be filled', () => {
  const check = (rota) => {
    const before = JSON.stringify(rota);
    const { assignments, gaps } = proposeCrew(rota, FLEET, WEEK);
    expect(JSON.stringify(rota)).toBe(before);
    const { roster, sailings, sailingOf } = applied(rota, assignments);

    const wheelIsEmpty = (when) =>
      sailings.some(({ trip, boat }) => !boat.captainId && overlaps(trip, when));
    const eligible = (each, place) =>
      each.active &&
      personWarnings(each, place, {}).length === 0 &&
      !(place.post === 'deckhand' && canSkipper(each) && wheelIsEmpty(place.trip));
    expect(
      assignments.filter(
        (each) => !eligible(roster.get(each.memberId), { ...each, ...sailingOf(each) }),
      ),
    ).toEqual([]);

    const empty = sailings.flatMap(({ trip, boat }) =>
      [!boat.captainId && 'captain', boat.deckhandIds.length + 1 < boat.minCrew && 'deckhand']
        .filter(Boolean)
        .map((post) => ({ trip, boat, post })),
    );
    for (const place of empty) {
      const others = activePeople(roster).filter(({ id }) => !crewOf(place.boat).includes(id));
      expect(others.filter((each) => eligible(each, place))).toEqual([]);
    }
    expect(gaps.map(({ reason }) => reason)).toEqual(
      empty.map(() => expect.not.stringContaining('undefined')),
    );
  };
  fc.assert(fc.property(anyRota, check), { seed: 1, numRuns: 400 });
});

const TUESDAY = { date: addDays(MONDAY, 1) };
const captains = ['p0', 'p1'].map((id) => aPerson(id, 'captain'));
const propose = (...trips) =>
  proposeCrew(
    aRota({
      members: captains,
      departures: trips.map(([time, boats, more]) =>
        aTrip(
          time,
          boats.map((id) => aBoat(id)),
          more,
        ),
      ),
    }),
    FLEET,
    WEEK,
  );
const chosen = (...trips) => propose(...trips).assignments.map(({ memberId }) => memberId);

test('it prefers the usual crew, one boat a day, and even hours', () => {
  expect(chosen(['09:00', ['pelican']])).toEqual(['p1']);
  expect(chosen(['09:00', ['dart']], ['14:00', ['dart']])).toEqual(['p0', 'p0']);
  expect(chosen(['09:00', ['dart']], ['09:00', ['dart'], TUESDAY])).toEqual(['p0', 'p1']);
});

test('it says why a place stays empty', () => {
  expect(propose(['09:00', BOAT_IDS]).gaps).toMatchObject([
    { post: 'captain', reason: 'Nobody is free: 2 on another trip' },
  ]);
});
