// An import's plan as the API gives it.
import countBy from 'lodash/countBy.js';
import pick from 'lodash/pick.js';
import { detailsOf } from '#domain/bookings/details.js';
import { OUTCOMES, PROBLEM_HEADER } from '#domain/bookings/imports/fields.js';
import { writeCsv } from '#domain/csv.js';

const MOST_CHOICES = 200;

/** The party as the row has it, with the ids of its first booking if it has one. */
function bookingOf({ party, status, date, time, activityName, outcome, known, bookings }, isSaved) {
  if (!party) return null;
  const placed = (isSaved && bookings?.[0]) || known?.parts[0];
  return {
    id: placed?.id ?? null,
    departureId: placed?.departureId ?? null,
    boatId: placed?.boatId ?? null,
    status: outcome === 'unchanged' ? known.status : status,
    date: date ?? null,
    time: time ?? null,
    activityName: activityName ?? null,
    partySize: party.partySize ?? known?.party.partySize ?? null,
    ...detailsOf(party),
  };
}

function messageOf({ outcome, line, message, bookings, tripNote }) {
  if (outcome === 'problem') return `Line ${line}: ${message}`;
  const split = bookings?.length > 1 && `Split over ${bookings.length} boats.`;
  return [message, split, tripNote].filter(Boolean).join(' ') || null;
}

/** The rows with problems, under the file's own headers, so that the same choices apply to it. */
function problemsCsv({ headerRows, cells }, entries) {
  const rows = entries.flatMap(({ outcome, message }, index) =>
    outcome === 'problem' ? [[...cells[index].slice(0, headerRows[0]?.length), message]] : [],
  );
  const headers = headerRows.map((row, index) => [...row, index === 0 ? PROBLEM_HEADER : '']);
  return rows.length > 0 ? writeCsv([...headers, ...rows]) : null;
}

/** `tripsAdded` is null for a preview. */
export function reportOf(file, { entries, activities, missing }, tripsAdded = null) {
  const counts = countBy(entries, 'outcome');
  return {
    counts: Object.fromEntries(OUTCOMES.map((outcome) => [outcome, counts[outcome] ?? 0])),
    rows: entries.map((entry) => ({
      line: entry.line,
      outcome: entry.outcome,
      message: messageOf(entry),
      guestName: entry.guestName || entry.party?.guestName || null,
      booking: bookingOf(entry, tripsAdded !== null),
    })),
    layout: file.layout,
    activities: activities.slice(0, MOST_CHOICES),
    statuses: file.statuses.slice(0, MOST_CHOICES),
    missingTrips: missing.map((trip) =>
      pick(trip, 'activityId', 'activityName', 'date', 'time', 'boatIds', 'rows', 'problem'),
    ),
    tripsAdded,
    rowsOverPlan: entries.filter((entry) => entry.isOverPlan).length,
    problemsCsv: problemsCsv(file, entries),
  };
}
