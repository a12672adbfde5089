import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { searchWords, typedDomain, typedTicketCode } from '#domain/bookings/search.js';
import { getRecords } from '#server/db/records.js';
import { findByTicket, getBookings } from './view.js';

const MOST_FOUND = 50;
const RECENT = 10_000;

// The index works on runs of three letters or digits; without one it would read every booking.
const INDEXABLE = /[\p{L}\p{N}]{3}/u;

const containing = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

async function matchingIds({ db, company }, words, domain) {
  const matches = [
    'strpos(concat(search_text, guest_email), $2) > 0',
    ...words.map((_, index) => `search_text like $${index + 3}`),
  ].join(' and ');
  const values = [company.id, domain, ...words.map(containing)];
  const ask = (text) => db.rows(text, values, { prepare: false });
  // A company's bookings are indexed only for queries that name created_at.
  const own = `company_id = $1 and created_at < 'infinity'`;

  // A common name fills the list from the latest bookings, and a rare one is quick by the index.
  const recent = await ask(
    `select id from (select id, guest_email, search_text from bookings where ${own}
       order by created_at desc limit ${RECENT}) latest
     where ${matches} limit ${MOST_FOUND}`,
  );
  if (recent.length === MOST_FOUND || !words.some((word) => INDEXABLE.test(word))) return recent;
  return ask(
    `with hits as materialized (select id, created_at from bookings where ${own} and ${matches})
     select id from hits order by created_at desc limit ${MOST_FOUND}`,
  );
}

async function matchingBookings(ctx, typed) {
  const byCode = await findByTicket(ctx, typedTicketCode(typed));
  if (byCode) return [byCode];
  const words = searchWords(typed);
  if (words.length === 0) return [];
  const matches = await matchingIds(ctx, words, typedDomain(typed));
  return getBookings(ctx, map(matches, 'id'));
}

/** The latest bookings that match a name, phone, email or ticket code, nearest trip first. */
export async function searchBookings(ctx, typed) {
  const bookings = await matchingBookings(ctx, typed);
  const departureIds = bookings.map(({ departureId }) => departureId);
  const trips = keyBy(await getRecords(ctx, 'departures', departureIds), 'id');
  const hits = bookings.map((booking) => ({
    ...booking,
    departure: pick(
      trips[booking.departureId],
      'activityName',
      'date',
      'time',
      'startAt',
      'cancelled',
    ),
  }));
  return sortBy(hits, (hit) => Math.abs(Date.parse(hit.departure.startAt) - Date.parse(ctx.now)));
}
