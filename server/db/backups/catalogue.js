export const FORMAT = 'boat-tours backup 1';

/** Every table, each after those that its foreign keys point at. */
export async function listTables(db) {
  const tables = await db.rows(`
    with recursive depths as (
      select oid, 0 as depth from pg_class
      where relkind = 'r' and relnamespace = current_schema()::regnamespace
      union
      select conrelid, depth + 1 from pg_constraint join depths on confrelid = depths.oid
    )
    select oid::regclass::text as name from depths group by oid order by max(depth), name`);
  return tables.map(({ name }) => name);
}

/** A table's columns, less those that the database works out itself. */
export async function storedColumns(db, table) {
  const columns = await db.rows(
    `select quote_ident(attname) as name from pg_attribute
     where attrelid = $1::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
    [table],
  );
  return columns.map(({ name }) => name);
}
