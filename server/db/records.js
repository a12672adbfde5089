// The statements that every table of a company shares. Tables and columns are named by our own
// code and by validated schemas, never by a request.
import snakeCase from 'lodash/snakeCase.js';
import { found } from '#server/http/refusals.js';

function columnsOf(record) {
  const entries = Object.entries(record).filter(([, value]) => value !== undefined);
  return {
    names: entries.map(([name]) => snakeCase(name)),
    values: entries.map(([, value]) => value),
  };
}

// These vary with the fields given, and each variant would stay prepared for good.
const ONCE = { prepare: false };

export function insertRecord({ db, company }, table, record) {
  const { names, values } = columnsOf({ ...record, companyId: company.id });
  const places = values.map((_, index) => `$${index + 1}`);
  return db.row(`insert into ${table} (${names}) values (${places}) returning *`, values, ONCE);
}

export const findRecord = ({ db, company }, table, id) =>
  db.row(`select * from ${table} where company_id = $1 and id = $2`, [company.id, id]);

export const getRecord = async (ctx, table, id) => found(await findRecord(ctx, table, id));

export async function updateRecord(ctx, table, id, changes) {
  const { names, values } = columnsOf(changes);
  if (names.length === 0) return getRecord(ctx, table, id);
  const settings = names.map((name, index) => `${name} = $${index + 3}`);
  const text = `update ${table} set ${settings} where company_id = $1 and id = $2 returning *`;
  return found(await ctx.db.row(text, [ctx.company.id, id, ...values], ONCE));
}

export async function deleteRecord({ db, company }, table, id) {
  const text = `delete from ${table} where company_id = $1 and id = $2 returning *`;
  return found(await db.row(text, [company.id, id]));
}

/** Refuses unless every id is one of the company's own. */
export async function getRecords({ db, company }, table, ids) {
  const text = `select * from ${table} where company_id = $1 and id = any($2)`;
  const records = await db.rows(text, [company.id, ids]);
  return found(records.length === new Set(ids).size && records);
}
