import { MOST_FOUND } from '#domain/bookings/search.js';
import { BOOKING_COLUMNS } from '../view.js';

const RECENT = 10_000;

// The index works on runs of three letters or digits; without one it would read every booking.
const INDEXABLE = /[\p{L}\p{N}]{3}/u;

// A company's bookings are indexed only for queries that name received_at.
const OWN = `company_id = $1 and received_at < 'infinity'`;

const latest = (columns, most) =>
  `(select ${columns} from bookings where ${OWN} order by received_at desc limit ${most}) latest`;

const containing = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

export async function matchingIds({ db, company }, words, domain) {
  const matches = [
    'strpos(concat(search_text, guest_email), $2) > 0',
    ...words.map((_, index) => `search_text like $${index + 3}`),
  ].join(' and ');
  const values = [company.id, domain, ...words.map(containing)];
  const ask = (text) => db.rows(text, values, { prepare: false });

  // A common name fills the list from the latest bookings, and a rare one is quick by the index.
  const recent = await ask(
    `select id from ${latest('id, guest_email, search_text', RECENT)}
     where ${matches} limit ${MOST_FOUND}`,
  );
  if (recent.length === MOST_FOUND || !words.some((word) => INDEXABLE.test(word))) return recent;
  return ask(
    `with hits as materialized (select id, received_at from bookings where ${OWN} and ${matches})
     select id from hits order by received_at desc limit ${MOST_FOUND}`,
  );
}

/** The values of `source` or `pickup` in the latest bookings, the most used first. */
export async function listUsedValues({ db, company }, column) {
  const rows = await db.rows(
    `select value from ${latest(`${column} as value`, 2000)}
     where value is not null group by value order by count(*) desc, value limit 100`,
    [company.id],
  );
  return rows.map(({ value }) => value);
}

export const lockStaleBookings = (db) =>
  db.rows(
    `select ${BOOKING_COLUMNS}, b.company_id from bookings b
     where search_is_stale order by received_at desc limit 500 for no key update skip locked`,
  );

/** Each of `texts` is `{ id, companyId, text }`. */
export const setSearchTexts = (db, texts) =>
  db.rows(
    `update bookings b set search_text = fresh.text, search_is_stale = false
     from json_to_recordset($1) as fresh(id uuid, "companyId" uuid, text text)
     where b.id = fresh.id and b.company_id = fresh."companyId"`,
    [JSON.stringify(texts)],
    { prepare: false },
  );
