import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { searchText } from '#domain/bookings/search.js';
import { boatOn, freeSeats, suggestBoat } from '#domain/bookings/seats.js';
import { tripName } from '#domain/words.js';
import { undoCheckinsOf } from '#server/boarding/checkins/queries.js';
import { getRecord, insertRecord, updateRecord } from '#server/db/records.js';
import { getDeparture } from '#server/departures/view.js';
import { mailBookings } from '#server/messages/queries.js';

// History keeps the names that a boat and a trip had at the time.
async function describe(ctx, booking, changes) {
  const described = mapValues(changes, (to, field) => ({ from: booking[field], to }));
  const names = {
    boatId: async (id) => (await getRecord(ctx, 'boats', id)).name,
    departureId: async (id) => tripName(await getRecord(ctx, 'departures', id)),
  };
  for (const [field, nameOf] of Object.entries(names)) {
    if (changes[field])
      described[field] = { from: await nameOf(booking[field]), to: await nameOf(changes[field]) };
  }
  return described;
}

function mailFor(changes, changed) {
  if (changed.status === 'cancelled') return changes.status ? 'cancel' : null;
  return changes.departureId || changes.status || changes.guestEmail ? 'ticket' : null;
}

/** A party that moves with no boat named keeps its own if it can, or gets the suggested one. */
async function boatAfterMove(ctx, { departureId, boatId, partySize }) {
  const departure = await getDeparture(ctx, departureId);
  const own = boatOn(departure, boatId);
  if (own && freeSeats(own) >= partySize) return boatId;
  return (suggestBoat(departure.boats, partySize) ?? departure.boats[0]).boatId;
}

/** Edits, moves, cancels or restores a booking. Fields that would not change are ignored. */
export async function changeBooking(ctx, booking, wanted, { silent = false } = {}) {
  const { id } = booking;
  const changed = { ...booking, ...wanted };
  const changesTrip = changed.departureId !== booking.departureId;
  if (changesTrip && !wanted.boatId) changed.boatId = await boatAfterMove(ctx, changed);

  const changes = pickBy(changed, (value, field) => value !== booking[field]);
  if (Object.keys(changes).length === 0) return;

  await updateRecord(ctx, 'bookings', id, {
    ...changes,
    searchText: searchText(changed),
    ...(changesTrip && { lastReminderAt: null }),
    ...((changesTrip || changes.status === 'confirmed') && { noShow: false }),
  });
  await insertRecord(ctx, 'booking_changes', {
    bookingId: id,
    memberId: ctx.member.id,
    changes: await describe(ctx, booking, changes),
  });
  if (changesTrip) {
    await undoCheckinsOf(ctx, booking);
    ctx.announce('booking', { id, departureId: booking.departureId });
  }
  const kind = mailFor(changes, changed);
  if (kind && !silent) await mailBookings(ctx, [id], kind);
  ctx.announce('booking', { id, departureId: changed.departureId });
}
