-- Boarding is a fact, so a check-in names its party and needs no booking: that may have been refused.
create table checkins (
  id uuid not null,
  company_id uuid not null,
  departure_id uuid not null,
  boat_id uuid not null,
  booking_id uuid not null,
  guest_name text not null,
  guests integer not null check (guests > 0),
  checked_in_at timestamptz not null,
  member_id uuid not null,
  result text not null,
  reason text not null,
  undone boolean not null default false,
  primary key (id, company_id),
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade,
  foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on checkins (departure_id, booking_id);
create index on checkins (boat_id);
create index on checkins (member_id);

create table head_counts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  departure_id uuid not null,
  boat_id uuid not null,
  leg text not null check (leg in ('out', 'back')),
  guests integer not null,
  crew integer not null,
  counted_at timestamptz not null,
  member_id uuid not null,
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade,
  foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on head_counts (departure_id, boat_id);

-- What the Owner should look at. The subject is a booking, or for a head count a boat.
create table flags (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  departure_id uuid not null,
  subject_id uuid not null,
  kind text not null,
  detail text not null,
  created_at timestamptz not null default clock_timestamp(),
  unique (company_id, departure_id, subject_id, kind),
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade
);
create index on flags (company_id, created_at);
