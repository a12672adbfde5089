// What a change means to each member of the crew, as one notice however many trips it touches.
import groupBy from 'lodash/groupBy.js';
import { crewOf } from '#domain/crew/roster.js';
import { isCancelled, isRetimed, meetsElsewhere } from '#domain/departures/changes.js';
import { movedLabel } from '#domain/departures/moved.js';
import { formatWhen } from '#domain/time.js';
import { tripName } from '#domain/words.js';

const MOVED_TITLES = { Postponed: 'Trip postponed', 'Leaves earlier': 'Leaves earlier' };

/** For those who stay on a trip: `{ title, line }`, or null if nothing changes for them. */
function newsOf(edit, company) {
  const { before, after } = edit;
  const name = tripName(before, company);
  if (isCancelled(edit)) return { title: 'Trip cancelled', line: `${name} will not sail.` };
  const news = [
    isRetimed(edit) && `leaves ${formatWhen(after, company)}`,
    meetsElsewhere(edit) &&
      (after.meetingPoint ? `meets at ${after.meetingPoint}` : 'has no meeting point'),
  ].filter(Boolean);
  if (news.length === 0) return null;
  const title = isRetimed(edit)
    ? (MOVED_TITLES[movedLabel(after)] ?? 'Trip moved')
    : 'New meeting point';
  return { title, line: `${name} now ${news.join(' and ')}.` };
}

/** Each member's news of one trip. A later entry for the same person replaces an earlier. */
function entriesFor(edit, newPlaces, company) {
  const { before, after } = edit;
  const entries = new Map();
  for (const boat of before.boats) {
    const stays = after.boats.includes(boat);
    for (const memberId of crewOf(boat)) {
      entries.set(
        memberId,
        stays
          ? newsOf(edit, company)
          : {
              title: 'You are off a trip',
              line: `${tripName(before, company)}: you are no longer on ${boat.name}.`,
            },
      );
    }
  }
  for (const { memberId, boat, post } of newPlaces) {
    entries.set(memberId, {
      title: entries.has(memberId) ? 'Your boat has changed' : 'You are on a new trip',
      line: `${tripName(after, company)}: ${post} on ${boat.name}`,
    });
  }
  return [...entries]
    .filter(([, news]) => news)
    .map(([memberId, news]) => ({ memberId, departureId: after.id, ...news }));
}

export function crewNotices(edits, newPlaces, company) {
  const placesByTrip = groupBy(newPlaces, 'trip.id');
  const entries = edits.flatMap((edit) =>
    entriesFor(edit, placesByTrip[edit.after.id] ?? [], company),
  );
  return Object.values(groupBy(entries, 'memberId')).map((own) => {
    const [{ memberId, departureId, title }] = own;
    const body = own.map(({ line }) => line).join('\n');
    if (own.length === 1) return { memberId, title, body, departureId };
    const alike = own.every((entry) => entry.title === title);
    return { memberId, title: `${alike ? title : 'Changes'}: ${own.length} of your trips`, body };
  });
}
