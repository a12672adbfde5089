create table departures (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  activity_id uuid not null,
  -- Copied, because editing an activity leaves its departures as they are.
  activity_name text not null,
  meeting_point text not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  -- Local times come from domain/time.js; the database does no time zone arithmetic.
  date date not null,
  time text not null,
  end_date date not null,
  end_time text not null,
  -- The end of its last local day, or else the moment at which its last boat came back.
  closes_at timestamptz not null,
  -- Check-ins and head counts from before this belong to a date that the trip has left.
  boarding_from timestamptz not null default 'epoch',
  cancelled boolean not null default false,
  postponed_from timestamptz,
  postpone_reason text check (postpone_reason in ('weather', 'other')),
  weather_flag boolean not null default false,
  unique (company_id, id),
  foreign key (company_id, activity_id) references activities (company_id, id) on delete cascade
);
create index on departures (company_id, date);
create index on departures (end_at);

create table departure_boats (
  company_id uuid not null,
  departure_id uuid not null,
  boat_id uuid not null,
  -- Empty once the trip is cancelled, which frees the boat.
  during tstzrange not null,
  capacity integer not null,
  seats_booked integer not null default 0,
  primary key (departure_id, boat_id),
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade,
  foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade,
  constraint seats_within_capacity check (seats_booked between 0 and capacity),
  constraint one_trip_at_a_time exclude using gist (boat_id with =, during with &&)
) with (fillfactor = 70); -- Room for a new seat count on the same page spares the indexes.
create index on departure_boats (boat_id, upper(during));

create or replace function keep_booked_boat() returns trigger language plpgsql as $$
begin
  perform refuse('boat_keeps_its_bookings');
end $$;

-- A deeper delete is the cascade from a deleted company.
create trigger keep_booked_boat before delete on departure_boats
for each row when (old.seats_booked > 0 and pg_trigger_depth() = 0)
execute function keep_booked_boat();
