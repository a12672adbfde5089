-- A prepared statement is planned once for all companies. Taking each to be of average size, the
-- planner would read a company's every row rather than look one up, so it is told to expect the largest.
alter table departures alter company_id set (n_distinct = 1);
alter table bookings alter company_id set (n_distinct = 1);
alter table messages alter company_id set (n_distinct = 1);

-- Two indexes are kept from look-ups by id with `where … is not null`. Newer planners see through that
-- on a column that is declared not null, so a check says it instead.
alter table departures alter date drop not null, add check (date is not null);
alter table bookings alter received_at drop not null, add check (received_at is not null);

create index on departures (company_id) where postponed_from is not null;

-- The settings above wait for the next analysis. An empty table is better left without one.
do $$ begin if exists (select from departures) then analyze departures; end if; end $$;
