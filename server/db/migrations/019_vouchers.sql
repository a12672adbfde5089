-- Loose enough that a code and its other spellings meet. domain/boarding/tickets.js then decides.
create or replace function code_key(code text) returns text language sql immutable
return md5(upper(regexp_replace(
  case when getdatabaseencoding() = 'UTF8' then normalize(code, nfkc) else code end collate "C",
  '[^0-9A-Za-z]', '', 'g')));

create index bookings_by_reference on bookings (code_key(reference)) where reference is not null;

-- A reseller's code, linked to a booking at the jetty. The parts of a split party may share one.
create table vouchers (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  booking_id uuid not null,
  code text not null,
  linked_at timestamptz not null default clock_timestamp(),
  foreign key (booking_id, company_id) references bookings on delete cascade
);
create index on vouchers (booking_id);
create index on vouchers (code_key(code));
