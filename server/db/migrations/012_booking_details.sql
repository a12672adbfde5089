alter table bookings
  add children integer not null default 0,
  add infants integer not null default 0,
  add guest_names text[] not null default '{}',
  add source text,
  add reference text,
  add pickup text,
  -- Shared by the parts of a party that is split over several boats.
  add party_id uuid,
  add hold_id uuid,
  add seats_from_hold integer not null default 0,
  -- The Idempotency-Key that made it, since most bookings are saved outside a transaction.
  add write_key text,
  -- When it reached the server. created_at is what the device says.
  add received_at timestamptz not null default now(),
  -- Search text is worked out in JavaScript, so a job renews that of the rows marked here.
  add search_is_stale boolean not null default false,
  add constraint children_within_party check (children + infants <= party_size);

drop index bookings_company_id_created_at_idx;

-- The parts of a split party were made at one instant, under one name, on several boats.
update bookings b set received_at = b.created_at, search_is_stale = true, party_id = made.party_id
from (
  select departure_id, created_by, created_at, guest_name,
    case when count(distinct boat_id) > 1 then min(id::text)::uuid end as party_id
  from bookings group by 1, 2, 3, 4
) made
where (b.departure_id, b.created_by, b.created_at, b.guest_name)
  = (made.departure_id, made.created_by, made.created_at, made.guest_name);

-- Only for queries that ask about received_at. Offered this index, a foreign key's check reads the
-- whole company for each row.
create index on bookings (company_id, received_at) where received_at is not null;
create unique index on bookings (write_key, created_by) where write_key is not null;
create index on bookings (party_id) where party_id is not null;
create index on bookings (received_at) where search_is_stale;
