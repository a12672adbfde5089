import deburr from 'lodash/deburr.js';
import { cleanCode, isTicketCode } from './codes.js';

const PHONE = /^[\d\s+()./-]+$/;

const digitsOf = (text) => text.replace(/\D/g, '');

const fold = (text) =>
  deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/['’ʼ`]/g, '');

/** What a booking is found by. The server stores it; a device works it out from the manifest. */
export const searchText = ({ guestName, guestEmail, guestPhone }) =>
  fold([guestName, guestEmail, guestPhone && digitsOf(guestPhone)].filter(Boolean).join(' '));

/** The pieces that must all occur in a searchText, in any order. */
export function searchWords(typed) {
  // The leading zero of a national number is absent from its international form.
  const words = PHONE.test(typed)
    ? [digitsOf(typed).replace(/^0+(?=\d{4})/, '')]
    : fold(typed).split(/[\s,-]+/);
  return words.filter(Boolean);
}

/** Gives a test of any text, such as a time zone's name, against what was typed. */
export function textMatcher(typed) {
  const words = searchWords(typed);
  return (text) => words.every((word) => fold(text).includes(word));
}

const foldedBookings = new WeakMap();

/** Gives a test of a booking against a typed name, phone, email or start of a ticket code. */
export function bookingMatcher(typed) {
  const words = searchWords(typed);
  const code = cleanCode(typed);
  return (booking) => {
    if (code.length >= 4 && booking.ticketCode?.startsWith(code)) return true;
    if (!foldedBookings.has(booking)) foldedBookings.set(booking, searchText(booking));
    return words.every((word) => foldedBookings.get(booking).includes(word));
  };
}

export function typedTicketCode(typed) {
  const code = cleanCode(typed);
  return isTicketCode(code) ? code : null;
}
