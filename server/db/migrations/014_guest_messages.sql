-- A message is something that a party should hear, by email or from a person. One of the kind
-- "letter" is an email to a member instead, and carries its own text until it is sent.
alter table messages
  alter booking_id drop not null,
  drop constraint messages_kind_check,
  drop constraint messages_problem_check,
  add check (kind in ('ticket', 'reminder', 'postpone', 'cancel', 'letter')),
  add check (problem in ('not_set_up', 'unreachable', 'no_tls', 'login_refused', 'sender_refused', 'rejected')),
  -- The trip that the party was on, and the one that it had just left. Both keep it in their logs.
  add departure_id uuid,
  add from_departure_id uuid,
  -- The trip as the party last heard of it: {departureId, date, time, meetingPoint}.
  add was jsonb,
  add reason text,
  -- Shared by the messages of one change or round of reminders. It puts them among the guests to tell.
  add change_id uuid,
  add told_at timestamptz,
  add told_by uuid,
  -- Overtaken by a later message, or no longer true.
  add withdrawn boolean not null default false,
  -- What the mail server said when it refused.
  add answer text,
  add member_id uuid,
  add letter jsonb,
  add foreign key (company_id, member_id) references members (company_id, id) on delete cascade;

update messages m set departure_id = b.departure_id
from bookings b where b.id = m.booking_id and b.company_id = m.company_id;

update messages m set reason = d.postpone_reason, was = jsonb_build_object(
  'departureId', d.id, 'meetingPoint', d.meeting_point,
  'date', to_char(d.postponed_from at time zone c.time_zone, 'YYYY-MM-DD'),
  'time', to_char(d.postponed_from at time zone c.time_zone, 'HH24:MI'))
from departures d join companies c on c.id = d.company_id
where d.id = m.departure_id and d.postponed_from is not null
  and case when m.kind = 'postpone' and m.result is distinct from 'sent'
    then c.time_zone in (select name from pg_timezone_names) end;

drop index messages_due_at_idx;
create index on messages (company_id, due_at) where due_at is not null;
create index on messages (company_id, sent_at) where sent_at is not null and attempts > 0;
create index on messages (departure_id);
create index on messages (from_departure_id) where from_departure_id is not null;
create index on messages (departure_id, change_id) where change_id is not null and not withdrawn;
create index on messages (member_id) where member_id is not null;

alter table notices
  add boat_id uuid,
  add foreign key (company_id, boat_id) references boats (company_id, id) on delete cascade;
create index on notices (boat_id) where boat_id is not null;
