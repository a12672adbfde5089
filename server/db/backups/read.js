import fs from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { MIGRATIONS } from '../migrate.js';
import { FORMAT, listForeignKeys, listFunctions, listTables, storedColumns } from './catalogue.js';

const damaged = (file) =>
  new Error(`${file} is not a whole boat-tours backup. Nothing was changed.`);

const knownMigrations = () =>
  fs
    .readdirSync(MIGRATIONS)
    .map((name) => path.parse(name).name)
    .sort();

async function* entriesOf(file) {
  const input = pipeline(fs.createReadStream(file), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch (error) {
    throw error.syscall ? error : damaged(file);
  }
}

/** Refuses unless the file is a whole backup that this release can load. Gives what `loadBackup` takes. */
export async function checkBackup(file) {
  if (!fs.existsSync(file)) throw new Error(`There is no file ${file}. Nothing was changed.`);
  let header, closing;
  let rows = 0;
  for await (const entry of entriesOf(file)) {
    header ??= entry;
    closing = entry;
    rows += entry?.rows?.length ?? 0;
  }
  if (header?.format !== FORMAT || closing.total !== rows) throw damaged(file);
  if (!header.migrations.every((name) => knownMigrations().includes(name))) {
    throw new Error('This backup is from a later release. Upgrade boat-tours first.');
  }
  return { file, migrations: header.migrations, rows };
}

const dataTables = async (db) => (await listTables(db)).filter((name) => name !== 'migrations');

async function dropSchema(db) {
  await db.run(`drop table ${await dataTables(db)} cascade`);
  await db.run(`drop routine ${await listFunctions(db)} cascade`);
}

async function runMigrations(db, names) {
  for (const name of names)
    await db.run(fs.readFileSync(path.join(MIGRATIONS, `${name}.sql`), 'utf8'));
}

/** Foreign keys are checked at the end, so tables and rows may come in any order. */
async function insertRows(db, file) {
  const keys = await listForeignKeys(db);
  for (const { table, name } of keys) await db.run(`alter table ${table} drop constraint ${name}`);
  const columnsOf = new Map();
  for (const table of await dataTables(db)) {
    columnsOf.set(table, await storedColumns(db, table));
    // Seat counts come from the backup, so the triggers must not count them again.
    await db.run(`alter table ${table} disable trigger user`);
  }

  for await (const { table, rows } of entriesOf(file)) {
    const names = columnsOf.get(table)?.map(({ name }) => name);
    if (!names) continue;
    await db.run(
      `insert into ${table} (${names}) overriding system value
       select ${names} from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }

  for (const [table, columns] of columnsOf) {
    await db.run(`alter table ${table} enable trigger user`);
    for (const { name, sequence } of columns.filter((column) => column.sequence))
      await db.run(`select setval($1, max(${name})) from ${table}`, [sequence]);
  }
  for (const { table, name, definition } of keys)
    await db.run(`alter table ${table} add constraint ${name} ${definition}`);
}

/**
 * Replaces all that a migrated database holds, within the caller's transaction. The tables are made
 * as they stood when the backup was written, so that later migrations still convert its rows.
 */
export async function loadBackup(db, { file, migrations }) {
  await dropSchema(db);
  await runMigrations(db, migrations);
  await insertRows(db, file);
  await db.run(`analyze ${await dataTables(db)}`);
  await runMigrations(
    db,
    knownMigrations().filter((name) => !migrations.includes(name)),
  );
}
