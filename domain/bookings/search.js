import deburr from 'lodash/deburr.js';
import { cleanCode, isTicketCode, withoutInvisibles } from '../codes.js';

const PHONE = /^[\d\s+()./-]+$/;
const MAIL_DOMAIN = /@\S+/;

const digitsOf = (text) => text.replace(/\D/g, '');

// With the domain, "Mai" would find everyone at gmail.com.
const withoutDomain = (text) => text.replace(MAIL_DOMAIN, '@');

const fold = (text) =>
  deburr(withoutInvisibles(text).normalize('NFKD'))
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/['’ʼ`]/g, '')
    .replace(/[\s,/_()\u2010-\u2015-]+/g, ' ');

const searchable = (...texts) => texts.map((text) => (text ? ` ${fold(text)}` : '')).join('');

/** What a booking is found by. The server stores it; a device works it out from the manifest. */
export const searchText = ({ guestName, guestEmail, guestPhone }) =>
  searchable(
    guestName,
    guestEmail && withoutDomain(guestEmail),
    guestPhone && digitsOf(guestPhone),
  );

/** The pieces that must all occur in a searchText, in any order. */
export function searchWords(typed) {
  const folded = fold(withoutDomain(typed));
  // The leading zero of a national number is absent from its international form.
  const words = PHONE.test(folded)
    ? [digitsOf(folded).replace(/^0+(?=\d{4})/, '')]
    : folded.split(' ');
  // One or two letters must start a word, or "Li" would be lost among Olivia and William.
  return words.filter(Boolean).map((word) => word.replace(/^[a-z]{1,2}$/, ' $&'));
}

/** What the guest's email or name must also hold, if a domain was typed. */
export const typedDomain = (typed) =>
  MAIL_DOMAIN.exec(withoutInvisibles(typed).toLowerCase())?.[0] ?? '';

/** Gives a test of any text, such as a time zone's name, against what was typed. */
export function textMatcher(typed) {
  const words = searchWords(typed);
  return (text) => words.every((word) => searchable(text).includes(word));
}

const foldedBookings = new WeakMap();

/** Gives a test of a booking against a typed name, phone, email or start of a ticket code. */
export function bookingMatcher(typed) {
  const words = searchWords(typed);
  const domain = typedDomain(typed);
  const code = cleanCode(typed);
  return (booking) => {
    if (code.length >= 4 && booking.ticketCode?.startsWith(code)) return true;
    if (!foldedBookings.has(booking)) foldedBookings.set(booking, searchText(booking));
    const text = foldedBookings.get(booking);
    return (
      words.every((word) => text.includes(word)) && (text + booking.guestEmail).includes(domain)
    );
  };
}

export function typedTicketCode(typed) {
  const code = cleanCode(typed);
  return isTicketCode(code) ? code : null;
}
