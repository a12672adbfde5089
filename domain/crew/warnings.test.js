import { expect, test } from 'vitest';
import { aBoat, aPerson, aRota, aTrip, MONDAY } from '#testing/rotas.js';
import { crewWarnings } from './warnings.js';
import { buildRoster } from './roster.js';
import { addDays } from '../time.js';

const TUESDAY = addDays(MONDAY, 1);
const ruiOn = (boatId, more) => aBoat(boatId, { captainId: 'rui', ...more });
const morning = aTrip('09:00', [ruiOn('dart')]);
const night = aTrip('23:00', [ruiOn('dart')]);
const off = (date, fromTime, toTime) => ({
  unavailability: [{ memberId: 'rui', date, fromTime, toTime }],
});
const alsoAt = (time, more) => ({ others: [aTrip(time, [ruiOn('marlin')], more)] });
const pair = { members: [aPerson('rui', 'captain'), aPerson('eva', 'owner')] };
const licence = { certificates: [{ memberId: 'rui', title: 'Licence', dueOn: MONDAY }] };

test.each([
  ['a free captain', [], morning],
  ['an Owner at the wheel', [], morning, { members: [aPerson('rui', 'owner')] }],
  [
    'a captain made deckhand since',
    ['cannot_skipper'],
    morning,
    { members: [aPerson('rui', 'deckhand')] },
  ],
  ['a day off', ['unavailable'], morning, off(MONDAY)],
  [
    'a weekly day off',
    ['unavailable'],
    morning,
    { members: [aPerson('rui', 'captain', { weeklyDaysOff: [1] })] },
  ],
  ['hours off during the trip', ['unavailable'], morning, off(MONDAY, '10:59', '12:00')],
  ['hours off right after it', [], morning, off(MONDAY, '11:00', '12:00')],
  ['a night trip into a day off', ['unavailable'], night, off(TUESDAY)],
  ['a trip that ends as a day off begins', [], aTrip('22:00', [ruiOn('dart')]), off(TUESDAY)],
  ['an overlapping trip', ['overlap'], morning, alsoAt('10:59')],
  ['a trip back to back', [], morning, alsoAt('11:00')],
  ['an overlap with a cancelled trip', [], morning, alsoAt('09:00', { status: 'cancelled' })],
  ['an overlap past midnight', ['overlap'], night, alsoAt('00:30', { date: TUESDAY })],
  ['two boats of one departure', ['overlap'], aTrip('09:00', [ruiOn('dart'), ruiOn('marlin')])],
  ['a certificate on its last day', [], morning, licence],
  ['a certificate that lapses at sea', ['certificate'], night, licence],
  [
    'a captain alone where two are needed',
    ['short_crew'],
    aTrip('09:00', [ruiOn('dart', { minCrew: 2 })]),
  ],
  [
    'enough hands but no captain',
    ['no_captain'],
    aTrip('09:00', [aBoat('dart', { deckhandIds: ['rui'] })]),
    pair,
  ],
  ['nobody named, in a company of one', [], aTrip('09:00', [aBoat('dart')])],
  [
    'a company of one, where two are needed',
    ['short_crew'],
    aTrip('09:00', [aBoat('dart', { minCrew: 2 })]),
  ],
  ['a boat out of service', [], aTrip('09:00', [aBoat('dart', { outOfService: 'Engine' })]), pair],
  ['a boat that has left', [], aTrip('09:00', [aBoat('dart', { lastLeg: 'out' })]), pair],
])('%s gives %j', (_name, kinds, trip, { others = [], ...parts } = {}) => {
  const roster = buildRoster(
    aRota({ members: [aPerson('rui', 'captain')], departures: [trip, ...others], ...parts }),
  );
  expect(crewWarnings(roster, trip, trip.boats[0], {}).map(({ kind }) => kind)).toEqual(kinds);
});
