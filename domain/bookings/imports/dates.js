// Dates and times as people and spreadsheets write them.
import { de, es, fr, it, nl, pt, strict } from 'chrono-node';
import { DAY, MINUTE, toIso } from '../../time.js';
import { withPlainDigits } from '../phones.js';

const LANGUAGES = [strict, ...[de, es, fr, it, nl, pt].map((language) => language.strict)];

const YEAR_FIRST = /(?<!\d)(\d{4})\s*[-/.年년]\s*(\d{1,2})\s*[-/.月월]\s*(\d{1,2})(?!\d)/;
const UNSEPARATED = /^(20\d\d)(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST = /(?<![\d:])(\d{1,2})\s*([-/. ])\s*(\d{1,2})\s*\2\s*(\d{4}|\d\d)(?![\d:])/;
const WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:[\d.]+)? ?(Z|UTC|[+-]\d\d:?\d\d)$/;
// A cell that has lost its format shows the days since 30 December 1899.
const SERIAL = /^[4-7]\d{4}([.,]\d+)?$/;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);
const LONGEST = 80;

const plain = (text) => withPlainDigits(text.normalize('NFKC')).replace(/[\u2010-\u2015]/g, '-');
const two = (number) => String(number).padStart(2, '0');

function isoDate(year, month, day) {
  const date = `${String(year).padStart(4, '20')}-${two(month)}-${two(day)}`;
  return Date.parse(date) && toIso(date).startsWith(date) ? date : null;
}

/** A spreadsheet's day count is a fraction, which can fall a moment short of the minute meant. */
export function spreadsheetMoment(millis) {
  const [date, time] = toIso(Math.round(millis / MINUTE) * MINUTE).split('T');
  return { date, time: time.slice(0, 5) };
}

/** The parser wants spaces between a date's parts, and would take a short year for an hour. */
function namedDate(text) {
  const spaced = text
    .replace(/^(\D*\d{1,2})[-/ ]*(\p{L}{3,})[-/. ]*(?:20)?(\d\d)(?![\d:])/u, '$1 $2 20$3')
    .replace(/^(\D*\p{L}{3})[-/. ]+(\d{1,2})[-/, ]+(?:20)?(\d\d)(?![\d:])/u, '$1 $2, 20$3');
  if (!/\b20\d\d\b/.test(spaced)) return null;
  const parts = ['year', 'month', 'day'];
  for (const language of LANGUAGES) {
    const start = language.parse(withoutTimes(spaced))[0]?.start;
    if (parts.every((part) => start?.isCertain(part)))
      return isoDate(...parts.map((part) => start.get(part)));
  }
  return null;
}

/**
 * @returns {{ dmy: ?string, mdy: ?string, time: ?string, instant?: string } | null} The date when
 *   read with the day first and with the month first, and any time that the cell has too.
 */
export function readDate(cell) {
  if (cell.length > LONGEST) return null;
  const text = plain(cell);
  // Midnight is what a date with no time is saved as.
  const reading = (dmy, mdy, time) =>
    dmy || mdy ? { dmy, mdy, time: time === '00:00' ? null : time } : null;

  if (SERIAL.test(text)) {
    const { date, time } = spreadsheetMoment(SERIAL_ZERO + text.replace(',', '.') * DAY);
    return reading(date, date, time);
  }
  const yearFirst = YEAR_FIRST.exec(text) ?? UNSEPARATED.exec(text);
  if (yearFirst) {
    const date = isoDate(...yearFirst.slice(1));
    const read = reading(date, date, timeWithin(text.replace(yearFirst[0], ' ')));
    const isInstant = read?.time && WITH_OFFSET.test(text) && /T|Z|\+/.test(text);
    return isInstant && Date.parse(text) ? { ...read, instant: toIso(text) } : read;
  }
  const named = /\p{L}{3}/u.test(text) && !YEAR_LAST.test(text) && namedDate(text);
  if (named) return reading(named, named, timeWithin(text));

  const [whole, first, , second, year] = YEAR_LAST.exec(text) ?? [];
  if (!whole) return null;
  const time = timeWithin(text.replace(whole, ' '));
  return reading(isoDate(year, second, first), isoDate(year, first, second), time);
}

