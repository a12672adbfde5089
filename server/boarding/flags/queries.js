import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';

/** The subject is a booking or a boat. `booking` keeps what was typed for one that was not saved. */
export async function raiseFlag(ctx, departureId, subjectId, { kind, detail, booking }) {
  await ctx.db.rows(
    `insert into flags (company_id, departure_id, subject_id, kind, detail, booking)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (company_id, departure_id, subject_id, kind)
     do update set detail = excluded.detail, booking = excluded.booking`,
    [ctx.company.id, departureId, subjectId, kind, detail, booking && JSON.stringify(booking)],
  );
  ctx.announce('flag');
}

async function dropFlag(ctx, departureId, subjectId, kind) {
  await ctx.db.rows(
    'delete from flags where (company_id, departure_id, subject_id, kind) = ($1, $2, $3, $4)',
    [ctx.company.id, departureId, subjectId, kind],
  );
  ctx.announce('flag');
}

async function markCorrected(ctx, departureId, subjectId, { kind, detail }) {
  await ctx.db.rows(
    `update flags set detail = $5
     where (company_id, departure_id, subject_id, kind) = ($1, $2, $3, $4)`,
    [ctx.company.id, departureId, subjectId, kind, `${detail} (since corrected)`],
  );
  ctx.announce('flag');
}

// A boat has one flag of a kind on a trip, even if it sailed twice.
const byFlag = (problems) =>
  mapValues(
    groupBy(problems, ({ boatId, kind }) => boatId + kind),
    (same) => ({ ...same[0], detail: same.map(({ detail }) => detail).join('. ') }),
  );

/**
 * Makes a trip's flags follow its boats' problems. Only a new or changed one is raised, so a flag
 * that the Owner has cleared stays so. A red one stays after its correction, or a recount could hide it.
 */
export async function reviseFlags(ctx, departureId, problemsBefore, problemsAfter) {
  const [before, after] = [byFlag(problemsBefore), byFlag(problemsAfter)];
  for (const [key, problem] of Object.entries({ ...before, ...after })) {
    const { boatId, kind, tone } = problem;
    if (before[key]?.detail === after[key]?.detail) continue;
    if (after[key]) await raiseFlag(ctx, departureId, boatId, problem);
    else if (tone === 'red') await markCorrected(ctx, departureId, boatId, problem);
    else await dropFlag(ctx, departureId, boatId, kind);
  }
}

export const listFlags = ({ db, company }) =>
  db.rows(
    `select f.*, d.activity_name, d.date, d.time
     from flags f join departures d on d.id = f.departure_id
     where f.company_id = $1 order by f.created_at desc`,
    [company.id],
  );
