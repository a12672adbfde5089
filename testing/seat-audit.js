/** Lists every boat on a trip that is oversold, or whose counts differ from its bookings and holds. */
export const WRONG_SEATS = `
  select * from (
    select boat_id, s.capacity, s.seats_booked, s.seats_held,
      coalesce(b.confirmed, 0) as confirmed, coalesce(h.held, 0) as held
    from departure_boats s full join (
      select departure_id, boat_id, sum(party_size) as confirmed
      from bookings where status = 'confirmed' group by 1, 2
    ) b using (departure_id, boat_id) full join (
      select departure_id, boat_id, sum(seats_left) as held
      from holds where seats_left > 0 group by 1, 2
    ) h using (departure_id, boat_id)
  ) audit
  where (confirmed, held) is distinct from (seats_booked, seats_held) or confirmed + held > capacity`;
