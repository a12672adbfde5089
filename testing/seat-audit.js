/** Lists every boat on a trip that is oversold, or whose count differs from its bookings. */
export const WRONG_SEATS = `
  select * from (
    select s.boat_id, s.capacity, s.seats_booked, coalesce(b.confirmed, 0) as confirmed
    from departure_boats s full join (
      select departure_id, boat_id, sum(party_size) as confirmed
      from bookings where status = 'confirmed' group by 1, 2
    ) b using (departure_id, boat_id)
  ) audit
  where confirmed is distinct from seats_booked or confirmed > capacity`;
