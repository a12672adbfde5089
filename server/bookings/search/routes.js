import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { guestSearch } from '#domain/bookings/schemas.js';
import { searchWords, typedDomain, typedTicketCode } from '#domain/bookings/search.js';
import { getRecords } from '#server/db/records.js';
import { getDepartures } from '#server/departures/view.js';
import * as replies from '../replies.js';
import { findByTicket, getBooking, getBookings, listParts } from '../view.js';
import { listUsedValues, matchingIds } from './queries.js';

async function matchingBookings(ctx, typed) {
  const byCode = await findByTicket(ctx, typedTicketCode(typed));
  if (byCode) return [byCode];
  const words = searchWords(typed);
  if (words.length === 0) return [];
  return getBookings(ctx, map(await matchingIds(ctx, words, typedDomain(typed)), 'id'));
}

async function withTrips(ctx, bookings) {
  const trips = keyBy(await getDepartures(ctx, map(bookings, 'departureId')), 'id');
  const boats = keyBy(await getRecords(ctx, 'boats', map(bookings, 'boatId')), 'id');
  return bookings.map((booking) => {
    const trip = trips[booking.departureId];
    return {
      ...booking,
      boatName: boats[booking.boatId].name,
      departure: {
        ...pick(trip, 'activityName', 'date', 'time', 'startAt', 'status'),
        cancelled: trip.status === 'cancelled',
      },
    };
  });
}

export const routes = [
  {
    call: 'GET /bookings',
    operation: 'searchBookings',
    summary: 'Find the latest 50 bookings that match typed details or a ticket code',
    access: 'member',
    query: guestSearch,
    reply: z.array(replies.bookingWithTrip),
    async handle(ctx) {
      const hits = await withTrips(ctx, await matchingBookings(ctx, ctx.query.q));
      const fromNow = (hit) => Math.abs(Date.parse(hit.departure.startAt) - Date.parse(ctx.now));
      return sortBy(hits, fromNow, 'id');
    },
  },
  {
    call: 'GET /bookings/:id/parts',
    operation: 'listPartyParts',
    summary: 'Every booking of a split party, wherever each is now',
    access: 'member',
    reply: z.array(replies.bookingWithTrip),
    async handle(ctx) {
      const booking = await getBooking(ctx, ctx.params.id);
      return withTrips(ctx, booking.partyId ? await listParts(ctx, booking.partyId) : [booking]);
    },
  },
  {
    call: 'GET /booking-suggestions',
    operation: 'getBookingSuggestions',
    summary: 'The sources and pickup places of recent bookings',
    access: 'member',
    reply: replies.suggestions,
    handle: async (ctx) => ({
      source: await listUsedValues(ctx, 'source'),
      pickup: await listUsedValues(ctx, 'pickup'),
    }),
  },
];
