-- The mail queue and its log in one: a row waits while it has a due_at, and is logged once tried.
create table messages (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  booking_id uuid not null,
  kind text not null check (kind in ('ticket', 'reminder', 'postpone', 'cancel')),
  due_at timestamptz,
  attempts integer not null default 0,
  result text check (result in ('sent', 'failed')),
  problem text check (problem in ('not_set_up', 'unreachable', 'rejected')),
  sent_at timestamptz,
  foreign key (booking_id, company_id) references bookings on delete cascade
);
create index on messages (booking_id);
create index on messages (due_at) where due_at is not null;
