alter table departures
  add private boolean not null default false,
  -- Shared by the departures that one Repeat made.
  add series_id uuid,
  -- Apart from weather_flag, which each forecast overwrites.
  add weather_by_hand boolean not null default false,
  -- A booking that was made before this, and sent later, was made for another time.
  add retimed_at timestamptz,
  add cancel_reason text check (cancel_reason in ('weather', 'other')),
  -- Tells a trip that lost its bookings from one that never had any.
  add bookings_moved_off boolean not null default false;

-- Only for queries that ask about a date. Offered this index, a foreign key's check reads the whole
-- company for each row.
drop index departures_company_id_date_idx;
create index on departures (company_id, date) where date is not null;

create or replace function note_booking_moved_off() returns trigger language plpgsql as $$
begin
  update departures set bookings_moved_off = true where id = old.departure_id and not bookings_moved_off;
  return null;
end $$;

create trigger note_booking_moved_off after update of departure_id on bookings
for each row when (old.departure_id <> new.departure_id) execute function note_booking_moved_off();

-- Parties for which rebooking found no seats. One counts while it is still booked on that departure.
create table unseated_bookings (
  company_id uuid not null,
  booking_id uuid not null,
  departure_id uuid not null,
  primary key (company_id, booking_id),
  foreign key (booking_id, company_id) references bookings on delete cascade,
  foreign key (company_id, departure_id) references departures (company_id, id) on delete cascade
);
create index on unseated_bookings (company_id, departure_id);
