create table bookings (
  id uuid not null,
  company_id uuid not null,
  departure_id uuid not null,
  boat_id uuid not null,
  ticket_code text not null unique,
  guest_name text not null,
  guest_email text,
  guest_phone text,
  search_text text not null,
  party_size integer not null check (party_size > 0),
  notes text not null,
  status text not null default 'confirmed' check (status in ('confirmed', 'cancelled')),
  no_show boolean not null default false,
  last_reminder_at timestamptz,
  created_by uuid not null,
  created_at timestamptz not null,
  -- Devices choose ids, so one company's choice must not touch another's.
  primary key (id, company_id),
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade,
  foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade,
  foreign key (company_id, created_by) references members (company_id, id) on delete cascade
);
create index on bookings (departure_id);
create index on bookings (boat_id);
create index on bookings (created_by);
-- Only for queries that ask about created_at. Offered this index, a foreign key's check reads the
-- whole company for each row.
create index on bookings (company_id, created_at) where created_at is not null;
create index on bookings using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 1024);

-- Every path that takes or frees a seat comes through here, and so meets seats_within_capacity.
create or replace function count_seats() returns trigger language plpgsql as $$
declare
  held integer := case when old.status = 'confirmed' then old.party_size else 0 end;
  wanted integer := case when new.status = 'confirmed' then new.party_size else 0 end;
  asked_at timestamptz := case when tg_op = 'INSERT' then new.created_at else now() end;
  span tstzrange;
begin
  if (old.departure_id, old.boat_id) <> (new.departure_id, new.boat_id) then
    -- In id order, so that two opposite moves cannot deadlock.
    perform from departure_boats
    where (departure_id, boat_id) in ((old.departure_id, old.boat_id), (new.departure_id, new.boat_id))
    order by departure_id, boat_id for no key update;

    update departure_boats set seats_booked = seats_booked - held
    where departure_id = old.departure_id and boat_id = old.boat_id;
    held := 0;
  elsif wanted = held then
    return null;
  end if;

  select during into span from departure_boats
  where company_id = new.company_id and departure_id = new.departure_id and boat_id = new.boat_id
  for no key update;
  if not found then
    perform refuse('boat_is_on_departure');
  end if;

  -- Cancelling and downtime take the same lock, so what is read from here on is current.
  if wanted > held then
    perform refuse('departure_is_open') from departures
    where id = new.departure_id and (cancelled or closes_at <= asked_at);
    perform refuse('boat_is_in_service') from downtime_during(new.boat_id, span);
  end if;

  update departure_boats set seats_booked = seats_booked + wanted - held
  where departure_id = new.departure_id and boat_id = new.boat_id;
  return null;
end $$;

create trigger count_seats after insert or update of departure_id, boat_id, party_size, status
on bookings for each row execute function count_seats();

create table booking_changes (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  booking_id uuid not null,
  member_id uuid not null,
  changed_at timestamptz not null default clock_timestamp(),
  changes json not null,
  foreign key (booking_id, company_id) references bookings on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on booking_changes (company_id, booking_id);
