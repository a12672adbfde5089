// The columns of each export. Those of the bookings are the ones that an import reads.
import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';
import round from 'lodash/round.js';
import upperFirst from 'lodash/upperFirst.js';
import { writeList } from '#domain/bookings/imports/cells.js';
import { IMPORT_FIELDS } from '#domain/bookings/imports/fields.js';
import { partyKey } from '#domain/bookings/parties.js';
import { csvLines, writeCsv } from '#domain/csv.js';
import { extended } from '#domain/records.js';
import { datesBetween } from '#domain/time.js';
import { countBySource, countCrewWork, listBookingsIn } from './queries.js';

const BOOKING_FIELDS = [
  ...['date', 'time', 'activity', 'boat', 'guestName', 'partySize', 'children', 'infants'],
  ...['guestNames', 'guestEmail', 'guestPhone', 'source', 'reference', 'pickup', 'notes', 'status'],
  ...['boarded', 'partyKey', 'tripBoats', 'meetingPoint', 'private'],
];

/** A fortnight at a time, so that a large company's year holds up no other request. */
export async function bookingsCsv(ctx, { from, to }) {
  let parties = 0;
  const numberOf = memoize(() => ++parties);
  function rowOf(booking) {
    const shown = extended(booking, {
      boat: booking.boatName,
      guestNames: writeList(booking.guestNames),
      status: booking.cancelled ? 'Cancelled' : 'Confirmed',
      partyKey: numberOf(partyKey(booking)),
      tripBoats: writeList(booking.tripBoats),
      private: booking.private ? 'Yes' : 'No',
    });
    return BOOKING_FIELDS.map((field) => shown[field]);
  }

  const parts = [
    writeCsv([BOOKING_FIELDS.map((field) => IMPORT_FIELDS[field]?.label ?? upperFirst(field))]),
  ];
  for (const dates of chunk(datesBetween(from, to), 14)) {
    const bookings = await listBookingsIn(ctx, { from: dates[0], to: dates.at(-1) });
    if (bookings.length > 0) parts.push(csvLines(bookings.map(rowOf)));
  }
  return parts.join('\r\n');
}

export const sourcesCsv = async (ctx, range) =>
  writeCsv([
    ['Source', 'Parties', 'Guests', 'Children', 'Infants', 'Boarded'],
    ...(await countBySource(ctx, range)).map(
      ({ source, parties, guests, children, infants, boarded }) => [
        source ?? 'No source',
        parties,
        guests,
        children,
        infants,
        boarded,
      ],
    ),
  ]);

export const crewCsv = async (ctx, range) =>
  writeCsv([
    ['Name', 'Role', 'Trips', 'As captain', 'Hours', 'Hours logged at sea'],
    ...(await countCrewWork(ctx, range)).map(
      ({ name, role, trips, skippered, hours, hoursLogged }) => [
        name,
        upperFirst(role),
        trips,
        skippered,
        round(hours, 2),
        round(hoursLogged, 2),
      ],
    ),
  ]);
