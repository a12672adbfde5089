alter table companies
  add clock_hours integer not null default 24 check (clock_hours in (12, 24)),
  -- 0 is Sunday.
  add week_starts_on integer not null default 1 check (week_starts_on between 0 and 6),
  -- The rules by which its local times became instants. Null stands for the runtime's, as in 0.1.0.
  add zone_rules jsonb;
