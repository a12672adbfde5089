import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import range from 'lodash/range.js';
import { expect, onTestFinished, test } from 'vitest';
import { signUp } from '#testing/company.js';
import { startPostgres } from '#testing/postgres.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { listTables } from './backups/catalogue.js';
import { openDatabase } from './database.js';

async function using(DATABASE_URL, work) {
  const db = await openDatabase({ DATABASE_URL }, console);
  return work(db).finally(db.close);
}

test('a server goes on serving after another has added columns', async () => {
  const settings = await emptyDatabase();
  const { url, sql } = await testServer(settings);
  const owner = await signUp(url);
  const addColumn = (name) =>
    using(settings.DATABASE_URL, async (db) => {
      for (const table of await listTables(db))
        await db.run(`alter table ${table} add ${name} text`);
    });
  async function seatsAfterBooking() {
    const trip = await owner.addTrip();
    await owner.call('POST /checkins', { bookingId: (await owner.book(trip, 2)).id });
    return (await owner.manifest(trip)).departure.seatsBooked;
  }

  await seatsAfterBooking();
  await addColumn('first');
  expect(await seatsAfterBooking()).toBe(2);
  await sql('select * from companies');
  await addColumn('second');
  expect(await sql('select * from companies')).toMatchObject([{ second: null }]);
});

test('sslmode=require encrypts without a known authority, and verify-full still verifies', async () => {
  const cluster = await startPostgres();
  onTestFinished(cluster.stop);
  const url = `${cluster.url}/postgres`;
  await using(url, async (db) => {
    const { dataDirectory: cwd } = await db.row('show data_directory');
    const request =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=db -keyout server.key -out server.crt';
    execFileSync('openssl', request.split(' '), { cwd, stdio: 'ignore' });
    fs.chownSync(path.join(cwd, 'server.key'), fs.statSync(cwd).uid, -1);
    await db.run('alter system set ssl = on');
    await db.run('select pg_reload_conf()');
  });

  const connection = (mode) =>
    using(`${url}?sslmode=${mode}`, (db) =>
      db.row('select ssl from pg_stat_ssl where pid = pg_backend_pid()'),
    );
  await expect.poll(() => connection('require')).toEqual({ ssl: true });
  await expect(connection('verify-full')).rejects.toThrow(/self.signed certificate/);
});

test('a large write is not checked by plans that were made for tiny tables', async () => {
  const rowsScanned = await using((await emptyDatabase()).DATABASE_URL, (database) =>
    database.transaction(async (db) => {
      await db.run('create table things (id integer primary key, twin integer references things)');
      const insert = (ids) =>
        db.rows('insert into things select n, n from unnest($1::int[]) n', [ids]);
      await insert([0]);
      await db.run('analyze things');
      await insert(range(1, 10));
      await insert(range(10, 2000));
      return db.row(`select seq_tup_read from pg_stat_xact_user_tables where relname = 'things'`);
    }),
  );
  expect(rowsScanned.seqTupRead).toBeLessThan(2000);
});
