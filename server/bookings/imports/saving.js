import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { keysOf, rowFields } from '#domain/bookings/imports/matching.js';
import { requirePlan } from '#server/accounts/plan/allowance.js';
import { createDepartures } from '#server/departures/scheduling.js';
import { announceDepartures } from '#server/departures/view.js';
import { changeBookings } from '../editing.js';
import { insertBookings } from '../saving.js';
import { rememberRows, saveFormat } from './queries.js';

const allOf = (entries, name) => entries.flatMap((entry) => entry[name] ?? []);

/** Adds the missing trips that got a party, and puts their ids where the plan has their keys. */
async function addTrips(ctx, { entries, missing }) {
  const placed = [...allOf(entries, 'bookings'), ...allOf(entries, 'edits')];
  const used = new Set(placed.map((booking) => booking.departureId));
  const wanted = missing.filter(({ key }) => used.has(key));
  if (wanted.length === 0) return 0;

  const created = await createDepartures(ctx, wanted);
  const byKey = new Map(wanted.map(({ key }, index) => [key, created[index]]));
  for (const booking of placed) {
    const trip = byKey.get(booking.departureId);
    if (trip) booking.departureId = trip.id;
    // A trip that is over takes only bookings that were made before it left.
    if (trip?.status === 'completed') booking.createdAt = trip.startAt;
  }
  return created.length;
}

function rowsToRemember(entries) {
  return entries.flatMap((entry) => {
    if (['problem', 'skipped'].includes(entry.outcome)) return [];
    const { id, imported } = entry.known ?? entry.bookings[0];
    const fields = { ...imported, ...rowFields(entry) };
    return isEqual(fields, imported) ? [] : [{ id, key: keysOf(entry)[0], fields }];
  });
}

/** Writes a plan, and gives how many trips that added. */
export async function saveImport(ctx, file, plan, { email = false }) {
  const { entries } = plan;
  const tripsAdded = await addTrips(ctx, plan);
  const [past, coming] = partition(allOf(entries, 'added'), 'createdAt');
  await changeBookings(ctx, allOf(entries, 'edits'), { mail: email, announce: false });
  await insertBookings(ctx, coming, { mail: email });
  await insertBookings(ctx, past, { mail: false });
  if (past.length + coming.length > 0) await requirePlan(ctx, 'bookings');
  await rememberRows(ctx, rowsToRemember(entries));
  if (file.headersDigest) await saveFormat(ctx, file);

  const touched = entries
    .filter((entry) => entry.added || entry.edits)
    .flatMap(({ bookings = [], known }) => [...bookings, ...(known?.parts ?? [])]);
  announceDepartures(ctx, uniq(touched.map((booking) => booking.departureId)));
  return tripsAdded;
}
