// Which booking a scanned code stands for. A ticket here is `{ booking, departure }`.
import differenceBy from 'lodash/differenceBy.js';
import unionBy from 'lodash/unionBy.js';
import { cleanCode, isStorable } from '../codes.js';
import { runsOn } from '../time.js';

export const LONGEST_CODE = 1000;

/** Anything else can be neither stored nor looked up, and so is nobody's. */
export const isUsableCode = (text) =>
  text.length <= LONGEST_CODE && isStorable(text) && cleanCode(text) !== '';

/** Gives a test of a booking against a scanned ticket code, reference or voucher. */
export function codeMatcher(text) {
  const code = cleanCode(text);
  const same = (other) => Boolean(other) && cleanCode(other) === code;
  return ({ ticketCode, reference, vouchers = [] }) =>
    ticketCode === code || same(reference) || vouchers.some(same);
}

/** The likeliest of the tickets that a code matches, or the `matches` among which a person must choose. */
export function chooseTicket(tickets, { text, today, target = {} }) {
  const preferences = [
    ({ booking }) => booking.ticketCode === cleanCode(text),
    ({ booking, departure }) => booking.status !== 'cancelled' && departure.status !== 'cancelled',
    ({ departure }) => runsOn(departure, today),
    ({ departure }) => departure.id === target.departureId,
    ({ booking }) => booking.departureId === target.departureId && booking.boatId === target.boatId,
  ];
  const matches = preferences.reduce(
    (left, preferred) => (left.some(preferred) ? left.filter(preferred) : left),
    tickets,
  );
  return matches.length > 1 ? { matches } : (matches[0] ?? {});
}

export const withVoucher = ({ vouchers = [] }, code) => unionBy(vouchers, [code], cleanCode);
export const withoutVoucher = ({ vouchers = [] }, code) =>
  differenceBy(vouchers, [code], cleanCode);
