create table boats (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  name text not null,
  type text not null,
  capacity integer not null,
  min_crew integer not null,
  active boolean not null default true,
  seats integer not null generated always as (case when active then capacity else 0 end) stored,
  registration text not null default '',
  notes text not null default '',
  usual_captain_id uuid,
  usual_deckhand_ids uuid[] not null default '{}',
  unique (company_id, id),
  foreign key (company_id, usual_captain_id) references members (company_id, id)
    on delete set null (usual_captain_id)
);

create table activities (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  name text not null,
  duration_min integer not null,
  default_boat_ids uuid[] not null default '{}',
  meeting_point text not null default '',
  retired boolean not null default false,
  unique (company_id, id)
);

create table downtimes (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  boat_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz constraint downtime_ends_after_start check (end_at > start_at),
  reason text not null,
  foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade
);
create index on downtimes (company_id, end_at);
create index on downtimes (boat_id, coalesce(end_at, 'infinity'));

create or replace function downtime_during(boat uuid, span tstzrange) returns setof downtimes
language sql stable as $$
  select * from downtimes
  where boat_id = boat and coalesce(end_at, 'infinity') > lower(span) and start_at < upper(span)
$$;

create table faults (
  id uuid not null default gen_random_uuid(),
  company_id uuid not null,
  boat_id uuid not null,
  description text not null,
  can_sail boolean not null,
  member_id uuid not null,
  reported_at timestamptz not null,
  resolved_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on faults (company_id, resolved_at);

-- A boat's services and papers, and a person's certificates.
create table dated_items (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  boat_id uuid,
  member_id uuid,
  title text not null,
  due_on date not null,
  repeat_months integer,
  done_on date,
  check (num_nonnulls(boat_id, member_id) = 1),
  foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on dated_items (company_id, done_on);
