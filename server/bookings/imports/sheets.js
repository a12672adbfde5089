// A file's bytes as sheets of text.
import { unzipSync } from 'fflate';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { cleanCell } from '#domain/bookings/imports/cells.js';
import { spreadsheetMoment } from '#domain/bookings/imports/dates.js';
import { IMPORT_LIMITS } from '#domain/bookings/imports/fields.js';
import { findTable, ROWS_SEARCHED } from '#domain/bookings/imports/table.js';
import { tooLarge, unreadable } from './refusals.js';

const SEPARATORS = [',', ';', '\t', '|'];

// Enough to show that a file is over the limit, whatever stands above its header.
const MOST_READ = IMPORT_LIMITS.rows + ROWS_SEARCHED + 2;

function asText(value) {
  if (!(value instanceof Date)) return cleanCell(String(value ?? ''));
  const { date, time } = spreadsheetMoment(value.getTime());
  // A time alone is stored as one on the spreadsheet's first day.
  if (date < '1905') return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

function addRow(rows, line, values) {
  const cells = values.slice(0, IMPORT_LIMITS.columns).map(asText);
  if (cells.some(Boolean)) rows.push({ line, cells });
}

function parseCsv(text, delimiter, most, quoteChar = '"') {
  const rows = [];
  let line = 0;
  let brokenLine;
  Papa.parse(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    step({ data, errors }, parser) {
      addRow(rows, ++line, data);
      if (errors.length > 0) brokenLine = line;
      if (brokenLine || rows.length >= most) parser.abort();
    },
  });
  // Cells that are copied from a spreadsheet keep their quotation marks as typed.
  return brokenLine && delimiter === '\t' && quoteChar === '"'
    ? parseCsv(text, delimiter, most, '\0')
    : { rows, brokenLine };
}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw unreadable(
      'This file is not UTF-8 text. In your spreadsheet choose Save as, then “CSV UTF-8” or “.xlsx”.',
    );
  }
}

function csvSheet(bytes) {
  const text = decode(bytes);
  const separator = maxBy(SEPARATORS, (candidate) => {
    const { fields, headerRows } = findTable(
      parseCsv(text.slice(0, 100_000), candidate, ROWS_SEARCHED).rows,
    );
    return fields.filter(Boolean).length + (headerRows[0]?.length ?? fields.length / 2);
  });
  const { rows, brokenLine } = parseCsv(text, separator, MOST_READ);
  // Everything up to the next quotation mark would be taken for one cell.
  if (brokenLine) throw unreadable(`Line ${brokenLine} has a stray quotation mark. Remove it.`);
  return { name: null, rows };
}

const damaged = () =>
  unreadable('This workbook cannot be read. Save it as “.xlsx” or “CSV UTF-8”.');

/** The reader unpacks no more of a part than the archive says that it holds. */
function unpackedSize(bytes) {
  let size = 0;
  try {
    unzipSync(bytes, { filter: ({ originalSize }) => void (size += originalSize) });
  } catch {
    throw damaged();
  }
  return size;
}

async function workbookSheets(bytes) {
  const { unpackedMegabytes } = IMPORT_LIMITS;
  if (unpackedSize(bytes) > unpackedMegabytes * 2 ** 20)
    throw tooLarge(`This workbook unpacks to more than ${unpackedMegabytes} MB.`);
  try {
    // As a JavaScript number, a long reference would lose its last digits.
    const parseNumber = (digits) => (/^\d+$/.test(digits) ? digits : Number(digits));
    return (await readWorkbook(bytes, { parseNumber })).map(({ sheet, data }) => {
      const rows = [];
      data.forEach((values, index) => rows.length < MOST_READ && addRow(rows, index + 1, values));
      return { name: sheet, rows };
    });
  } catch {
    throw damaged();
  }
}

const isZip = (bytes) => String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';

/** @returns {Promise<{ name: string | null, rows: import('#domain/bookings/imports/table.js').Row[] }[]>} */
export const readSheets = async (bytes) =>
  isZip(bytes) ? workbookSheets(bytes) : [csvSheet(bytes)];
