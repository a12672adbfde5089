-- The log is checkins, steps_ashore and head_counts. Its rows are never deleted, and their figures
-- never change: one that was a mistake is marked.

-- Without a booking it is about everyone on the boat, and without a boat about the whole trip.
create table steps_ashore (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  departure_id uuid not null,
  boat_id uuid,
  booking_id uuid,
  still_aboard integer not null default 0,
  stepped_at timestamptz not null,
  -- Set where the trip boards afresh afterwards, to the moment from which it does.
  boarding_from timestamptz,
  member_id uuid not null,
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade,
  foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on steps_ashore (departure_id);
create index on steps_ashore (boat_id);
create index on steps_ashore (member_id);

alter table head_counts
  -- Devices choose ids, so one company's choice must not touch another's.
  drop constraint head_counts_pkey,
  add primary key (id, company_id),
  add corrects uuid,
  -- How many were checked in on the boat when it was counted.
  add checked_in integer not null default 0,
  add taken_back_at timestamptz,
  add taken_back_by text,
  -- On a cast-off whose return was not counted: when it was closed, and by which Owner or cast-off.
  add closed_at timestamptz,
  add closed_by text,
  add next_cast_off_id uuid,
  -- On a cast-off: when its return was last taken back, by that device's own clock.
  add reopened_at timestamptz;

-- The rest is what domain/boarding works out from the log, stored at each write for SQL to read.

create table parties_aboard (
  company_id uuid not null,
  departure_id uuid not null,
  boat_id uuid not null,
  booking_id uuid not null,
  guests integer not null check (guests > 0),
  primary key (departure_id, boat_id, booking_id),
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade
);

-- Its id is that of its cast-off.
create table sailings (
  id uuid not null,
  company_id uuid not null,
  departure_id uuid not null,
  boat_id uuid not null,
  cast_off_at timestamptz not null,
  due_at timestamptz not null,
  back_at timestamptz,
  overdue_told boolean not null default false,
  primary key (id, company_id),
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade,
  foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade
);
create index on sailings (departure_id);
create index on sailings (boat_id, cast_off_at);
create index on sailings (company_id) where back_at is null;

alter table departure_boats
  add guests_aboard integer not null default 0,
  add last_leg text,
  add cast_off_at timestamptz,
  add back_at timestamptz;

-- A booking that was promised but could not be saved, as it was typed.
alter table flags add booking json;

-- What the log of release 0.1.0 comes to.

create temporary table logged as
select (array_agg(h.id order by h.counted_at, h.id) filter (where leg = 'out'))[1] as id,
  d.company_id, d.id as departure_id, h.boat_id, d.closes_at, d.end_at - d.start_at as length,
  h.counted_at >= d.boarding_from as current,
  min(h.counted_at) filter (where leg = 'out') as cast_off_at,
  min(h.counted_at) filter (where leg = 'back') as back_at
from head_counts h join departures d on d.id = h.departure_id
group by d.id, h.boat_id, current;

with followed as (
  select *, lead(cast_off_at) over (partition by boat_id order by cast_off_at) as next_at
  from logged where id is not null
), closed as (
  update head_counts h set closed_at = least(f.next_at, f.cast_off_at + f.length)
  from followed f
  where h.id = f.id and f.back_at is null and (f.next_at is not null
    or greatest(f.cast_off_at + f.length, least(f.closes_at, f.cast_off_at + '24 hours')) <= now())
  returning h.id, h.closed_at
)
update logged set back_at = closed_at from closed where logged.id = closed.id;

insert into sailings (id, company_id, departure_id, boat_id, cast_off_at, due_at, back_at)
select id, company_id, departure_id, boat_id, cast_off_at, cast_off_at + length, back_at
from logged where id is not null;

update departure_boats s
set last_leg = case when l.back_at is null then 'out' else 'back' end,
  cast_off_at = l.cast_off_at, back_at = l.back_at
from logged l
where (l.departure_id, l.boat_id) = (s.departure_id, s.boat_id) and (l.current or l.back_at is null);

drop table logged;

insert into parties_aboard (company_id, departure_id, boat_id, booking_id, guests)
select c.company_id, c.departure_id, c.boat_id, c.booking_id, max(c.guests)
from checkins c join departures d on d.id = c.departure_id
where not c.undone and (c.checked_in_at >= d.boarding_from or exists (
  select from sailings s where (s.departure_id, s.boat_id) = (c.departure_id, c.boat_id)
    and s.back_at is null and s.cast_off_at < d.boarding_from))
group by 1, 2, 3, 4;

update departure_boats s set guests_aboard = a.guests
from (select departure_id, boat_id, sum(guests) as guests from parties_aboard group by 1, 2) a
where (a.departure_id, a.boat_id) = (s.departure_id, s.boat_id);
