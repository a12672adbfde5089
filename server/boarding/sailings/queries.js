import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import { manifestFrom } from '#domain/boarding/manifest.js';
import { atSeaOn, listedAtSea, OVERDUE_MINUTES, sailingsFrom } from '#domain/boarding/sailings.js';
import { getDepartures } from '#server/departures/view.js';
import { getLogs } from '../log.js';

const logsOfTrips = async (ctx, ids) =>
  ids.length ? getLogs(ctx, await getDepartures(ctx, ids)) : [];

const tripIdsOf = (sailings) => uniq(sailings.map(({ departureId }) => departureId));

/** Those of the given trips, or by default of the whole company. */
export const listOpenSailings = ({ db, company }, departureIds = null) =>
  db.rows(
    `select s.id, s.departure_id, s.boat_id, b.name as boat_name, s.cast_off_at, s.due_at
     from sailings s join boats b on b.id = s.boat_id
     where s.company_id = $1 and s.back_at is null and ($2::uuid[] is null or s.departure_id = any($2))
     order by s.cast_off_at`,
    [company.id, departureIds],
  );

export async function listAtSea(ctx) {
  const logs = await logsOfTrips(ctx, tripIdsOf(await listOpenSailings(ctx)));
  const rows = logs.flatMap((log) => atSeaOn({ ...log, sailings: sailingsFrom(log) }));
  return listedAtSea(rows, ctx.now);
}

/** One boat's `headCounts` and `sailings` on those trips. Each sailing names its trip. */
export async function listLogbook(ctx, boatId, departureIds) {
  const logs = await logsOfTrips(ctx, departureIds);
  const own = (entries) => entries.filter((entry) => entry.boatId === boatId);
  return {
    headCounts: own(logs.flatMap(({ headCounts }) => headCounts)),
    sailings: logs.flatMap((log) =>
      own(manifestFrom({ ...log, bookings: [] }).sailings).map((sailing) => ({
        ...sailing,
        ...pick(log.departure, 'activityName', 'date', 'time'),
      })),
    ),
  };
}

/** A boat's open sailings after which it has cast off again, each with that `next` cast-off. */
export const listOvertaken = ({ db, company }, boatId) =>
  db.rows(
    `select s.departure_id, json_build_object('id', next.id, 'boatId', s.boat_id,
       'countedAt', iso(next.cast_off_at)) as next
     from sailings s cross join lateral (
       select id, cast_off_at from sailings where boat_id = s.boat_id and cast_off_at > s.cast_off_at
       order by cast_off_at limit 1
     ) next
     where s.company_id = $1 and s.back_at is null and s.boat_id = $2`,
    [company.id, boatId],
  );

/** The trips on which one of a boat's cast-offs closed a sailing. */
export const listTripsClosedBy = ({ db }, boatId, countIds) =>
  db.rows(
    'select distinct departure_id from head_counts where boat_id = $1 and next_cast_off_id = any($2)',
    [boatId, countIds],
  );

/** Saves what was taken back or closed. A count's figures never change. */
export const markCounts = ({ db, company }, headCounts) =>
  db.rows(
    `update head_counts h set taken_back_at = t."takenBackAt", taken_back_by = t."takenBackBy",
       closed_at = t."closedAt", closed_by = t."closedBy", next_cast_off_id = t."nextCastOffId",
       reopened_at = t."reopenedAt"
     from json_to_recordset($2) as t(id uuid, "takenBackAt" timestamptz, "takenBackBy" text,
       "closedAt" timestamptz, "closedBy" text, "nextCastOffId" uuid, "reopenedAt" timestamptz)
     where h.company_id = $1 and h.id = t.id`,
    [company.id, JSON.stringify(headCounts)],
  );

/** Gives every company's overdue sailings whose Owners have not been told, and marks them as told. */
export const claimOverdue = (db) =>
  db.rows(
    `update sailings s set overdue_told = true from companies c, boats b
     where (s.id, s.company_id) in (
         select id, company_id from sailings
         where back_at is null and not overdue_told and due_at <= now() - make_interval(mins => $1)
         for update skip locked)
       and c.id = s.company_id and b.id = s.boat_id
     returning s.departure_id, s.due_at, b.name as boat_name,
       json_build_object('id', c.id, 'timeZone', c.time_zone, 'clockHours', c.clock_hours) as company`,
    [OVERDUE_MINUTES],
  );
