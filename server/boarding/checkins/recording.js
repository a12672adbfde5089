import { randomUUID } from 'node:crypto';
import { typedTicketCode } from '#domain/bookings/search.js';
import { noLaterThan } from '#domain/time.js';
import { judgeScan } from '#domain/boarding/verdict.js';
import { findBooking, findByTicket } from '#server/bookings/view.js';
import { findRecord, insertRecord } from '#server/db/records.js';
import { getDeparture } from '#server/departures/view.js';
import { raiseFlag } from '../flags/queries.js';
import { invalid } from '#server/http/refusals.js';
import { undoCheckin } from './queries.js';

const REPEATS = ['already_aboard', 'partly_aboard'];

const DISAGREEMENTS = {
  unknown: 'boarded on a booking that was not saved',
  booking_cancelled: 'boarded on a cancelled ticket',
  departure_cancelled: 'boarded a cancelled trip',
  other_date: 'boarded on a ticket for another date',
  other_departure: 'boarded, but is booked on another trip',
  other_boat: 'boarded, but is booked on another boat',
  already_aboard: 'was admitted twice on one ticket',
  partly_aboard: 'was admitted twice on one ticket',
  trip_over: 'was checked in after the trip came back',
};

/** How many of the party this scan puts aboard; none if it changes nothing. */
function guestsToRecord(scan, booking, verdict, at) {
  if (scan.admitted) return scan.guests ?? booking?.partySize;
  if (verdict.result !== 'green' && !REPEATS.includes(verdict.reason)) return 0;
  if (scan.guests > booking.partySize)
    throw invalid({ guests: `The party has only ${booking.partySize}` });
  if (verdict.result === 'green') return scan.guests ?? booking.partySize;
  if (scan.guests > booking.guestsAboard) return scan.guests;
  return at < booking.checkedInAt ? booking.guestsAboard : 0;
}

/** Judges a scan as of its time, and logs it if it boards anyone. */
export async function recordScan(ctx, scan) {
  const { id = randomUUID() } = scan;
  const answer = async ({ result, reason }, bookingId) => ({
    result,
    reason,
    booking: (await findBooking(ctx, bookingId)) ?? null,
  });

  const earlier = await findRecord(ctx, 'checkins', id);
  if (earlier) return { id, ...(await answer(earlier, earlier.bookingId)) };

  if (scan.replaces && scan.admitted) await undoCheckin(ctx, scan.replaces);
  const booking = await (scan.bookingId
    ? findBooking(ctx, scan.bookingId)
    : findByTicket(ctx, typedTicketCode(scan.code)));
  const departure = booking && (await getDeparture(ctx, booking.departureId));
  const at = noLaterThan(ctx.now, scan.checkedInAt);
  const verdict = judgeScan({
    booking,
    departure,
    at,
    timeZone: ctx.company.timeZone,
    target: scan,
  });

  // The boat that the party really boarded outranks the booking, which may have moved since.
  const party = {
    bookingId: booking?.id ?? scan.bookingId,
    departureId: scan.departureId ?? booking?.departureId,
    boatId: scan.boatId ?? booking?.boatId,
    guestName: booking?.guestName ?? scan.guestName,
    guests: guestsToRecord(scan, booking, verdict, at),
  };
  if (!Object.values(party).every(Boolean))
    return { id: null, ...verdict, booking: booking ?? null };

  await insertRecord(ctx, 'checkins', {
    id,
    ...party,
    ...verdict,
    checkedInAt: at,
    memberId: ctx.member.id,
  });
  const foreseen = (scan.topUp || scan.replaces) && REPEATS.includes(verdict.reason);
  if (scan.admitted && verdict.result !== 'green' && !foreseen) {
    const detail = `${party.guestName} ${DISAGREEMENTS[verdict.reason]}`;
    await raiseFlag(ctx, party.departureId, party.bookingId, { kind: verdict.reason, detail });
  }
  ctx.announce('booking', { id: party.bookingId, departureId: party.departureId });
  return { id, ...(await answer(verdict, party.bookingId)) };
}
