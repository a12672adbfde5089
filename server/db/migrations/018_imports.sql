-- Each row as it was last imported, so that the next import can tell what its file has changed.
create table imported_rows (
  booking_id uuid not null,
  company_id uuid not null,
  -- Its reference, or else its trip and guest.
  key text not null,
  fields jsonb not null,
  primary key (booking_id, company_id),
  foreign key (booking_id, company_id) references bookings on delete cascade
);
create index on imported_rows (company_id, key);

-- The twin of referenceKey in domain/bookings/imports/matching.js.
create index on bookings (ltrim(upper(reference), '#0')) where reference is not null;

-- What the Owner chose for files with these headers.
create table import_formats (
  company_id uuid not null references companies on delete cascade,
  headers_digest text not null,
  choices jsonb not null,
  used_at timestamptz not null default now(),
  primary key (company_id, headers_digest)
);
