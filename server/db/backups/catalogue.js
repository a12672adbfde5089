export const FORMAT = 'boat-tours backup 1';

export async function listTables(db) {
  const tables = await db.rows(`
    select oid::regclass::text as name from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace order by name`);
  return tables.map(({ name }) => name);
}

/** A table's columns, less those that the database works out itself. Some have a `sequence`. */
export const storedColumns = (db, table) =>
  db.rows(
    `select quote_ident(attname) as name, pg_get_serial_sequence($1, attname) as sequence
     from pg_attribute
     where attrelid = $1::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
    [table],
  );

export const listForeignKeys = (db) =>
  db.rows(`
    select conrelid::regclass::text as table, quote_ident(conname) as name,
      pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`);

/** The functions that migrations have made, as opposed to those of extensions. */
export async function listFunctions(db) {
  const functions = await db.rows(`
    select oid::regprocedure::text as name from pg_proc p
    where pronamespace = current_schema()::regnamespace and pg_has_role(proowner, 'usage')
      and not exists (select from pg_depend where objid = p.oid and deptype = 'e')`);
  return functions.map(({ name }) => name);
}
