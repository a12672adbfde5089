import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { expect, test } from 'vitest';
import { MIGRATIONS } from '#server/db/migrate.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { settleTrips } from './guards.js';
import { getManifests } from './manifests/queries.js';
import { tellOfOverdueBoats } from './sailings/jobs.js';

// Each trip lasts an hour, and cast off on time with 3 checked in.
const LOG_OF_0_1_0 = `
  set time zone 'UTC';
  create temporary table trips as
  select gen_random_uuid() as id, name, boat, date_trunc('min', now()) - make_interval(mins => ago) as start_at, back
  from (values ('forgotten', 'A', 3000, false), ('counted', 'B', 2000, true),
    ('sailed again', 'C', 200, false), ('still out', 'C', 20, false)) t(name, boat, ago, back);

  insert into companies (name, time_zone, reply_email) values ('Reef', 'UTC', 'desk@example.com');
  insert into members (company_id, name, role) select id, 'Olive', 'owner' from companies;
  insert into activities (company_id, name, duration_min) select id, 'Ride', 60 from companies;
  insert into boats (company_id, name, type, capacity, min_crew)
    select distinct c.id, boat, 'other', 10, 1 from companies c, trips;
  insert into departures (id, company_id, activity_id, activity_name, meeting_point, start_at, end_at,
      date, time, end_date, end_time, closes_at)
    select t.id, company_id, a.id, t.name, '', start_at, start_at + '1 hour',
      start_at, to_char(start_at, 'HH24:MI'), start_at + '59 min', to_char(start_at + '1 hour', 'HH24:MI'),
      date_trunc('day', start_at + '1 day 59 min') from trips t, activities a;
  create temporary table places as select b.company_id, t.id as departure_id, b.id as boat_id,
    start_at, back, m.id as member_id from trips t join boats b on b.name = t.boat, members m;
  insert into departure_boats (company_id, departure_id, boat_id, during, capacity)
    select company_id, departure_id, boat_id, tstzrange(start_at, start_at + '1 hour'), 10 from places;
  insert into checkins (id, company_id, departure_id, boat_id, booking_id, guest_name, guests,
      checked_in_at, member_id, result, reason, undone)
    select gen_random_uuid(), company_id, departure_id, boat_id, departure_id, 'Ana', guests,
      start_at - interval '5 min', member_id, 'green', 'valid', guests = 5
    from places, unnest('{2,3,5}'::integer[]) guests;
  insert into head_counts (company_id, departure_id, boat_id, leg, guests, crew, counted_at, member_id)
    select company_id, departure_id, boat_id, leg, 3, 1, start_at + later::interval, member_id
    from places, (values ('out', '0'), ('out', '1 min'), ('back', '1 hour')) t(leg, later)
    where back or leg = 'out'`;

// The same crew is on every trip, and on two that have not cast off.
const CREW_OF_0_1_0 = `
  insert into departures (company_id, activity_id, activity_name, meeting_point, start_at, end_at,
      date, time, end_date, end_time, closes_at, cancelled)
    select company_id, id, t.name, '', '2090-01-01 09:00', '2090-01-01 10:00',
      '2090-01-01', '09:00', '2090-01-01', '10:00', '2090-01-02', t.name = 'cancelled'
    from activities, unnest('{coming,cancelled}'::text[]) t(name);
  insert into departure_boats (company_id, departure_id, boat_id, during, capacity)
    select d.company_id, d.id, b.id, case when cancelled then 'empty' else tstzrange(start_at, end_at) end, 10
    from departures d, boats b where start_at > now() and b.name = 'A';
  insert into members (company_id, name, role, active)
    select id, t.* from companies, (values ('Demoted', 'deckhand', true), ('Kept', 'deckhand', true),
      ('Removed', 'captain', false)) t;
  insert into crew_places (company_id, departure_id, boat_id, member_id, post)
    select s.company_id, departure_id, boat_id, m.id, case name when 'Demoted' then 'captain' else 'deckhand' end
    from departure_boats s, members m where role <> 'owner';
  update boats b set usual_captain_id = m.id from members m
    where (b.name, m.name) in (('A', 'Demoted'), ('B', 'Olive'))`;

async function releasedDatabase() {
  const { DATABASE_URL } = await emptyDatabase();
  const dbClient = new pg.Client(DATABASE_URL);
  await dbClient.connect();
  await dbClient.query('drop schema public cascade; create schema public');
  const released = { dir: MIGRATIONS, direction: 'up', count: 7, migrationsTable: 'migrations' };
  await runner({ ...released, dbClient, log: () => {} });
  await dbClient.query(LOG_OF_0_1_0);
  await dbClient.query(CREW_OF_0_1_0);
  await dbClient.end();
  return { DATABASE_URL };
}

const { deps, sql } = await testServer(await releasedDatabase());

test('a 0.1.0 log opens as the rules read it, with old cast-offs closed and nobody alarmed', async () => {
  const [company] = await sql('select id, time_zone from companies');
  const ids = (await sql('select id from departures where start_at < now()')).map(({ id }) => id);
  const ctx = { db: deps.db, company, announce: () => {} };
  const sailings = (await getManifests(ctx, ids)).map(({ departure, sailings: [sailing] }) => [
    departure.activityName,
    sailing.open,
    ...sailing.problems.map(({ kind }) => kind),
  ]);
  expect(sailings).toEqual([
    ['forgotten', false, 'return_not_counted'],
    ['counted', false],
    ['sailed again', false, 'return_not_counted'],
    ['still out', true],
  ]);
  await tellOfOverdueBoats(deps);
  expect(await sql('select id from notices union all select id from flags')).toEqual([]);

  const stored = () =>
    Promise.all(
      ['sailings', 'parties_aboard', 'departure_boats'].map((table) =>
        sql(`select * from ${table} order by departure_id`),
      ),
    );
  const migrated = await stored();
  await settleTrips(ctx, ids);
  expect(migrated).toEqual(await stored());
});

test('removed members, and deckhands at the helm, come off only the trips that are still to sail', async () => {
  const crews = await sql(`
    select activity_name, string_agg(m.name, ' ' order by m.name) as names
    from crew_places join departures d on d.id = departure_id join members m on m.id = member_id
    group by 1 order by 2, 1`);
  expect(crews).toMatchObject([
    ...Array(5).fill({ names: 'Demoted Kept Removed' }),
    { activityName: 'coming', names: 'Kept' },
  ]);
  expect(await sql('select m.name from boats join members m on m.id = usual_captain_id')).toEqual([
    { name: 'Olive' },
  ]);
});
