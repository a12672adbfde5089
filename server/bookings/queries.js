import { randomUUID } from 'node:crypto';
import { withCheckins } from '#domain/boarding.js';
import { TICKET_CODE_LENGTH } from '#domain/codes.js';
import { searchText } from '#domain/search.js';
import { randomCode } from '../accounts/secrets.js';
import { queueMailSql } from '../messages/queries.js';
import { BOOKING_COLUMNS } from './view.js';

export const INSERT_BOOKING = `
  with b as (
    insert into bookings (id, company_id, departure_id, boat_id, ticket_code, guest_name,
      guest_email, guest_phone, search_text, party_size, notes, created_by, created_at)
    select $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15
    where not exists (select from applied_writes where member_id = $14 and key = $16)
    on conflict (id, company_id) do nothing
    returning *
  ), mail as (${queueMailSql('b')})
  select ${BOOKING_COLUMNS} from b`;

/** Seats, booking, ticket and email in one statement. Gives nothing for a repeated request. */
export async function insertBooking({ db, company, member, parts, writeKey }, booking) {
  const row = await db.row(INSERT_BOOKING, [
    'ticket',
    Boolean(parts.mailer),
    booking.id ?? randomUUID(),
    company.id,
    booking.departureId,
    booking.boatId,
    randomCode(TICKET_CODE_LENGTH),
    booking.guestName,
    booking.guestEmail,
    booking.guestPhone,
    searchText(booking),
    booking.partySize,
    booking.notes ?? '',
    member.id,
    booking.createdAt,
    writeKey,
  ]);
  return row && withCheckins(row, []);
}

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
