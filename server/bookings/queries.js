import { queueMailSql } from '#server/messages/queries.js';
import { BOOKING_COLUMNS } from './view.js';

const WRITTEN = `id, company_id, departure_id, boat_id, ticket_code, guest_name, guest_email,
  guest_phone, search_text, party_size, notes, created_by, created_at`;

// Several bookings lock several boats. They give up on a lock long before it could be a deadlock.
// The key is looked up row by row: as `not exists`, the plan would read all of applied_writes.
export const INSERT_BOOKINGS = `
  with b as (
    insert into bookings (${WRITTEN})
    select ${WRITTEN}
    from jsonb_array_elements($3) wanted, jsonb_populate_record(null::bookings, wanted)
    where (jsonb_array_length($3) = 1 or set_config('lock_timeout', '50ms', true) is not null)
      and (select key from applied_writes
        where member_id = created_by and key = wanted ->> 'write_key') is null
    order by departure_id, boat_id
    on conflict (id, company_id) do nothing
    returning *
  ), mail as (${queueMailSql('b')})
  select ${BOOKING_COLUMNS} from b`;

/** Seats, bookings, tickets and emails in one statement. A repeated request gives no row. */
export const insertBookings = ({ db, mailer }, rows) =>
  db.rows(INSERT_BOOKINGS, ['ticket', Boolean(mailer), JSON.stringify(rows)]);

export const clearNoShows = ({ db }, departureId) =>
  db.rows('update bookings set no_show = false where departure_id = $1 and no_show', [departureId]);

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
