import fs from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { expect, inject, onTestFinished, test } from 'vitest';
import { MIGRATIONS } from '#server/db/migrate.js';
import { createDatabase } from '#testing/postgres.js';

test('the parts of a party that release 0.1.0 split are linked, and its namesakes are not', async () => {
  const client = new pg.Client(await createDatabase(inject('clusterUrl')));
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('drop schema public cascade; create schema public');
  const migrate = (file) => client.query(fs.readFileSync(path.join(MIGRATIONS, file), 'utf8'));
  for (const file of fs.readdirSync(MIGRATIONS).filter((name) => name < '008')) await migrate(file);

  // With triggers off, the bookings need no company, trip or boats.
  await client.query(`set session_replication_role = replica;
    insert into bookings (id, company_id, departure_id, created_by, boat_id, ticket_code, guest_name,
      search_text, party_size, notes, created_at)
    select gen_random_uuid(), same, same, same, gen_random_uuid(), code, 'School', '', 5, '', at::date
    from (values ('a', '2027-01-01'), ('b', '2027-01-01'), ('c', '2027-01-02')) made(code, at),
      (select md5('')::uuid as same) ids`);
  await migrate('012_booking_details.sql');

  const { rows } = await client.query('select party_id from bookings order by ticket_code');
  expect(rows).toEqual([{ party_id: expect.any(String) }, rows[0], { party_id: null }]);
});
