import { expect, test } from 'vitest';
import { aBoat, aTrip, MONDAY } from '#testing/rotas.js';
import { addDays } from '../time.js';
import { boatState, gapsBetween } from './boats.js';
import { boatObstacle } from './obstacles.js';

const at = (time) => `${MONDAY}T${time}:00.000Z`;
const span = (from, to) => ({ startAt: at(from), endAt: to && at(to) });
const morning = (lastLeg) => aTrip('09:00', [aBoat('dart', { lastLeg })]);

const fleetAt = (time, facts) => ({
  boats: [{ id: 'dart', active: true }],
  departures: [morning()],
  downtimes: [{ boatId: 'dart', reason: 'Engine', ...span('12:00', '14:00') }],
  faults: [],
  datedItems: [],
  atSea: [],
  company: { timeZone: 'UTC', clockHours: 24 },
  now: at(time),
  ...facts,
});

const out = (due) => ({ atSea: [{ boatId: 'dart', departureId: 'earlier', dueAt: at(due) }] });
const fault = (more) => ({
  faults: [{ boatId: 'dart', description: 'No steering', canSail: false, ...more }],
});
const insured = (days) => ({
  datedItems: [{ boatId: 'dart', title: 'Insurance', dueOn: addDays(MONDAY, days) }],
});

test.each([
  ['08:59', 'ready', {}],
  ['09:00', 'boat_busy', {}],
  ['10:30', 'ready', { departures: [morning('back')] }],
  ['11:29', 'at_sea', out('11:00')],
  ['12:30', 'overdue', out('11:00')],
  ['12:00', 'boat_out_of_service', {}],
  ['14:00', 'ready', {}],
  ['09:30', 'cannot_sail', fault()],
  ['08:00', 'paper_lapsed', insured(-1)],
])('at %s a boat is %s, given %j', (time, state, facts) => {
  expect(boatState('dart', fleetAt(time, facts))).toBe(state);
});

const blocked = (message) => ({ message, blocks: true });
const warned = (message) => ({ message: expect.stringContaining(message), blocks: false });

test.each([
  ['back to back with another', '07:00', {}, null],
  ['during another', '08:00', {}, blocked('On Tour, 09:00–11:00')],
  ['into a downtime', '11:00', fault(), blocked('Out of service: Engine')],
  ['held up by a downtime that is over', '13:50', { now: at('14:04') }, null],
  ['on an inactive boat', '15:00', { boats: [{ id: 'dart', active: false }] }, blocked('Inactive')],
  ['on a boat that cannot sail', '15:00', fault(), warned('Cannot sail: No steering')],
  ['on a boat with a small fault', '15:00', fault({ canSail: true }), null],
  ['on a mended boat', '15:00', fault({ resolvedAt: at('05:00') }), null],
  ['before the boat is due back', '07:00', out('07:30'), warned('Still at sea, due back 07:30')],
  ['after the boat is due back', '15:00', out('07:30'), null],
  ['while the boat is late', '15:00', out('05:30'), warned('Still at sea')],
  ['on the last day of the insurance', '15:00', insured(0), null],
  ['that outlasts the insurance', '23:00', insured(0), warned('Insurance is out of date')],
])('a trip %s', (_name, time, facts, obstacle) => {
  expect([boatObstacle('dart', aTrip(time, []), fleetAt('06:00', facts))]).toMatchObject([
    obstacle,
  ]);
});

test('gaps are what nested and open-ended spans leave', () => {
  const busy = [span('15:00', null), span('07:00', '12:00'), span('09:00', '10:00')];
  expect(gapsBetween(busy, span('06:00', '20:00'))).toEqual([
    span('06:00', '07:00'),
    span('12:00', '15:00'),
  ]);
});
