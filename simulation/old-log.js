/**
 * For the control: makes the database treat the log as release 0.1.0 did, where a moved booking took
 * its check-ins with it, and a postponement hid the head counts from before.
 */
export const PLANS_REWRITE_THE_LOG = `
  create function drop_moved_checkin() returns trigger language plpgsql as $$
  begin
    new.undone := exists (select from bookings
      where id = new.booking_id and (departure_id, boat_id) <> (new.departure_id, new.boat_id));
    return new;
  end $$;
  create trigger drop_moved_checkin before insert on checkins
  for each row execute function drop_moved_checkin();

  create function hide_early_count() returns trigger language plpgsql as $$
  begin
    select now() into new.taken_back_at from departures
    where id = new.departure_id and new.counted_at < boarding_from;
    return new;
  end $$;
  create trigger hide_early_count before insert on head_counts
  for each row execute function hide_early_count();`;
