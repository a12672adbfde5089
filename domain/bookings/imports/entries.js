// Turns a table's rows into entries, knowing nothing yet of the company's trips and bookings.
import memoize from 'lodash/memoize.js';
import omitBy from 'lodash/omitBy.js';
import sum from 'lodash/sum.js';
import { date as dateSchema, LIMITS } from '../../fields.js';
import { party as partySchema } from '../schemas.js';
import { fold } from '../search.js';
import * as cells from './cells.js';
import { clearTimeIn, couldBeAfternoon, readDate, readTime, withoutTimes } from './dates.js';
import { IMPORT_FIELDS } from './fields.js';

/**
 * @typedef {object} Entry What one row says. Once it has an `outcome`, nothing more is done with it.
 * @property {number} line
 * @property {'new' | 'changed' | 'unchanged' | 'cancelled' | 'skipped' | 'problem'} [outcome]
 * @property {string} [message]
 * @property {'confirmed' | 'cancelled'} status
 * @property {string} date
 * @property {string | null} time
 * @property {string} activity As the file names it.
 * @property {object} party The party size, and those of a booking's details that the file has.
 */

const TOTAL = /^(grand |sub ?)?(totals?|sum|summe|gesamt|totale)\b/i;
const ONLY_TOTAL = new RegExp(`${TOTAL.source}:?$`, 'i');
const TEXTS = ['guestEmail', 'guestPhone', 'reference', 'source', 'pickup'];

class Unreadable extends Error {}

export const settled = (entry, outcome, message) => ({ ...entry, outcome, message });

/** One row's cells by their fields. `text` is undefined for a field that has no column. */
function rowOf(values, columnsOf, headers) {
  const at = (index) => values[index] ?? '';
  const all = (field) => (columnsOf[field] ?? []).map(at);
  return {
    all,
    text: (field) => all(field)[0],
    fail(field, cause, nth = 0) {
      const index = columnsOf[field]?.[nth];
      const where = headers[index] ?? IMPORT_FIELDS[field].label;
      const what = at(index) ? `“${at(index).slice(0, 60)}”` : 'is empty';
      throw new Unreadable(
        index === undefined ? `${where}: ${cause}.` : `${where} ${what}. ${cause}.`,
      );
    },
  };
}

function guestNameIn(row) {
  const [first, name = '', last] = ['firstName', 'guestName', 'lastName'].map(row.text);
  const unlessInName = (part) => part && !` ${fold(name)} `.includes(` ${fold(part)} `) && part;
  return [unlessInName(first), name, unlessInName(last)]
    .filter(Boolean)
    .join(' ')
    .replace(/[^\S ]/g, ' ');
}

function countIn(row, field) {
  const counts = row.all(field).map((cell, nth) => {
    if (cells.isNothing(cell) && cell !== '?') return 0;
    return cells.readCount(cell) ?? row.fail(field, 'Give one whole number', nth);
  });
  return counts.length > 0 ? sum(counts) : undefined;
}

function countsIn(row) {
  const inWords = cells.readGroups(row.text('partySize') ?? '');
  if (inWords) return inWords;
  const [size, adults, children, infants] = ['partySize', 'adults', 'children', 'infants'].map(
    (field) => countIn(row, field),
  );
  const total = sum([adults, children, infants]) ?? 0;
  if (size && total > size) row.fail('partySize', `The other columns count ${total} people`);
  const partySize = size || (adults === undefined ? 0 : total);
  if (!partySize)
    row.fail(size === undefined ? 'adults' : 'partySize', 'Give the number of guests');
  return { partySize, children, infants };
}

function textIn(row, field) {
  const text = row.text(field);
  if (text === undefined) return undefined;
  if (cells.hasLostDigits(text))
    row.fail(field, 'The spreadsheet has rounded it. Format the column as text and type it again');
  if (cells.isNothing(text)) return null;
  return (field === 'guestEmail' && /^[^<]*<([^<>]+)>$/.exec(text)?.[1]) || text;
}

function partyIn(row) {
  const names = row.text('guestNames');
  const typed = {
    guestName: guestNameIn(row),
    ...countsIn(row),
    ...Object.fromEntries(TEXTS.map((field) => [field, textIn(row, field)])),
    guestNames: names === undefined ? names : cells.readList(names),
    notes:
      row.text('notes') === undefined ? undefined : row.all('notes').filter(Boolean).join('\n'),
  };
  const { data, error } = partySchema.safeParse(omitBy(typed, (value) => value === undefined));
  return data ?? row.fail(error.issues[0].path[0], error.issues[0].message);
}

