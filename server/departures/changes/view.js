// A Plan, and a trip to choose, as the API gives them.
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { guestsAtJetty } from '#domain/boarding/aboard.js';
import { crewOf } from '#domain/crew/roster.js';
import { isAhead } from '#domain/departures/ahead.js';
import {
  boatsConcerned,
  boatsLeaving,
  concernsGuests,
  heldByLabel,
  isCancelled,
} from '#domain/departures/changes.js';
import { extended } from '#domain/records.js';
import { fingerprintOf } from './fingerprint.js';
import * as replies from './replies.js';

const fieldsOf = (schema) => (record) => pick(record, Object.keys(schema.shape));

function steppingOff(edit) {
  const { before, after } = edit;
  if (isCancelled(edit) || after.date !== before.date) return guestsAtJetty(before);
  return sumBy(boatsLeaving(edit), ({ boatId }) => guestsAtJetty(before, boatId));
}

export function describePlan(plan) {
  const { edits, parties, moves } = plan;
  const trips = keyBy(plan.trips, 'id');
  const named = (problem) => ({
    ...problem,
    ...pick(trips[problem.departureId], 'activityName', 'date', 'time'),
  });
  return {
    fingerprint: fingerprintOf(plan),
    trips: edits.length,
    guests: parties.length ? sumBy(parties, 'partySize') : sumBy(edits, 'guests'),
    crew: new Set(edits.flatMap(boatsConcerned).flatMap(crewOf)).size,
    guestsAboard: sumBy(edits, steppingOff),
    holds: heldByLabel(edits.filter(isCancelled).map(({ before }) => before)),
    tellsGuests: moves.length > 0 || edits.some(concernsGuests),
    problems: plan.problems.map(named),
    warnings: plan.warnings.map(named),
    following: plan.following,
    moves: moves.map(fieldsOf(replies.move)),
    unseated: plan.unseated.map(fieldsOf(replies.unseatedParty)),
    targets: plan.targets.map((trip) => ({
      ...pick(trip, 'id', 'activityId', 'date', 'time'),
      seatsFree: sumBy(trip.boats, 'free'),
    })),
  };
}

export const describeChoice = (trip, now) =>
  fieldsOf(replies.choice)(
    extended(trip, { ahead: isAhead(trip, now), boatNames: trip.boats.map(({ name }) => name) }),
  );
