import sql, { empty, raw } from 'sql-template-tag';
import { PARTS, TICKET_COLUMNS } from '#server/bookings/tickets/queries.js';
import { today } from '#server/departures/view.js';
import { IS_TOLD } from '../queries.js';

const MOST_LISTED = 300;

/**
 * The messages that are still true, on trips whose day is not over, each with its ticket. Those not
 * told come first, and of them those whom no email is on its way to.
 */
export function listMessagesToTell(ctx, { changeId, departureId }) {
  const query = sql`
    select m.id, m.booking_id, m.change_id, m.from_departure_id, m.kind, m.was, m.reason, m.result,
      m.problem, m.due_at, m.told, m.total, m.untold, b.guest_phone, ${raw(TICKET_COLUMNS)},
      (select name from members where id = m.told_by) as told_by
    from (
      select m.*, ${raw(IS_TOLD)} as told, count(*) over () as total,
        count(*) filter (where not ${raw(IS_TOLD)}) over () as untold,
        row_number() over (
          order by ${raw(IS_TOLD)}, m.due_at is not null, d.start_at, b.search_text, m.id) as place
      from messages m
      join departures d on d.id = m.departure_id
      join bookings b on b.id = m.booking_id and b.company_id = m.company_id and b.departure_id = d.id
      where m.change_id is not null and not m.withdrawn
        and m.departure_id = any(array(select id from departures where company_id = ${ctx.company.id}
          and date >= ${today(ctx)}::date - 2 and end_date >= ${today(ctx)}))
        and (select bool_or(p.cancelled = (m.kind = 'cancel')) from ${raw(PARTS)})
        ${changeId ? sql`and m.change_id = ${changeId}` : empty}
        ${departureId ? sql`and (m.departure_id = ${departureId} or m.from_departure_id = ${departureId})` : empty}
        ${changeId || departureId ? empty : sql`and m.result is distinct from 'sent'`}
      order by place limit ${MOST_LISTED}
    ) m
    join bookings b on b.id = m.booking_id and b.company_id = m.company_id
    join departures d on d.id = b.departure_id
    order by m.place`;
  return ctx.db.rows(query, { prepare: false });
}
