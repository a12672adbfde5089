import max from 'lodash/max.js';
import { countProblem, latestCount } from '#domain/boarding/aboard.js';
import { newHeadCount } from '#domain/boarding/schemas.js';
import { boatOn } from '#domain/bookings/seats.js';
import { addDays, noLaterThan, startOfDay } from '#domain/time.js';
import { getRecord, insertRecord, updateRecord } from '#server/db/records.js';
import { getDeparture } from '#server/departures/view.js';
import { raiseFlag } from '../flags/queries.js';
import { listHeadCounts } from './queries.js';

/** Worked out afresh each time, so that casting off again takes back a return logged by mistake. */
function closingTime(departure, headCounts, timeZone) {
  const dayEnd = startOfDay(addDays(departure.endDate, 1), timeZone);
  const sailed = departure.boats.filter(
    (boat) => boat.lastLeg || (boat.active && !boat.outOfService),
  );
  const allBack = sailed.length > 0 && sailed.every((boat) => boat.lastLeg === 'back');
  return allBack ? noLaterThan(dayEnd, max(headCounts.map(({ countedAt }) => countedAt))) : dayEnd;
}

export const routes = [
  {
    call: 'POST /departures/:id/boats/:boatId/head-counts',
    summary: 'Log a cast-off (out) or a return (back). The last boat back completes the departure',
    access: 'member',
    body: newHeadCount,
    status: 201,
    async handle(ctx) {
      const { id, boatId } = ctx.params;
      const headCount = await insertRecord(ctx, 'head_counts', {
        ...ctx.body,
        departureId: id,
        boatId,
        countedAt: noLaterThan(ctx.now, ctx.body.countedAt),
        memberId: ctx.member.id,
      });
      const departure = await getDeparture(ctx, id);
      const counts = await listHeadCounts(ctx, [id]);
      const boat = boatOn(departure, boatId) ?? (await getRecord(ctx, 'boats', boatId));

      // Either count may reach the server first.
      const [out, back] = ['out', 'back'].map((leg) => latestCount(counts, boatId, leg));
      for (const each of [headCount.leg === 'out' && out, back].filter(Boolean)) {
        const problem = countProblem(each, boat, out);
        if (problem) await raiseFlag(ctx, id, boatId, problem);
      }
      await updateRecord(ctx, 'departures', id, {
        closesAt: closingTime(departure, counts, ctx.company.timeZone),
      });
      ctx.announce('departure', { id });
      return headCount;
    },
  },
];
