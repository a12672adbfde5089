alter table companies
  add clock_hours integer not null default 24 check (clock_hours in (12, 24)),
  -- 0 is Sunday.
  add week_starts_on integer not null default 1 check (week_starts_on between 0 and 6);
