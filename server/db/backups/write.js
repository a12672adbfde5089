// A backup is gzipped lines of JSON: a header, batches of rows, and a closing count.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { syncPath } from '../disk.js';
import { FORMAT, listTables } from './catalogue.js';

const NOT_DATA = ['migrations', 'guesses', 'socket_io_attachments'];

// JSON leaves Unicode's own line breaks as they are, and readline would split at them.
const line = (entry) =>
  `${JSON.stringify(entry).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;

// Backups hold guests' details, so only their owner may read them.
const FILE_OPTIONS = { mode: 0o600, flush: true };

/** Sends all that a transaction sees to the end of a pipeline, and gives the number of rows. */
async function pipeRows(db, destination) {
  const tables = await listTables(db);
  if (!tables.includes('companies'))
    throw new Error('There is nothing to back up here. Check DATA_DIR or DATABASE_URL.');
  let total = 0;

  async function* lines() {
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

  await pipeline(lines(), createGzip(), destination);
  return total;
}

export const writeRows = (db, file) =>
  pipeRows(db, (chunks) => fs.promises.writeFile(file, chunks, FILE_OPTIONS));

/** A backup in memory, as `{ rows, bytes }`, so that a slow disk does not hold the transaction open. */
export async function dumpRows(db) {
  let bytes;
  const rows = await pipeRows(db, async (chunks) => (bytes = await buffer(chunks)));
  return { rows, bytes };
}

export const writeDump = ({ rows, bytes }, file) =>
  fs.promises.writeFile(file, bytes, FILE_OPTIONS).then(() => rows);

/** Has `write` fill a draft, which takes the file's name only once it is whole and is otherwise removed. */
export async function saveWhole(file, write) {
  if (fs.existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    const result = await write(draft);
    fs.renameSync(draft, file);
    syncPath(path.dirname(file));
    return result;
  } finally {
    fs.rmSync(draft, { force: true });
  }
}
