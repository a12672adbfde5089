import { expect, test } from 'vitest';
import { testServer } from '#testing/server.js';

// Otherwise each deleted trip reads all of its company's rows, and a large account takes an hour.
test('where a table is indexed by company, its keys to trips and bookings are indexed whole', async () => {
  const { sql } = await testServer();
  const keys = await sql(`
    select conname as name,
      exists (select from pg_index where indrelid = conrelid and indkey::int2[] @> conkey) as indexed
    from pg_constraint join pg_attribute on attrelid = conrelid and attname = 'company_id'
    where confrelid in ('departures'::regclass, 'bookings'::regclass)
      and exists (select from pg_index
        where indrelid = conrelid and indkey[0] = attnum and indpred is null)`);
  expect(keys).not.toEqual([]);
  expect(keys.filter((key) => !key.indexed)).toEqual([]);
});
