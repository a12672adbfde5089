create table crew_places (
  company_id uuid not null,
  departure_id uuid not null,
  boat_id uuid not null,
  member_id uuid not null,
  post text not null check (post in ('captain', 'deckhand')),
  constraint one_place_a_boat primary key (departure_id, boat_id, member_id),
  foreign key (departure_id, boat_id) references departure_boats on delete cascade,
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create unique index one_captain_a_boat on crew_places (departure_id, boat_id) where post = 'captain';
create index on crew_places (member_id);

create table unavailability (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  date date not null,
  from_time text,
  to_time text,
  note text not null,
  unique nulls not distinct (member_id, date, from_time, to_time),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on unavailability (company_id, date);

create table notices (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  title text not null,
  body text not null,
  departure_id uuid,
  created_at timestamptz not null default clock_timestamp(),
  delivered boolean not null default false,
  read boolean not null default false,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade,
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade
);
create index on notices (member_id, created_at);
create index on notices (departure_id);
