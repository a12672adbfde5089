import { hasHadTripSql, isCancelledSql } from '#server/boarding/sailings/finished.js';

/** A booking `b` on its departure `d`, and the other parts of its split party there, as `p`. */
export const PARTS = `(
  select b.ticket_code, b.boat_id, b.party_size, ${isCancelledSql('b')} as cancelled
  union all
  select o.ticket_code, o.boat_id, o.party_size, ${isCancelledSql('o')} from bookings o
  where b.party_id is not null and o.departure_id = d.id and o.party_id = b.party_id and o.id <> b.id
) p`;

export const TICKET_COLUMNS = `b.departure_id, b.guest_name, b.guest_email,
  d.activity_name, d.meeting_point, d.date, d.time, d.start_at, d.closes_at, d.postponed_from,
  d.cancelled as trip_cancelled, ${isCancelledSql('b')} as cancelled,
  (select json_agg(json_build_object('ticketCode', p.ticket_code, 'boatName', boat.name,
      'partySize', p.party_size, 'cancelled', p.cancelled) order by boat.name, p.ticket_code)
   from ${PARTS} join boats boat on boat.id = p.boat_id) as parts`;

const FROM = 'bookings b join departures d on d.id = b.departure_id';

export const ticketByCode = (db, code) =>
  db.row(
    `select ${TICKET_COLUMNS}, ${hasHadTripSql('b')} as had_trip,
       json_build_object('name', c.name, 'timeZone', c.time_zone, 'clockHours', c.clock_hours) as company
     from ${FROM} join companies c on c.id = b.company_id where b.ticket_code = $1`,
    [code],
  );

export const ticketOfBooking = (db, companyId, bookingId) =>
  db.row(`select ${TICKET_COLUMNS} from ${FROM} where b.company_id = $1 and b.id = $2`, [
    companyId,
    bookingId,
  ]);
