import { randomUUID } from 'node:crypto';
import { boatIdOf } from '#domain/boarding/aboard.js';
import { withBoarding } from '#domain/boarding/manifest.js';
import { chooseTicket } from '#domain/boarding/tickets.js';
import { judgeScan } from '#domain/boarding/verdict.js';
import { wallClock } from '#domain/time.js';
import { findBooking } from '#server/bookings/view.js';
import { findRecord } from '#server/db/records.js';
import { invalid } from '#server/http/refusals.js';
import { getPartyLog } from '../log.js';
import { findTickets } from '../vouchers/queries.js';
import { changeParty, loggedAt } from '../writing.js';
import { flagDisagreement } from './disagreements.js';
import { insertCheckin, markUndone } from './queries.js';

const BOARDING_REASONS = ['valid', 'already_aboard', 'partly_aboard'];

/** How many of the party this scan puts aboard; none if it changes nothing. */
function guestsToRecord(scan, booking, verdict, at) {
  if (scan.admitted) return scan.guests ?? booking?.partySize;
  if (!BOARDING_REASONS.includes(verdict.reason)) return 0;
  if (scan.guests > booking.partySize)
    throw invalid({ guests: `The party has only ${booking.partySize}` });
  if (verdict.result === 'green') return scan.guests ?? booking.partySize;
  if (scan.guests > booking.guestsAboard) return scan.guests;
  // A repeat is logged only if it was made earlier, since the earliest gives checkedInAt.
  return at < booking.checkedInAt ? booking.guestsAboard : 0;
}

async function ticketOf(ctx, scan, at) {
  if (scan.bookingId) {
    const booking = await findBooking(ctx, scan.bookingId);
    const log = booking && (await getPartyLog(ctx, { ...booking, bookingId: booking.id }));
    return { booking, log, departure: log?.departure };
  }
  const today = wallClock(at, ctx.company.timeZone).date;
  return chooseTicket(await findTickets(ctx, scan.code), { text: scan.code, today, target: scan });
}

/** Gives the check-in, if there is one. */
export async function undoCheckin(ctx, id) {
  const checkin = await findRecord(ctx, 'checkins', id);
  if (!checkin || checkin.undone) return checkin;
  const log = await getPartyLog(ctx, checkin);
  const checkins = log.checkins.filter((other) => other.id !== id);
  await changeParty(ctx, checkin, { ...log, checkins }, () => markUndone(ctx, id));
  return checkin;
}

/** Judges a scan as of its time, and logs it if it boards anyone. */
export async function recordScan(ctx, scan) {
  const { id = randomUUID() } = scan;
  const earlier = scan.id && (await findRecord(ctx, 'checkins', id));
  if (earlier) {
    const { result, reason, bookingId } = earlier;
    return { id, result, reason, booking: (await findBooking(ctx, bookingId)) ?? null };
  }

  if (scan.replaces && scan.admitted) await undoCheckin(ctx, scan.replaces);
  const at = loggedAt(scan.checkedInAt);
  const ticket = await ticketOf(ctx, scan, at);
  const { booking = null } = ticket;
  const verdict = judgeScan({ ...ticket, at, timeZone: ctx.company.timeZone, target: scan });

  // The boat that the party really boarded outranks the booking, which may have moved since.
  const checkin = {
    id,
    bookingId: booking?.id ?? scan.bookingId,
    guestName: booking?.guestName ?? scan.guestName,
    boatId: scan.boatId ?? (booking && boatIdOf(booking)),
    guests: guestsToRecord(scan, booking, verdict, at),
    checkedInAt: at,
    memberId: ctx.member.id,
    memberName: ctx.member.name,
  };
  const entry = { ...checkin, departureId: scan.departureId ?? booking?.departureId };
  // Nothing is logged for a scan that boards nobody, or whose party, trip or boat is unknown.
  if (!Object.values(entry).every(Boolean)) return { id: null, ...verdict, booking };

  const onOwnTrip = booking?.departureId === entry.departureId;
  const before = (onOwnTrip && ticket.log) || (await getPartyLog(ctx, entry));
  const log = { ...before, checkins: [...before.checkins, checkin] };
  await changeParty(ctx, entry, log, () => insertCheckin(ctx, entry, verdict));
  if (scan.admitted) {
    const knewOfOthers = scan.topUp || scan.replaces;
    const { aboard } = withBoarding({}, before);
    await flagDisagreement(ctx, entry, { reason: verdict.reason, aboard, knewOfOthers });
  }
  return { id, ...verdict, booking: onOwnTrip ? withBoarding(booking, log) : booking };
}
