alter table departure_boats
  add seats_held integer not null default 0,
  drop constraint seats_within_capacity,
  add constraint seats_within_capacity
    check (seats_booked >= 0 and seats_held >= 0 and seats_booked + seats_held <= capacity);

drop trigger keep_booked_boat on departure_boats;
create trigger keep_booked_boat before delete on departure_boats
for each row when (old.seats_booked + old.seats_held > 0 and pg_trigger_depth() = 0)
execute function keep_booked_boat();

-- The twin of domain/bookings/seats.js. seats_spare is below zero on an overloaded boat.
create or replace function seats_of(s departure_boats)
returns table (guests_unseated integer, out_of_service text, seats_spare integer, seats_free integer)
language sql stable as $$
  select unseated, reason, spare,
    case when reason is null and s.last_leg is null then greatest(0, spare) else 0 end
  from (
    select
      case when s.guests_aboard = 0 then 0 else (
        select coalesce(sum(greatest(0, a.guests - coalesce(b.party_size, 0))), 0)::integer
        from parties_aboard a
        left join bookings b on b.id = a.booking_id and b.status = 'confirmed'
          and b.departure_id = a.departure_id and b.boat_id = a.boat_id
        where a.departure_id = s.departure_id and a.boat_id = s.boat_id
      ) end as unseated,
      (select reason from downtime_during(s.boat_id, s.during) order by start_at, id limit 1) as reason
    offset 0 -- Or the planner would repeat each subquery wherever its result is used.
  ) facts,
  lateral (select s.capacity - s.seats_booked - s.seats_held - unseated as spare) seats
$$;

-- Every path that takes or frees a seat comes through here, and so meets seats_within_capacity.
-- asked_at is null if nobody gains a seat, and from_free is false if they only draw on a hold.
create or replace function take_seats(company uuid, departure uuid, boat uuid,
  booked bigint, held bigint, asked_at timestamptz, from_free boolean
) returns void language plpgsql as $$
declare
  s departure_boats;
  broken_rule text;
begin
  select * into s from departure_boats
  where departure_id = departure and boat_id = boat for no key update;

  -- Cancelling and downtime take the same lock, so what is read from here on is current.
  if asked_at is not null then
    select case
      when d.cancelled or d.closes_at <= asked_at then 'departure_is_open'
      when seats.out_of_service is not null then 'boat_is_in_service'
      -- People aboard cannot be under the CHECK, because a check-in is never refused.
      when from_free and seats.guests_unseated > 0 and seats.seats_spare < booked + held
        then 'seats_within_capacity'
    end into broken_rule
    from departures d, seats_of(s) seats where d.id = s.departure_id and s.company_id = company;
    if not found or broken_rule is not null then
      perform refuse(coalesce(broken_rule, 'boat_is_on_departure'));
    end if;
  end if;

  update departure_boats set seats_booked = seats_booked + booked, seats_held = seats_held + held
  where departure_id = departure and boat_id = boat;
end $$;

-- Seats are counted once a statement, so that parties can swap boats and a batch updates each boat
-- once. Boats are taken in id order, so that two statements cannot deadlock.
drop function count_seats cascade;

create or replace function count_new_bookings() returns trigger language plpgsql as $$
begin
  perform take_seats(company_id, departure_id, boat_id, sum(party_size), 0, max(created_at),
    bool_or(party_size > seats_from_hold))
  from new_rows where status = 'confirmed'
  group by departure_id, boat_id, company_id order by departure_id, boat_id;
  return null;
end $$;

create trigger count_new_bookings after insert on bookings
referencing new table as new_rows execute function count_new_bookings();

create or replace function count_changed_bookings() returns trigger language plpgsql as $$
begin
  perform take_seats(company_id, departure_id, boat_id, sum(gain)::bigint, 0,
    case when max(gain) > 0 then now() end, true)
  from (
    select company_id, departure_id, boat_id, sum(sign * party_size) as gain
    from (select 1 as sign, * from new_rows union all select -1, * from old_rows) versions
    where status = 'confirmed' group by company_id, departure_id, boat_id, id
  ) parties
  where gain <> 0 group by departure_id, boat_id, company_id order by departure_id, boat_id;
  return null;
end $$;

create trigger count_changed_bookings after update on bookings
referencing old table as old_rows new table as new_rows execute function count_changed_bookings();

-- A device is one sign-in.
alter table sessions add device_id uuid not null default gen_random_uuid();

create table holds (
  id uuid not null,
  company_id uuid not null,
  departure_id uuid not null,
  boat_id uuid not null,
  -- A device with no signal goes on selling under the boat that it last knew.
  former_boat_ids uuid[] not null default '{}',
  series_id uuid,
  label text not null,
  seats integer not null,
  seats_taken integer not null default 0 check (seats_taken between 0 and seats),
  release_at timestamptz,
  released boolean not null default false,
  seats_left integer not null
    generated always as (case when released then 0 else seats - seats_taken end) stored,
  member_id uuid not null,
  device_id uuid,
  created_at timestamptz not null default clock_timestamp(),
  primary key (id, company_id),
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade,
  foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on holds (departure_id);
create index on holds (boat_id);
create index on holds (member_id);
create index on holds (series_id) where not released;

create or replace function count_held_seats() returns trigger language plpgsql as $$
declare
  gain integer := new.seats_left - coalesce(old.seats_left, 0);
begin
  if old.boat_id <> new.boat_id then
    perform take_seats(old.company_id, old.departure_id, old.boat_id, 0, -old.seats_left, null, false);
    gain := new.seats_left;
  end if;
  if gain <> 0 then
    perform take_seats(new.company_id, new.departure_id, new.boat_id, 0, gain,
      case when gain > 0 then now() end, true);
  end if;
  return null;
end $$;

create trigger count_held_seats after insert or update on holds
for each row execute function count_held_seats();

create or replace function move_release_times() returns trigger language plpgsql as $$
begin
  update holds set release_at = release_at + (new.start_at - old.start_at)
  where departure_id = new.id and not released and release_at is not null;
  return null;
end $$;

create trigger move_release_times after update of start_at on departures
for each row when (new.start_at <> old.start_at) execute function move_release_times();
