// From a file's bytes to its entries. This needs no database, so it runs in a thread of its own.
import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';
import { isEitherWayRound, orderShownBy, readDate } from '#domain/bookings/imports/dates.js';
import { readEntries } from '#domain/bookings/imports/entries.js';
import { IMPORT_LIMITS, missingFields } from '#domain/bookings/imports/fields.js';
import { findTable } from '#domain/bookings/imports/table.js';
import { formatDate } from '#domain/time.js';
import { digest } from '#server/http/digest.js';
import { tooLarge, unreadable } from './refusals.js';
import { readSheets } from './sheets.js';

/** A sheet's table, with what was chosen the last time that a file had its headers. */
function tableOf({ name, rows }, formats) {
  const table = findTable(rows);
  const headersDigest = table.signature && digest(table.signature);
  const remembered = formats[headersDigest] ?? {};
  return { ...table, name, headersDigest, remembered, fields: remembered.fields ?? table.fields };
}

/** A sheet scores by having the needed fields, then by its other fields, and last by its rows. */
const scoreAsBookings = ({ fields, rows }) =>
  rows.length > 0
    ? 100 - 25 * missingFields(fields).length + uniq(fields).length - 1 / rows.length
    : -1;

function requireDateOrder({ rows, fields }, asked, layout) {
  if (asked) return asked;
  const column = fields.indexOf('date');
  const cells = uniq(rows.map((row) => row.cells[column] ?? ''));
  const dates = cells.map(readDate);
  const shown = orderShownBy(dates);
  const unclear = dates.findIndex(isEitherWayRound);
  if (shown || unclear < 0) return shown;

  const { dmy, mdy } = dates[unclear];
  const cell = cells[unclear];
  const { line } = rows.find((row) => row.cells[column] === cell);
  throw unreadable(
    `Does the day or the month come first? “${cell}” on line ${line} could be ` +
      `${formatDate(dmy)} or ${formatDate(mdy)}.`,
    'dateOrder',
    { layout, unclearDate: { cell, dmy, mdy } },
  );
}

/**
 * @param {object} options Those of the request, and `formats`, the earlier choices by their headers.
 * @returns The `entries`, the file's `layout` as the API gives it, the `choices` that applied, and
 *   what a file of problems is written from.
 */
export async function readFile(bytes, { choices: asked = {}, formats, dateOrder, preview }) {
  const tables = (await readSheets(bytes)).map((sheet) => tableOf(sheet, formats));
  const found = asked.sheet
    ? tables.find(({ name }) => name === asked.sheet)
    : maxBy(tables, scoreAsBookings);
  if (!found) throw unreadable('The workbook has no such sheet.', 'choices');
  if (found.rows.length > IMPORT_LIMITS.rows)
    throw tooLarge(`This file has more than ${IMPORT_LIMITS.rows.toLocaleString('en')} rows.`);

  const { remembered, columns } = found;
  const choices = {
    fields: asked.fields ?? remembered.fields,
    activities: { ...remembered.activities, ...asked.activities },
    statuses: { ...remembered.statuses, ...asked.statuses },
  };
  const fields = columns.map((_, index) => (choices.fields ?? found.fields)[index] ?? null);
  const table = { ...found, fields };
  const layout = {
    sheet: table.name,
    sheets: tables.flatMap(({ name, rows }) => (name && rows.length > 0 ? name : [])),
    // The reply to a saved import is kept for its repeats, so it quotes no column that was dropped.
    columns: columns.map(({ header, samples }, index) => ({
      header,
      field: fields[index],
      samples: preview
        ? uniq(samples)
            .slice(0, 3)
            .map((cell) => cell.slice(0, 60))
        : [],
    })),
  };
  if (columns.length === 0) throw unreadable('This file is empty.');
  const missing = missingFields(fields);
  if (missing.length > 0)
    throw unreadable(`No column was found for ${missing.join(' or ')}.`, 'choices', { layout });

  const { entries, unknownStatuses } = readEntries(table, {
    dateOrder: requireDateOrder(table, dateOrder, layout),
    statuses: choices.statuses,
  });
  const meanings = new Map(Object.entries(choices.statuses));
  return {
    entries,
    layout,
    choices,
    statuses: [...unknownStatuses].map(([key, name]) => ({
      key,
      name,
      status: meanings.get(key) ?? null,
    })),
    headersDigest: table.headersDigest,
    headerRows: table.headerRows,
    cells: table.rows.map(({ cells }) =>
      fields.map((field, index) => (field && cells[index]) || ''),
    ),
  };
}
