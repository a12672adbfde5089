// What a change means to each member of the crew, as one notice however many trips it touches.
import groupBy from 'lodash/groupBy.js';
import { crewOf } from '#domain/crew/roster.js';
import {
  boatsConcerned,
  isCancelled,
  isRetimed,
  meetsElsewhere,
} from '#domain/departures/changes.js';
import { leavesEarlier } from '#domain/departures/moved.js';
import { tripLines } from '#domain/departures/trip-lines.js';
import { formatTime, formatWhen } from '#domain/time.js';

function movedTitle(trip) {
  if (!trip.postponedFrom) return 'Trip moved';
  return leavesEarlier(trip) ? 'Leaves earlier' : 'Trip postponed';
}

/** For those who stay on a trip: `{ title, text }`, or null if nothing changes for them. */
function newsOf(edit, company) {
  const { before, after } = edit;
  if (isCancelled(edit)) return { title: 'Trip cancelled', text: 'will not sail.' };
  const when =
    after.date === before.date
      ? `at ${formatTime(after.time, company)}`
      : formatWhen(after, company);
  const where = after.meetingPoint ? `meets at ${after.meetingPoint}` : 'has no meeting point';
  const news = [isRetimed(edit) && `leaves ${when}`, meetsElsewhere(edit) && where].filter(Boolean);
  const title = isRetimed(edit) ? movedTitle(after) : 'New meeting point';
  return news.length ? { title, text: `now ${news.join(' and ')}.` } : null;
}

/** Each member's news of one trip. A later entry for the same person replaces an earlier. */
function entriesFor(edit, newPlaces, company) {
  const { before, after } = edit;
  const entries = new Map();
  for (const boat of boatsConcerned(edit)) {
    const news = after.boats.includes(boat)
      ? newsOf(edit, company)
      : { title: 'You are off a trip', text: `you are no longer on ${boat.name}.` };
    for (const memberId of crewOf(boat)) entries.set(memberId, news);
  }
  for (const { memberId, boat, post } of newPlaces) {
    const title = entries.has(memberId) ? 'Your boat has changed' : 'You are on a new trip';
    entries.set(memberId, { title, text: `${post} on ${boat.name}`, trip: after });
  }
  return [...entries]
    .filter(([, news]) => news)
    .map(([memberId, news]) => ({ memberId, trip: before, ...news }));
}

export function crewNotices(edits, newPlaces, company) {
  const placesByTrip = groupBy(newPlaces, 'trip.id');
  const entries = edits.flatMap((edit) =>
    entriesFor(edit, placesByTrip[edit.after.id] ?? [], company),
  );
  return Object.values(groupBy(entries, 'memberId')).map((own) => {
    const [{ memberId, trip, title }] = own;
    const body = tripLines(own, company).join('\n');
    if (own.length === 1) return { memberId, title, body, departureId: trip.id };
    const alike = own.every((entry) => entry.title === title);
    return { memberId, title: `${alike ? title : 'Changes'}: ${own.length} of your trips`, body };
  });
}
