// A backup is gzipped lines of JSON: a header, batches of rows, and a closing count.
import fs from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { FORMAT, listTables } from './catalogue.js';

const NOT_DATA = ['migrations', 'guesses', 'socket_io_attachments'];

// JSON leaves Unicode's own line breaks as they are, and readline would split at them.
const line = (entry) =>
  `${JSON.stringify(entry).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;

/** Writes one consistent moment of the database, and gives the number of rows. */
export async function writeBackup(database, file) {
  if (fs.existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  let total = 0;

  async function* lines(db, tables) {
    const migrations = await db.rows('select name from migrations order by id');
    yield line({ format: FORMAT, migrations: migrations.map(({ name }) => name) });
    for (const table of tables.filter((name) => !NOT_DATA.includes(name))) {
      await db.run(`declare backup cursor for select to_json(t) as row from ${table} t`);
      for (;;) {
        const { rows } = await db.run('fetch 1000 from backup');
        if (rows.length === 0) break;
        total += rows.length;
        yield line({ table, rows: rows.map(({ row }) => row) });
      }
      await db.run('close backup');
    }
    yield line({ total });
  }

  // Renamed when whole, so that a file of the final name is always a full backup.
  const draft = `${file}.partial`;
  await database.snapshot(async (db) => {
    const tables = await listTables(db);
    if (!tables.includes('companies'))
      throw new Error('There is nothing to back up here. Check DATA_DIR or DATABASE_URL.');
    await pipeline(
      lines(db, tables),
      createGzip(),
      fs.createWriteStream(draft, { mode: 0o600, flush: true }),
    );
  });
  fs.renameSync(draft, file);
  return total;
}
