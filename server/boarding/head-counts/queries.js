export const listHeadCounts = ({ db }, departureIds) =>
  db.rows(
    `select h.departure_id, h.boat_id, h.leg, h.guests, h.crew, h.counted_at, m.name as member_name
     from head_counts h
     join departures d on d.id = h.departure_id
     join members m on m.id = h.member_id
     where h.departure_id = any($1) and h.counted_at >= d.boarding_from
     order by h.counted_at, h.id`,
    [departureIds],
  );
