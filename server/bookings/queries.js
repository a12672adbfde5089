import map from 'lodash/map.js';
import snakeCase from 'lodash/snakeCase.js';
import { DETAILS } from '#domain/bookings/details.js';
import { BOOKING_FIELDS } from '#domain/bookings/booking.js';
import { searchText } from '#domain/bookings/search.js';
import { sessionsUnchangedSql } from '#server/accounts/sessions.js';
import { queueMailSql } from '#server/messages/queries.js';

const COLUMN_OF = BOOKING_FIELDS.map((field) => [field, snakeCase(field)]);

const INSERTED = [
  ...BOOKING_FIELDS.map(snakeCase),
  ...['search_text', 'company_id', 'created_by', 'created_at', 'seats_from_hold', 'write_key'],
];

/** A booking under its columns' names, with `more` columns. */
export function toRow(booking, more) {
  const row = { search_text: searchText(booking), ...more };
  for (const [field, column] of COLUMN_OF) row[column] = booking[field] ?? undefined;
  return row;
}

// The key is looked up row by row: as `not exists`, the plan would read all of applied_writes.
const insertSql = (condition) => `
  with b as (
    insert into bookings (${INSERTED})
    select ${INSERTED} from json_populate_recordset(null::bookings, $3)
    where ${condition}
      and (select key from applied_writes where member_id = created_by and key = write_key) is null
    on conflict do nothing
    returning *
  ), mail as (${queueMailSql('b', '$1::text is not null')})
  select company_id || ticket_code as saved from b`;

export const INSERT_BOOKINGS = insertSql('true');

// It gives up on a lock long before that could be a deadlock.
const INSERT_AS_SESSIONS = insertSql(`(select ${sessionsUnchangedSql('$4', '$5')}
  and set_config('lock_timeout', '50ms', true) is not null)`);

function whichWentIn(rows, inserted) {
  const saved = new Set(map(inserted, 'saved'));
  return rows.map((row) => saved.delete(row.company_id + row.ticket_code));
}

/**
 * Seats, bookings, tickets and emails in one statement. Says of each row whether it went in, which
 * it does not if its id, key or ticket code is known already.
 */
export async function insertRows({ db, deps }, rows, { mail = true } = {}) {
  const values = [mail ? 'ticket' : null, Boolean(deps.mailer), JSON.stringify(rows)];
  return whichWentIn(rows, await db.rows(INSERT_BOOKINGS, values));
}

/** The same, but none goes in unless all the `sessions` that made them are still as given. */
export async function insertRowsAs({ db, mailer }, rows, sessions) {
  const values = ['ticket', Boolean(mailer), JSON.stringify(rows)];
  values.push(map(sessions, 'tokenHash'), map(sessions, 'version'));
  return whichWentIn(rows, await db.rows(INSERT_AS_SESSIONS, values));
}

export const EDITABLE = [
  ...Object.keys(DETAILS),
  ...['partySize', 'partyId', 'departureId', 'boatId', 'status', 'noShow'],
];
const UPDATED = [...EDITABLE.map(snakeCase), 'search_text'];

/** A reminder that went out for another trip, or to another address, no longer counts. */
export const updateBookings = ({ db, company }, bookings) =>
  db.rows(
    `update bookings b set ${UPDATED.map((column) => `${column} = wanted.${column}`)},
       last_reminder_at = case when b.departure_id = wanted.departure_id
         and b.guest_email = wanted.guest_email then b.last_reminder_at end
     from json_populate_recordset(null::bookings, $1) wanted
     where b.id = wanted.id and b.company_id = wanted.company_id`,
    [JSON.stringify(bookings.map((booking) => toRow(booking, { company_id: company.id })))],
    { prepare: false },
  );

export const clearNoShows = ({ db }, departureIds, exceptIds) =>
  db.rows(
    'update bookings set no_show = false where departure_id = any($1) and no_show and id <> all($2)',
    [departureIds, exceptIds],
  );

/** Each entry is `{ id, changes }`. */
export const insertHistory = ({ db, company, member }, entries) =>
  db.rows(
    `insert into booking_changes (company_id, member_id, booking_id, changes)
     select $1, $2, * from json_to_recordset($3) as entry(id uuid, changes json)`,
    [company.id, member.id, JSON.stringify(entries)],
  );

/** Oldest first. The first entry, with no changes, is the booking being made. */
export const listHistory = ({ db, company }, id) =>
  db.rows(
    `select entry.*, m.name as member_name from (
       select created_at as changed_at, created_by as member_id, null::json as changes
       from bookings where company_id = $1 and id = $2
       union all
       select changed_at, member_id, changes
       from booking_changes where company_id = $1 and booking_id = $2
     ) entry join members m on m.id = entry.member_id
     order by changed_at`,
    [company.id, id],
  );

/** The id of the booking that this request's Idempotency-Key has made, if any. */
export const findIdByKey = async ({ db, member, writeKey }) =>
  (
    await db.row('select id from bookings where write_key = $1 and created_by = $2', [
      writeKey,
      member.id,
    ])
  )?.id;

/** A guest who was promised a seat has one now. */
export async function clearPromise(ctx, bookingId) {
  const cleared = await ctx.db.rows(
    `delete from flags where company_id = $1 and subject_id = $2 and kind = 'promised_seat'
     returning id`,
    [ctx.company.id, bookingId],
  );
  if (cleared.length) ctx.announce('flag');
}
