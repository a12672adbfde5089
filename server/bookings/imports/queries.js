import { BOOKING_COLUMNS } from '../view.js';

const MOST_FORMATS = 100;

// With lists of thousands, the best plan depends on their length.
const ONCE = { prepare: false };

export async function listFormats({ db, company }) {
  const formats = await db.rows(
    `select headers_digest, choices from import_formats where company_id = $1
     order by used_at desc limit ${MOST_FORMATS}`,
    [company.id],
  );
  return Object.fromEntries(formats.map((format) => [format.headersDigest, format.choices]));
}

export const saveFormat = ({ db, company }, { headersDigest, choices }) =>
  db.rows(
    `insert into import_formats (company_id, headers_digest, choices) values ($1, $2, $3)
     on conflict (company_id, headers_digest) do update set choices = $3, used_at = now()`,
    [company.id, headersDigest, JSON.stringify(choices)],
  );

/** What a file's names and dates are looked up in. */
export const loadCatalogue = async ({ db, company }, dates) => ({
  activities: await db.rows('select * from activities where company_id = $1 order by id', [
    company.id,
  ]),
  boats: await db.rows('select * from boats where company_id = $1 order by name, id', [company.id]),
  departures: await db.rows(
    `select id, activity_id, date, time, cancelled, postponed_from from departures
     where company_id = $1 and (date = any($2) or postponed_from is not null) order by private, id`,
    [company.id, dates],
    ONCE,
  ),
});

/**
 * Every booking that a file's rows could stand for, with its row as last `imported`. The statistics
 * know nothing yet of a company that has just imported, so with no `offset 0` the planner would
 * read all its rows once for each booking.
 */
export const listCandidates = ({ db, company }, { keys, references, departureIds }) =>
  db.rows(
    `select ${BOOKING_COLUMNS}, b.version,
       (select name from boats where id = b.boat_id) as boat_name,
       (select fields from (select * from imported_rows where booking_id = b.id offset 0) i
        where company_id = $1) as imported,
       (select true from parties_aboard
        where departure_id = b.departure_id and booking_id = b.id limit 1) as has_boarded
     from (
       select booking_id as id from imported_rows where key = any($2) and company_id = $1
       union select id from bookings
         where reference is not null and ltrim(upper(reference), '#0') = any($3) and company_id = $1
       union select id from bookings where departure_id = any($4)
     ) wanted
     cross join lateral (select *, xmin::text as version from bookings where id = wanted.id offset 0) b
     where b.company_id = $1
     order by b.created_at, b.id is distinct from b.party_id, b.id`,
    [company.id, keys, references, departureIds],
    ONCE,
  );

export const countImportedRows = async ({ db, company }) =>
  (await db.row('select count(*) from imported_rows where company_id = $1', [company.id])).count;

/** Whether none of these candidates has been written to since it was read. */
export async function areUnchanged({ db, company }, bookings) {
  const versions = new Map(bookings.map(({ id, version }) => [id, version]));
  const current = await db.rows(
    'select id, xmin::text as version from bookings where company_id = $1 and id = any($2)',
    [company.id, [...versions.keys()]],
    ONCE,
  );
  return current.every(({ id, version }) => versions.get(id) === version);
}

/** Each row is `{ id, key, fields }`, where `id` is its booking's. */
export const rememberRows = ({ db, company }, rows) =>
  db.rows(
    `insert into imported_rows (company_id, booking_id, key, fields)
     select $1, * from json_to_recordset($2) as imported(id uuid, key text, fields jsonb)
     on conflict (booking_id, company_id) do update set key = excluded.key, fields = excluded.fields`,
    [company.id, JSON.stringify(rows)],
  );