function tripIn(row, { dateOf, timeOf, dateOrder }) {
  const read = dateOf(row.text('date'));
  if (!read) row.fail('date', 'Give a date with its year, such as 2031-03-25');
  const date = dateOrder ? read[dateOrder] : (read.dmy ?? read.mdy);
  if (!date) row.fail('date', `Give it with the ${dateOrder === 'dmy' ? 'day' : 'month'} first`);
  const { error } = dateSchema.safeParse(date);
  if (error) row.fail('date', error.issues[0].message);

  const [clock, activity = ''] = ['time', 'activity'].map(row.text);
  const time = clock && (timeOf(clock) ?? row.fail('time', 'Give a time, such as 17:30'));
  return {
    date,
    time: time || read.time || clearTimeIn(activity),
    couldBeAfternoon: couldBeAfternoon(clock),
    instant: time ? undefined : read.instant,
    activity: (time || read.time ? activity : withoutTimes(activity)).trim().slice(0, 200),
    boat: row.text('boat')?.slice(0, LIMITS.name) || undefined,
    tripBoats: cells.readList(row.text('tripBoats') ?? ''),
    meetingPoint: row.text('meetingPoint')?.slice(0, LIMITS.place),
    private: Boolean(cells.readYesOrNo(cells.nameKey(row.text('private') ?? ''))),
  };
}

function statusIn(row, { statuses, unknownStatuses }) {
  const said = ['status', 'cancelled'].map((field) => {
    const text = (row.text(field) ?? '').slice(0, 200);
    const key = cells.nameKey(text);
    const ticked = field === 'cancelled' ? cells.readYesOrNo(key) : null;
    const status = ticked === null ? cells.readStatus(key) : ['confirmed', 'cancelled'][+ticked];
    if (status) return status;
    unknownStatuses.set(key, text);
    return statuses.get(key) ?? row.fail(field, 'Choose whether that means booked or cancelled');
  });
  return said.includes('cancelled') ? 'cancelled' : 'confirmed';
}

function whyNoBooking(row, values, { dateOf, dateHeaders }) {
  const date = row.text('date');
  const name = guestNameIn(row);
  if (dateOf(date)) {
    const isTotal = ONLY_TOTAL.test(name) || (!name && values.some((cell) => TOTAL.test(cell)));
    if (isTotal) return 'A row of totals.';
    return values.filter(Boolean).length === 1 ? 'A heading.' : null;
  }
  if (date && dateHeaders.includes(fold(date))) return 'The headers again.';
  if (
    values.some((cell) => TOTAL.test(cell)) &&
    (!name || !date || TOTAL.test(name) || TOTAL.test(date))
  )
    return 'A row of totals.';
  const isNote = values.filter(Boolean).length === 1 && Boolean(values[0]);
  return isNote || (!name && !date && !row.text('reference')) ? 'No date and no guest.' : null;
}

function readEntry({ line, cells: values }, reading) {
  const row = rowOf(values, reading.columnsOf, reading.headers);
  const entry = { line, partyKey: row.text('partyKey') };
  const reason = whyNoBooking(row, values, reading);
  if (reason) return settled(entry, 'skipped', reason);
  try {
    if (values.slice(reading.width).some(Boolean))
      throw new Unreadable('It has more cells than there are headers. Look for a stray separator.');
    entry.status = statusIn(row, reading);
    // A seller may blank the rest of a cancelled row.
    if (entry.status === 'cancelled')
      entry.party = {
        guestName: guestNameIn(row),
        reference: textIn(row, 'reference'),
        source: textIn(row, 'source'),
      };
    if (row.text('date') || !entry.party?.reference) Object.assign(entry, tripIn(row, reading));
    entry.party ??= partyIn(row);
    return entry;
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return settled({ line, guestName: guestNameIn(row).slice(0, 120) }, 'problem', error.message);
  }
}

/**
 * @param {import('./table.js').Table} table
 * @returns {{ entries: Entry[], unknownStatuses: Map<string, string> }}
 */
export function readEntries({ columns, fields, headerRows, width, rows }, { dateOrder, statuses }) {
  const columnsOf = {};
  fields.forEach((field, index) => field && (columnsOf[field] ??= []).push(index));
  const reading = {
    columnsOf,
    headers: columns.map(({ header }) => header),
    dateHeaders: headerRows.map((values) => fold(values[columnsOf.date[0]] ?? '')),
    width,
    dateOf: memoize(readDate),
    timeOf: memoize(readTime),
    dateOrder,
    statuses: new Map(Object.entries(statuses)),
    unknownStatuses: new Map(),
  };
  const entries = rows.map((row) => readEntry(row, reading));
  return { entries, unknownStatuses: reading.unknownStatuses };
}
