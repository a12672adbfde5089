// Decides what each party must hear after a change. A party has one latest piece of news: a later
// one takes its place, and starts from what the party had really heard.
import { randomUUID } from 'node:crypto';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import { isCancelled, isRetimed } from '#domain/departures/changes.js';
import { getRecords } from '#server/db/records.js';
import { withdrawMessages } from './outbox.js';
import { listParties } from './parties.js';
import { insertMessages, resetReminders } from './queries.js';

const factsOf = (departure) => ({
  departureId: departure.id,
  ...pick(departure, 'date', 'time', 'meetingPoint'),
});

function kindOf(edit) {
  if (isCancelled(edit)) return 'cancel';
  return isRetimed(edit) ? 'postpone' : 'ticket';
}

/**
 * Tells guests of trips that were retimed, given another meeting point or cancelled, and of moves
 * off cancelled trips. Called once all of it is written. Gives the id of the list of guests to tell.
 *
 * @param {object} change
 * @param {Edit[]} change.trips Those that concern guests.
 * @param {{ bookingId: string, fromDepartureId: string }[]} change.moves
 * @param {string[]} change.sailedIds Bookings that have had their trip, and so hear nothing.
 * @param {'weather' | 'other'} [change.reason]
 */
export async function tellGuests(ctx, { trips, moves, sailedIds, reason }) {
  const changeId = randomUUID();
  const changed = keyBy(trips, 'before.id');
  const moved = keyBy(moves, 'bookingId');
  const leftIds = moves.map((move) => move.fromDepartureId);
  const left = keyBy(await getRecords(ctx, 'departures', leftIds), 'id');
  const parties = await listParties(ctx, {
    departureIds: Object.keys(changed),
    bookingIds: Object.keys(moved),
  });
  const sailed = new Set(sailedIds);
  const concerned = parties.flatMap((party) => {
    const part = party.parts.find(({ id }) => !sailed.has(id));
    return part ? { ...party, id: part.id } : [];
  });

  const messages = concerned.map(({ id, departureId, lastChange }) => {
    const fromDepartureId = moved[id]?.fromDepartureId;
    const unheard = lastChange?.told ? null : lastChange;
    return {
      bookingId: id,
      changeId,
      fromDepartureId,
      kind: fromDepartureId ? 'postpone' : kindOf(changed[departureId]),
      was: unheard?.was ?? factsOf(left[fromDepartureId] ?? changed[departureId].before),
      reason: reason ?? unheard?.reason,
    };
  });
  const overtaken = concerned.flatMap((party) => party.latest.map(({ id }) => id));
  const retimed = trips.filter(isRetimed).map(({ after }) => after.id);
  await withdrawMessages(ctx.db, overtaken);
  await resetReminders(ctx, retimed);
  await insertMessages(ctx, messages);
  if (messages.length > 0) ctx.announce('telling');
  return changeId;
}

/** What takes the place of a party's last change, if an edit of its booking bears on that. */
function followUp({ lastChange, departureId, partyId, tripCancelled }, kind) {
  // What is left of a split party must still hear of the change.
  if (!lastChange || (partyId && kind === 'cancel' && !lastChange.told)) return null;
  const { changeId } = lastChange;
  const hasMoved = lastChange.departureId !== departureId;
  const fromDepartureId = lastChange.fromDepartureId ?? (hasMoved ? lastChange.departureId : null);
  const isRestored = lastChange.kind === 'cancel' && !tripCancelled;
  if (hasMoved || kind === 'cancel' || isRestored) return { changeId, fromDepartureId };
  // A corrected address gets the news that never reached the old one.
  return lastChange.told ? null : lastChange;
}

/** Emails a ticket or a cancellation for bookings that were edited: one for each party. */
export async function mailBookings(ctx, bookingIds, kind) {
  const overtaken = [];
  const messages = (await listParties(ctx, { bookingIds })).map((party) => {
    const news = followUp(party, kind);
    if (news) overtaken.push(...party.changes.map(({ id }) => id));
    return { kind, ...news, bookingId: party.id };
  });
  if (overtaken.length > 0) {
    await withdrawMessages(ctx.db, overtaken);
    ctx.announce('telling');
  }
  await insertMessages(ctx, messages);
}
