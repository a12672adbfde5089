// Putting people on boats and taking them off, and telling them.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { assignUsualCrew } from '#domain/crew/proposal.js';
import { crewOf } from '#domain/crew/roster.js';
import { boatOn } from '#domain/bookings/seats.js';
import { count, firstFew, tripName } from '#domain/words.js';
import { getRecords } from '#server/db/records.js';
import { found } from '#server/http/refusals.js';
import { notify } from '#server/messages/notices/queries.js';
import { insertPlaces, movePlaces } from './queries.js';
import { rotaAround } from './rota.js';

const notifyOthers = (ctx, memberIds, notice) =>
  notify(
    ctx,
    memberIds.filter((id) => id !== ctx.member.id),
    notice,
  );

/** Each assignment with the trip and the boat that it names. */
export function placesOf(assignments, { departures }) {
  const trips = keyBy(departures, 'id');
  return assignments.map((assignment) => {
    const trip = found(trips[assignment.departureId]);
    return { ...assignment, trip, boat: found(boatOn(trip, assignment.boatId)) };
  });
}

/** One notice a person, however many trips they were given. */
export async function tellAssigned(ctx, places) {
  for (const [memberId, own] of Object.entries(
    groupBy(sortBy(places, 'trip.startAt'), 'memberId'),
  )) {
    const lines = own.map(({ trip, boat, post }) => `${tripName(trip)}: ${post} on ${boat.name}`);
    await notifyOthers(ctx, [memberId], {
      title: `You have ${count(own.length, 'new trip')}`,
      body: firstFew(lines).join('\n'),
      departureId: own.length === 1 ? own[0].departureId : null,
    });
  }
}

export const tellTakenOff = (ctx, memberIds, trip, boat) =>
  notifyOthers(ctx, memberIds, {
    title: 'You are off a trip',
    body: `${tripName(trip)}: you are no longer on ${boat.name}.`,
    departureId: trip.id,
  });

export async function addUsualCrew(ctx, departureIds, boatIds) {
  const fleet = await getRecords(ctx, 'boats', boatIds);
  if (!fleet.some((boat) => boat.usualCaptainId || boat.usualDeckhandIds.length)) return;
  const rota = await rotaAround(ctx, departureIds);
  const isNew = ({ trip, boat }) => departureIds.includes(trip.id) && boatIds.includes(boat.boatId);
  const assignments = assignUsualCrew(rota, fleet, isNew);
  await insertPlaces(ctx, assignments);
  await tellAssigned(ctx, placesOf(assignments, rota));
}

export async function transferCrew(ctx, trip, from, to) {
  await movePlaces(ctx, trip.id, from.boatId, to.boatId);
  await notifyOthers(ctx, crewOf(from), {
    title: 'Your boat has changed',
    body: `${tripName(trip)}: ${to.name} sails in place of ${from.name}.`,
    departureId: trip.id,
  });
}
