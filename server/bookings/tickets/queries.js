const SELECT = `
  select b.ticket_code, b.departure_id, b.guest_name, b.guest_email, b.party_size, boat.name as boat_name,
    d.activity_name, d.meeting_point, d.date, d.time, d.closes_at, d.postponed_from, d.postpone_reason,
    d.cancelled as trip_cancelled, d.cancelled or b.status = 'cancelled' as cancelled,
    c.name as company_name, c.reply_email, c.time_zone
  from bookings b
  join departures d on d.id = b.departure_id
  join boats boat on boat.id = b.boat_id
  join companies c on c.id = b.company_id`;

export const ticketByCode = (db, code) => db.row(`${SELECT} where b.ticket_code = $1`, [code]);

export const ticketOfBooking = (db, companyId, bookingId) =>
  db.row(`${SELECT} where b.company_id = $1 and b.id = $2`, [companyId, bookingId]);
