import Papa from 'papaparse';

// A spreadsheet would run text that starts like a formula, and drop or round the digits of a
// number that starts with a zero or is long. An apostrophe in front keeps either as text.
const NOT_KEPT_AS_TEXT = /^([=+\-@\t\r]|0\d+$|\d{12,}$)/;

export const csvLines = (rows) => Papa.unparse(rows, { escapeFormulae: NOT_KEPT_AS_TEXT });

/** Excel takes a file for UTF-8 only if it starts with a byte order mark. */
export const writeCsv = (rows) => Papa.BYTE_ORDER_MARK + csvLines(rows);
