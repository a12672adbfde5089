import fs from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { migrate, MIGRATIONS } from '../migrate.js';
import { FORMAT, listTables, storedColumns } from './catalogue.js';

const damaged = (file) =>
  new Error(`${file} is not a whole boat-tours backup. Nothing was changed.`);

async function* entriesOf(file) {
  const input = pipeline(fs.createReadStream(file), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch (error) {
    throw error.syscall ? error : damaged(file);
  }
}

/** Makes the tables as they stood when the backup was written, so that later migrations still apply. */
async function rebuildSchema(db, migrations) {
  const known = fs.readdirSync(MIGRATIONS);
  if (!migrations.every((name) => known.includes(`${name}.sql`))) {
    throw new Error('This backup is from a later release. Upgrade boat-tours first.');
  }
  const tables = (await listTables(db)).filter((name) => name !== 'migrations');
  await db.run(`drop table ${tables} cascade`);
  await db.run('delete from migrations where name <> all($1)', [migrations]);
  for (const name of migrations)
    await db.run(fs.readFileSync(path.join(MIGRATIONS, `${name}.sql`), 'utf8'));
}

async function holdsData(db) {
  for (const table of (await listTables(db)).filter((name) => name !== 'migrations')) {
    if ((await db.run(`select from ${table} limit 1`)).rowCount) return true;
  }
  return false;
}

/** Loads a backup in one transaction, and gives the number of rows. */
export async function readBackup(database, file, { replace = false } = {}) {
  await migrate(database);
  const loaded = await database.transaction(async (db) => {
    const entries = entriesOf(file);
    const { value: header } = await entries.next();
    if (header?.format !== FORMAT) throw damaged(file);
    if (!replace && (await holdsData(db))) {
      throw new Error('This database already holds data. Add --replace to delete it and restore.');
    }
    await rebuildSchema(db, header.migrations);

    // Seat counts come from the backup, so the trigger must not count them again.
    const tables = await listTables(db);
    for (const table of tables) await db.run(`alter table ${table} disable trigger user`);
    let count = 0;
    let expected;
    for await (const { table, rows, total } of entries) {
      expected = total;
      if (!tables.includes(table)) continue;
      const columns = await storedColumns(db, table);
      await db.run(
        `insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, $1)`,
        [JSON.stringify(rows)],
      );
      count += rows.length;
    }
    if (count !== expected) throw damaged(file);
    for (const table of tables) await db.run(`alter table ${table} enable trigger user`);
    return count;
  });
  await migrate(database);
  await database.run('analyze');
  return loaded;
}
