// Putting people on boats and taking them off, and telling them.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { assignUsualCrew } from '#domain/crew/proposal.js';
import { boatOn } from '#domain/bookings/seats.js';
import { tripLines } from '#domain/departures/trip-lines.js';
import { count } from '#domain/words.js';
import { getRecords } from '#server/db/records.js';
import { found } from '#server/http/refusals.js';
import { notifyEach } from '#server/messages/notices/queries.js';
import { insertPlaces } from './queries.js';
import { rotaAround } from './rota.js';

/** @typedef {{memberId: string, trip: object, boat: object, post: string}} Place */

/** Each assignment as a Place, with the trip and the boat that it names. */
export function placesOf(assignments, { departures }) {
  const trips = keyBy(departures, 'id');
  return assignments.map((assignment) => {
    const trip = found(trips[assignment.departureId]);
    return { ...assignment, trip, boat: found(boatOn(trip, assignment.boatId)) };
  });
}

/** One notice a person, with a line for each of their places. Whoever made the change gets none. */
export function tellOfPlaces(ctx, places, { title, line }) {
  const others = places.filter(({ memberId }) => memberId !== ctx.member.id);
  const byMember = groupBy(sortBy(others, 'trip.date', 'trip.time'), 'memberId');
  return notifyEach(
    ctx,
    Object.entries(byMember).map(([memberId, own]) => ({
      memberId,
      title: title(own.length),
      body: tripLines(
        own.map((place) => ({ trip: place.trip, text: line(place) })),
        ctx.company,
      ).join('\n'),
      departureId: own.length === 1 ? own[0].trip.id : null,
    })),
  );
}

export const tellAssigned = (ctx, places) =>
  tellOfPlaces(ctx, places, {
    title: (trips) => `You have ${count(trips, 'new trip')}`,
    line: ({ boat, post }) => `${post} on ${boat.name}`,
  });

export const tellPlacesLost = (ctx, places) =>
  tellOfPlaces(ctx, places, {
    title: (trips) => `You are off ${trips === 1 ? 'a trip' : `${trips} trips`}`,
    line: ({ boat }) => `you are no longer on ${boat.name}.`,
  });

/** Puts their usual crew, where free, on `[{ departureId, boatId }]`. Gives the Places made. */
export async function addUsualCrew(ctx, tripBoats, { tell = true } = {}) {
  const fleet = await getRecords(ctx, 'boats', uniq(tripBoats.map(({ boatId }) => boatId)));
  const crewed = fleet.filter((boat) => boat.usualCaptainId || boat.usualDeckhandIds.length);
  const wanted = tripBoats.filter(({ boatId }) => crewed.some(({ id }) => id === boatId));
  if (wanted.length === 0) return [];

  const people = crewed
    .flatMap((boat) => [boat.usualCaptainId, ...boat.usualDeckhandIds])
    .filter(Boolean);
  const rota = await rotaAround(ctx, uniq(wanted.map(({ departureId }) => departureId)), people);
  const keys = new Set(wanted.map(({ departureId, boatId }) => departureId + boatId));
  const assignments = assignUsualCrew(rota, fleet, ({ trip, boat }) =>
    keys.has(trip.id + boat.boatId),
  );
  await insertPlaces(ctx, assignments);
  const places = placesOf(assignments, rota);
  if (tell) await tellAssigned(ctx, places);
  return places;
}
