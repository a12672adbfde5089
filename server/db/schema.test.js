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

test('before any table is analyzed, a row is found by its id and not among all its company’s', async () => {
  const { deps, sql } = await testServer();
  const tables = await sql(`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name in ('id', 'company_id') group by 1 having count(*) = 2`);
  expect(tables).toContainEqual({ name: 'bookings' });
  await deps.db.transaction(async (db) => {
    await db.run('set local plan_cache_mode = force_generic_plan');
    for (const { name } of tables) {
      await db.run(`prepare find_${name} as select from ${name} where id = $1 and company_id = $2`);
      const plan = JSON.stringify((await db.run(`explain execute find_${name}(null, null)`)).rows);
      expect.soft(plan, name).toMatch(/Index Cond: [^"]*\(id = \$1\)/);
    }
  });
});
