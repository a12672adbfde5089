import { expect, test } from 'vitest';
import { aBoat, aTrip, MONDAY } from '#testing/rotas.js';
import { boatState, gapsBetween, whyNotFree } from './boats.js';

const at = (time) => `${MONDAY}T${time}:00.000Z`;
const span = (from, to) => ({ startAt: at(from), endAt: to && at(to) });
const boat = { id: 'dart', active: true };
const downtimes = [{ boatId: 'dart', reason: 'Engine', ...span('12:00', '14:00') }];
const fleetWith = (lastLeg) => ({
  downtimes,
  departures: [aTrip('09:00', [aBoat('dart', { lastLeg })])],
});

test.each([
  ['08:59', undefined, 'ready'],
  ['09:00', undefined, 'on_trip'],
  ['10:30', 'back', 'ready'],
  ['11:30', 'out', 'on_trip'],
  ['12:00', undefined, 'out_of_service'],
  ['14:00', undefined, 'ready'],
])('at %s, with %s logged, a boat is %s', (time, lastLeg, state) => {
  expect(boatState(boat, fleetWith(lastLeg), at(time))).toBe(state);
});

test.each([
  ['07:00', null],
  ['08:00', 'On Tour, 09:00–11:00'],
  ['11:00', 'Out of service: Engine'],
  ['14:00', null],
])('a trip at %s meets %s', (time, why) => {
  expect(whyNotFree(boat, aTrip(time, []), fleetWith())).toBe(why);
});

test('gaps are what nested and open-ended spans leave', () => {
  const busy = [span('15:00', null), span('07:00', '12:00'), span('09:00', '10:00')];
  expect(gapsBetween(busy, span('06:00', '20:00'))).toEqual([
    span('06:00', '07:00'),
    span('12:00', '15:00'),
  ]);
});
