// Finds the table within a sheet: below any titles, under a header of one row or two.
import dropRightWhile from 'lodash/dropRightWhile.js';
import maxBy from 'lodash/maxBy.js';
import times from 'lodash/times.js';
import { fold } from '../search.js';
import { readDate } from './dates.js';
import { IMPORT_LIMITS, PROBLEM_HEADER } from './fields.js';
import { countFieldsNamed, matchColumns } from './headers.js';

/**
 * @typedef {{ line: number, cells: string[] }} Row One that is not empty, numbered as a spreadsheet does.
 *
 * @typedef {object} Table
 * @property {{ header: string, samples: string[] }[]} columns
 * @property {(string | null)[]} fields What each column seems to hold.
 * @property {string[][]} headerRows
 * @property {number} width How many cells the header has, empty ones too.
 * @property {string} signature The same for files with the same headers. Empty if it has none.
 * @property {Row[]} rows
 */

export const ROWS_SEARCHED = 60;

const filled = (row) => row.cells.filter(Boolean);
const hasDate = (row) => filled(row).some((cell) => /\D/.test(cell) && readDate(cell));

/** Headers that name no field, as in another language, are known by the dates beneath them. */
function findHeader(rows) {
  const top = rows.slice(0, ROWS_SEARCHED);
  const undated = top.filter((row) => !hasDate(row));
  const best = maxBy(undated, (row) => countFieldsNamed(row.cells));
  if (best && countFieldsNamed(best.cells) >= 3) return rows.indexOf(best);

  const width = Math.max(...top.map((row) => filled(row).length));
  const isWide = (row) => filled(row).length * 2 > width;
  const first = top.findIndex((row) => isWide(row) && hasDate(row));
  const above = first < 0 ? undated : undated.filter((row) => row.line < top[first].line).reverse();
  return rows.indexOf(above.find(isWide));
}

function headerRowsAt(rows, at) {
  const [above, main, below] = [rows[at - 1], rows[at], rows[at + 1]];
  if (!main) return [];
  const isHalf = (row) => row && Math.abs(row.line - main.line) === 1 && filled(row).length > 1;
  const hasValues = (row) =>
    hasDate(row) || filled(row).some((cell) => /^\d+([.,:]\d+)?$/.test(cell));
  if (isHalf(below) && !hasValues(below)) return [main, below];
  return isHalf(above) && !hasValues(above) ? [above, main] : [main];
}

/** A cell that is merged over several columns is saved in the first of them. */
function titlesOf(headerRows, main, index) {
  const [upper, lower] = headerRows.map(({ cells }) => cells[index] ?? '');
  if (!lower) return upper ? [upper] : [];
  const group = headerRows[0].cells.slice(0, index + 1).findLast(Boolean) ?? '';
  const alone = main === headerRows[0] ? [upper, lower] : [lower];
  return [`${group} ${lower}`.trim(), ...alone].filter(Boolean);
}

/** @returns {Table} */
export function findTable(sheetRows) {
  const at = findHeader(sheetRows);
  const headerRows = headerRowsAt(sheetRows, at);
  const rows = sheetRows.slice(sheetRows.indexOf(headerRows.at(-1)) + 1);
  const top = rows.slice(0, ROWS_SEARCHED);
  const dated = top.filter(hasDate);
  const width = Math.max(0, ...[...headerRows, ...top].map(({ cells }) => cells.length));

  const columns = times(Math.min(width, IMPORT_LIMITS.columns), (index) => {
    const titles = titlesOf(headerRows, sheetRows[at], index).map((title) => title.slice(0, 120));
    const samples = (dated.length > 0 ? dated : top)
      .map(({ cells }) => cells[index])
      .filter(Boolean);
    return { titles, samples, header: titles[0] ?? `Column ${index + 1}` };
  });
  const titles = columns.map((column) => fold(column.titles.at(-1) ?? ''));
  const own = dropRightWhile(titles, (title) => !title || title === fold(PROBLEM_HEADER));
  return {
    columns,
    fields: matchColumns(columns),
    headerRows: headerRows.map(({ cells }) => times(own.length, (index) => cells[index] ?? '')),
    width: sheetRows[at]?.cells.length ?? Infinity,
    signature: own.join('\n'),
    rows,
  };
}
