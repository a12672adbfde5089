import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { edited } from '#domain/bookings/booking.js';
import { tripName } from '#domain/words.js';
import { stepPartiesAshore } from '#server/boarding/guards.js';
import { getRecords } from '#server/db/records.js';
import { found } from '#server/http/refusals.js';
import { divideMessages } from '#server/messages/queries.js';
import { mailBookings } from '#server/messages/telling.js';
import { EDITABLE, insertHistory, updateBookings } from './queries.js';
import { getBookings } from './view.js';

/** History keeps the names that a boat and a trip had at the time. */
async function recordHistory(ctx, edits) {
  async function namesFrom(table, field, nameOf) {
    const ids = edits
      .filter(({ changes }) => field in changes)
      .flatMap(({ booking, changed }) => [booking[field], changed[field]]);
    const records = ids.length ? await getRecords(ctx, table, [...new Set(ids)]) : [];
    return mapValues(keyBy(records, 'id'), nameOf);
  }
  const names = {
    boatId: await namesFrom('boats', 'boatId', (boat) => boat.name),
    departureId: await namesFrom('departures', 'departureId', (trip) =>
      tripName(trip, ctx.company),
    ),
  };
  const shown = (field, value) => names[field]?.[value] ?? value;
  const entries = edits.map(({ booking, changes }) => ({
    id: booking.id,
    changes: mapValues(omit(changes, 'partyId'), (to, field) => ({
      from: shown(field, booking[field]),
      to: shown(field, to),
    })),
  }));
  await insertHistory(
    ctx,
    entries.filter(({ changes }) => Object.keys(changes).length),
  );
}

const partsLeavingTrips = (edits) =>
  edits
    .filter(({ booking, changes }) => booking.partyId && changes.departureId)
    .map(({ booking }) => pick(booking, 'id', 'partyId', 'departureId'));

function mailFor({ changes, changed }) {
  if (changed.status === 'cancelled') return changes.status ? 'cancel' : null;
  return changes.departureId || changes.status || changes.guestEmail ? 'ticket' : null;
}

/**
 * Edits, moves, cancels or restores any number of bookings, each given as its `id` and the fields
 * to change. Seats are judged once all have changed, so parties can swap boats. `ashore` says that
 * guests who lose their seats by it have stepped off, and `logged` that the caller has logged who did.
 */
export async function changeBookings(ctx, wanted, options = {}) {
  const { mail = true, announce = true, logged = false } = options;
  const bookings = keyBy(await getBookings(ctx, map(wanted, 'id')), 'id');
  const edits = wanted
    .map((fields) => {
      const booking = found(bookings[fields.id]);
      const changes = pickBy(
        pick(fields, EDITABLE),
        (value, field) => value !== undefined && !isEqual(value, booking[field]),
      );
      return { booking, changes, changed: edited(booking, changes) };
    })
    .filter(({ changes }) => Object.keys(changes).length);
  if (edits.length === 0) return;

  if (!logged) await stepPartiesAshore(ctx, edits, options);
  await updateBookings(ctx, map(edits, 'changed'));
  await recordHistory(ctx, edits);

  const leavers = partsLeavingTrips(edits);
  if (leavers.length > 0) await divideMessages(ctx, leavers);
  const mailed = mail ? groupBy(edits.filter(mailFor), mailFor) : {};
  for (const [kind, ofKind] of Object.entries(mailed))
    await mailBookings(ctx, map(ofKind, 'booking.id'), kind);
  for (const { booking, changed } of announce ? edits : []) {
    for (const departureId of new Set([booking.departureId, changed.departureId]))
      ctx.announce('booking', { id: booking.id, departureId });
  }
}