export const isEitherWayRound = (date) => Boolean(date?.dmy && date.mdy && date.dmy !== date.mdy);

/** The order that a file's dates show, if some show one and none the other. */
export function orderShownBy(dates) {
  const dayFirst = dates.some((date) => date && !date.mdy);
  const monthFirst = dates.some((date) => date && !date.dmy);
  if (dayFirst === monthFirst) return null;
  return dayFirst ? 'dmy' : 'mdy';
}

const HALF = String.raw`\s*([ap])\.?\s?m\b\.?`;
const CLOCK = String.raw`(\d{1,2})(?:(?:[:.]|\s?h\s?)(\d\d)(?::\d\d(?:\.\d+)?)?(?!\d)|(?=${HALF.replace('(', '(?:')}|\s*(?:h|uhr|o.clock)\b))(?:${HALF})?`;
// The second clock is the end of a range, whose "pm" may stand for both.
const TIME = new RegExp(String.raw`(?<![\d:+])${CLOCK}(?:\s*(?:-|to)\s*${CLOCK})?`, 'i');
const AFTERNOON = /午後|下午|오후/;

const onDial = (hour, half) => (hour % 12) + (/p/i.test(half) ? 12 : 0);
const isoTime = (hour, minute) =>
  hour < 24 && minute < 60 ? `${two(+hour)}:${two(minute)}` : null;

/** The time of day in some text, such as "TG1~09:00" or "at 5:30 pm", but not "9:00 or 14:00". */
function timeWithin(text) {
  const match = TIME.exec(
    text.replace(/(?<![\d:.])(\d{1,2})(?=\s*(-|to)\s*[\d:.]+\s*[ap]\.?m)/i, '$1:00'),
  );
  if (!match || /^\s*(or|[/?])/i.test(match.input.slice(match.index + match[0].length)))
    return null;
  const [, hour, minute = 0, half = AFTERNOON.test(text) && 'p', endHour, , endHalf] = match;
  if (hour > 12 || !(half || endHalf)) return isoTime(hour, minute);
  if (half) return isoTime(onDial(hour, half), minute);
  const start = onDial(hour, endHalf);
  return isoTime(start > onDial(endHour, endHalf) ? (start + 12) % 24 : start, minute);
}

/** A cell that is known to hold a time, where "0900" and "9" can be nothing else. */
export function readTime(cell) {
  if (cell.length > LONGEST) return null;
  const text = plain(cell);
  if (/^(12 )?(noon|midday)$/i.test(text)) return '12:00';
  if (/^0[.,]\d+$/.test(text)) return spreadsheetMoment(text.replace(',', '.') * DAY).time;
  // Typed into a spreadsheet, 17.30 loses its zero. 17.5 could as well mean half past.
  if (/^\d\d?[.,][1-4]$/.test(text)) return readTime(`${text}0`);
  const [, hour, minute = 0] = /^(\d{1,2}?)(?:,?(\d\d))?(?:\.0)?\s*(?:h|hrs?)?$/i.exec(text) ?? [];
  if (hour) return isoTime(hour, minute);
  const dated = readDate(text);
  return dated ? dated.time : timeWithin(text);
}

/** Such as "5:30", with neither a leading zero nor an "am". */
export const couldBeAfternoon = (cell) => /^[1-9]([:.]\d\d?)?$/.test(cell);

const CLEAR_TIME = /\d{1,2}(:\d\d\s*([ap]\.?m\b\.?)?|\s*[ap]\.?m\b\.?)/gi;

/** Stricter than timeWithin, for text in which "2h" or "12.50" would mean something else. */
export const hasClearTime = (text) => text.length <= LONGEST && text.search(CLEAR_TIME) >= 0;
export const withoutTimes = (text) => text.replace(CLEAR_TIME, ' ');
export const clearTimeIn = (text) => timeWithin(text.match(CLEAR_TIME)?.join('-') ?? '');
