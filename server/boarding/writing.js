// Every write to the log goes through here, so that its stored results and its flags follow.
import isEqual from 'lodash/isEqual.js';
import { withBoarding } from '#domain/boarding/manifest.js';
import { overload } from '#domain/boarding/problems.js';
import { hasLeft } from '#domain/boarding/sailings.js';
import { noLaterThan } from '#domain/time.js';
import { reviseFlags } from './flags/queries.js';
import { listLoggedTrips } from './log.js';
import { getManifests } from './manifests/queries.js';
import { storeManifests, storeParty } from './stored-results.js';

/**
 * When an entry happened: as its device says, but never in the future. Not from ctx.now, which is
 * read before the company's lock and so can be earlier than an entry that this one follows.
 */
export const loggedAt = (claimed) => noLaterThan(Date.now(), claimed);

const about = ({ boatId }, problems) => problems.map((problem) => ({ ...problem, boatId }));

// An Owner who closed a sailing uncounted needs no flag to say so.
const flagsOf = ({ back, problems }) =>
  problems.filter(({ kind }) => !(kind === 'return_not_counted' && back.closedBy));

const problemsOn = ({ departure, sailings }) => [
  ...sailings.flatMap((sailing) => about(sailing, flagsOf(sailing))),
  ...departure.boats
    .filter((boat) => !hasLeft(boat))
    .flatMap((boat) => about(boat, overload(boat.guestsAboard, boat))),
];

/** Calls `write` with the trips' manifests as they are, and gives them as it leaves them. */
export async function changeLog(ctx, departureIds, write) {
  const before = await getManifests(ctx, departureIds);
  await write(before);
  if (before.length === 0) return [];
  const after = await getManifests(ctx, departureIds);
  await storeManifests(ctx, after);
  for (const [place, manifest] of after.entries())
    await reviseFlags(ctx, manifest.departure.id, problemsOn(before[place]), problemsOn(manifest));
  const counts = (manifests) => manifests.map(({ headCounts }) => headCounts);
  if (!isEqual(counts(before), counts(after))) ctx.announce('sailing');
  return after;
}

/** For a write that can matter only to a trip on which something has already been logged. */
export const changeLoggedTrips = async (ctx, departureIds, write) =>
  changeLog(ctx, await listLoggedTrips(ctx, departureIds), write);

/**
 * For a write that adds or undoes one check-in. `log` is its party's, as the write leaves it.
 * Unless a sailing's list may change too, its cost does not grow with the manifest.
 */
export async function changeParty(ctx, checkin, log, write) {
  const { departureId, bookingId, boatId } = checkin;
  ctx.announce('booking', { id: bookingId, departureId });
  // Boarding one boat can also show that a party did step off another before that one sailed.
  const mayChangeSailing = log.headCounts.some(
    (count) => count.boatId === boatId || log.stepsAshore.length > 0,
  );
  if (mayChangeSailing) {
    await changeLog(ctx, [departureId], write);
    return;
  }
  await write();
  const boats = await storeParty(ctx, checkin, withBoarding({}, log).aboard);
  const overloads = (guestsOn) =>
    boats.flatMap((boat) => about(boat, overload(guestsOn(boat), boat)));
  await reviseFlags(
    ctx,
    departureId,
    overloads((boat) => boat.guestsAboard - boat.change),
    overloads((boat) => boat.guestsAboard),
  );
}
