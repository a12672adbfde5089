// Loads what each step of an import's plan needs, and runs them in turn.
import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { FREE_PLAN } from '#domain/accounts/plan.js';
import { keysOf, matchEntries, referenceKey } from '#domain/bookings/imports/matching.js';
import { planEntries } from '#domain/bookings/imports/plan.js';
import { locateEntries, missingTrips, newTripKey } from '#domain/bookings/imports/trips.js';
import { wallClock } from '#domain/time.js';
import { subscribed, usage } from '#server/accounts/plan/allowance.js';
import { checkNewDepartures, lockDepartures } from '#server/departures/scheduling.js';
import { getDepartures } from '#server/departures/view.js';
import { areUnchanged, countImportedRows, listCandidates, loadCatalogue } from './queries.js';

const isOpen = (entry) => !entry.outcome;
const needsTrip = (entry) => isOpen(entry) && (!entry.known || entry.changes.slot);

function completed(entry, { source }, { timeZone }) {
  if (!isOpen(entry)) return entry;
  return {
    ...entry,
    ...(entry.instant && wallClock(entry.instant, timeZone)),
    party: source && !entry.party.source ? { ...entry.party, source } : entry.party,
  };
}

async function withBookings(ctx, entries) {
  const open = entries.filter(isOpen);
  const bookings = await listCandidates(ctx, {
    keys: open.flatMap(keysOf),
    references: open.flatMap(({ party }) => (party.reference ? referenceKey(party.reference) : [])),
    departureIds: uniq(open.flatMap((entry) => entry.tripIds ?? [])),
  });
  return matchEntries(entries, bookings);
}

/** The trips that are missing, each with the `problem` that keeps it from being added, or null. */
async function checkMissingTrips(ctx, entries, catalogue) {
  const trips = missingTrips(
    entries.filter((entry) => needsTrip(entry) && entry.newTrip),
    catalogue,
  );
  const withBoats = trips.filter(({ boatIds }) => boatIds.length > 0);
  const refusals = withBoats.length > 0 ? await checkNewDepartures(ctx, withBoats) : [];
  const problems = new Map(
    withBoats.map((trip, index) => [trip, refusals[index]?.message ?? null]),
  );
  return trips.map((trip) => ({
    ...trip,
    problem: problems.has(trip)
      ? problems.get(trip)
      : `Give ${trip.activityName} its default boats first.`,
  }));
}

/** Until it is added, a missing trip is an empty departure that has its key for an id. */
const asDeparture = (boats) => (trip) => ({
  ...trip,
  id: trip.key,
  status: 'scheduled',
  boats: trip.boatIds.map((boatId) => ({ ...boats[boatId], boatId, seatsBooked: 0 })),
});

const ontoMissingTrip = (trips) => (entry) => {
  const trip = entry.newTrip && trips[newTripKey(entry)];
  if (!trip) return entry;
  return trip.problem
    ? { ...entry, noTrip: `${entry.noTrip} It cannot be added: ${trip.problem}` }
    : { ...entry, tripIds: [trip.key] };
};

/**
 * Gives the settled `entries`, the `activities` that the file names, and its `missing` trips.
 * With `lock`, its trips take no other booking until the transaction ends.
 */
export async function planImport(ctx, file, options, { lock } = {}) {
  const { company } = ctx;
  const importedBefore = await countImportedRows(ctx);
  const read = file.entries.map((entry) => completed(entry, options, company));
  const catalogue = await loadCatalogue(ctx, uniq(read.flatMap(({ date }) => date ?? [])));
  const located = locateEntries(read, { ...catalogue, company, chosen: file.choices.activities });
  const matched = await withBookings(ctx, located.entries);
  await letOthersRun();

  const missing = await checkMissingTrips(ctx, matched, catalogue);
  const tripIds = matched
    .filter(isOpen)
    .flatMap(({ tripIds = [], known }) => [
      ...tripIds,
      ...(known?.parts ?? []).map((part) => part.departureId),
    ]);
  const departures = await (lock ? lockDepartures : getDepartures)(ctx, uniq(tripIds));
  const toAdd = options.createTrips ? missing : [];
  const entries = planEntries(matched.map(ontoMissingTrip(keyBy(toAdd, 'key'))), {
    departures: [...departures, ...toAdd.map(asDeparture(keyBy(catalogue.boats, 'id')))],
    allowance: subscribed(ctx)
      ? Infinity
      : Math.max(0, FREE_PLAN.bookings - (await usage(ctx)).bookings),
    company,
    newId: randomUUID,
  });
  return { entries, missing, activities: located.activities, importedBefore };
}

/** For a plan made with no lock. Whether its seats are still free is left to the database. */
export async function stillHolds(ctx, { entries, importedBefore }) {
  const edited = entries.flatMap(({ edits, known }) => (edits ? known.parts : []));
  return (await countImportedRows(ctx)) === importedBefore && areUnchanged(ctx, edited);
}
