// Logging and correcting the legs of a sailing.
import { randomUUID } from 'node:crypto';
import map from 'lodash/map.js';
import { closeBefore, closeUncounted, takeBack } from '#domain/boarding/head-counts.js';
import { unplannedSailing } from '#domain/boarding/problems.js';
import { boatOn } from '#domain/bookings/seats.js';
import { findRecord, getRecord, insertRecord } from '#server/db/records.js';
import { found } from '#server/http/refusals.js';
import { notifyOwners } from '#server/messages/notices/queries.js';
import { raiseFlag } from '../flags/queries.js';
import { getManifest } from '../manifests/queries.js';
import { changeLog, loggedAt } from '../writing.js';
import { listOvertaken, listTripsClosedBy, markCounts } from './queries.js';

async function changeTripLog(ctx, id, write) {
  const [manifest] = await changeLog(ctx, [id], ([before]) => write(found(before)));
  ctx.announce('departure', { id });
  return manifest;
}

/** Whichever of two cast-offs reaches the server first, the later one closes the earlier. */
async function changeCounts(ctx, { departureId, boatId }, write) {
  const manifest = await changeTripLog(ctx, departureId, write);
  for (const overtaken of await listOvertaken(ctx, boatId)) {
    await changeTripLog(ctx, overtaken.departureId, (log) =>
      markCounts(ctx, closeBefore(log, overtaken.next)),
    );
  }
  return manifest;
}

async function tellIfUnplanned(ctx, manifest, sailing) {
  const flag = unplannedSailing(sailing, manifest, ctx.company);
  if (!flag) return;
  const { departureId, boatId, boatName } = sailing;
  await raiseFlag(ctx, departureId, boatId, flag);
  await notifyOwners(ctx, {
    title: `${boatName} has sailed`,
    body: `${flag.detail}.`,
    departureId,
  });
}

export async function logCount(ctx, { id = randomUUID(), countedAt, ...count }) {
  const earlier = await findRecord(ctx, 'head_counts', id);
  if (earlier) {
    ctx.status = 200;
    return earlier;
  }
  const manifest = await changeCounts(ctx, count, ({ departure }) =>
    insertRecord(ctx, 'head_counts', {
      ...count,
      id,
      countedAt: loggedAt(countedAt),
      checkedIn: boatOn(departure, count.boatId)?.guestsAboard,
      memberId: ctx.member.id,
    }),
  );
  const begun = manifest.sailings.find((sailing) => sailing.id === id && sailing.out);
  if (begun) await tellIfUnplanned(ctx, manifest, begun);
  return getRecord(ctx, 'head_counts', id);
}

async function allCountIds(ctx, { id, departureId }) {
  const { sailings } = await getManifest(ctx, departureId);
  return sailings.map(({ counts }) => map(counts, 'id')).find((ids) => ids.includes(id)) ?? [];
}

export async function takeBackLeg(ctx, sailingId, { leg, countIds, takenBackAt }) {
  const first = await getRecord(ctx, 'head_counts', sailingId);
  const mark = {
    leg,
    countIds: countIds ?? (await allCountIds(ctx, first)),
    takenBackAt: loggedAt(takenBackAt),
    takenBackBy: ctx.member.name,
    // As the device gave it, since a closing that it has queued behind this quotes it.
    reopenedAt: takenBackAt,
  };
  const write = (log) => markCounts(ctx, takeBack(log, mark));
  for (const { departureId } of await listTripsClosedBy(ctx, first.boatId, mark.countIds))
    await changeTripLog(ctx, departureId, write);
  await changeCounts(ctx, first, write);
}

export async function closeSailing(ctx, sailingId, { closedAt, reopenedAt }) {
  const closure = {
    sailingId,
    reopenedAt,
    closedAt: loggedAt(closedAt),
    closedBy: ctx.member.name,
  };
  await changeCounts(ctx, await getRecord(ctx, 'head_counts', sailingId), (log) =>
    markCounts(ctx, closeUncounted(log, closure)),
  );
}
