-- A downtime that is over stops nothing, so a trip that it held up can sail late.
create or replace function downtime_during(boat uuid, span tstzrange) returns setof downtimes
language sql stable as $$
  select * from downtimes
  where boat_id = boat and coalesce(end_at, 'infinity') > greatest(lower(span), now())
    and start_at < upper(span)
$$;

-- Looking for a downtime at every row doubles a long list's time, so rows that have none say so.
update departure_boats set may_have_downtime = false
where upper(during) > now() and not exists (select from downtime_during(boat_id, during));

create or replace function look_for_downtime() returns trigger language plpgsql as $$
begin
  new.may_have_downtime := exists (select from downtime_during(new.boat_id, new.during));
  return new;
end $$;

create trigger look_for_downtime before insert or update of during on departure_boats
for each row execute function look_for_downtime();

create or replace function mark_downtime() returns trigger language plpgsql as $$
begin
  update departure_boats set may_have_downtime = true
  where boat_id = new.boat_id and during && tstzrange(new.start_at, new.end_at);
  return null;
end $$;

create trigger mark_downtime after insert or update on downtimes
for each row execute function mark_downtime();

-- Takes people out of the places that they can no longer fill, on open trips that have not cast off.
create or replace function vacate_places(people uuid[]) returns setof crew_places
language sql as $$
  delete from crew_places p using members m, departure_boats s, departures d
  where p.member_id = any(people) and m.id = p.member_id
    and (not m.active or (p.post = 'captain' and m.role = 'deckhand'))
    and (s.departure_id, s.boat_id) = (p.departure_id, p.boat_id) and s.last_leg is null
    and d.id = p.departure_id and not d.cancelled and d.closes_at > now()
  returning p.*
$$;

create or replace function vacate_places_on_boat() returns trigger language plpgsql as $$
begin
  perform vacate_places(array(
    select member_id from crew_places where departure_id = new.departure_id and boat_id = new.boat_id));
  return null;
end $$;

-- A cast-off can be taken back, and a trip that turned back can be postponed. This waits for the
-- commit, by when the trip is open again.
create constraint trigger vacate_places_on_boat after update of last_leg on departure_boats
initially deferred for each row when (old.last_leg is not null and new.last_leg is null)
execute function vacate_places_on_boat();

select from vacate_places(array(select id from members));

update boats b set usual_captain_id = null from members m
where m.id = b.usual_captain_id and m.role = 'deckhand';

create index on faults (boat_id);
