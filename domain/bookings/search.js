import deburr from 'lodash/deburr.js';
import { cleanCode, isTicketCode, withoutInvisibles } from '../codes.js';
import { DETAILS } from './details.js';
import { nationalNumber, phoneDigits, withPlainDigits } from './phones.js';

export const MOST_FOUND = 50;

const PHONE = /^[\d\s+()./\u2010-\u2015-]+$/;
const MAIL_DOMAIN = /@\S+/;
const HEBREW_MARKS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]/g;
const ARABIC_MARKS = /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u0640]/g;

// With the domain, "Mai" would find everyone at gmail.com.
const withoutDomain = (text) => text.replace(MAIL_DOMAIN, '@');

const withoutMarks = (text) =>
  /^[ -~]*$/.test(text)
    ? text
    : deburr(withPlainDigits(withoutInvisibles(text).normalize('NFKD')))
        .replace(HEBREW_MARKS, '')
        .replace(ARABIC_MARKS, '');

/** Text without its case, accents, vowel marks and most punctuation, for comparing. */
export const fold = (text) =>
  withoutMarks(text)
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/['’ʼ`]/g, '')
    .replace(/[\s,/_()\u05be\u2010-\u2015-]+/g, ' ');

const searchable = (text) => (text && typeof text === 'string' ? ` ${fold(text)}` : '');

// The other details are found as they were typed.
const SEARCHED_AS = {
  guestEmail: withoutDomain,
  guestPhone: phoneDigits,
  guestNames: (names) => names.join(' '),
  reference: (reference) => `${reference} ${fold(reference).replace(/[ .]/g, '')}`,
};

/** What a booking is found by. The server stores it; a device works it out from the manifest. */
export const searchText = (booking) =>
  Object.keys(DETAILS)
    .filter((field) => booking[field])
    .map((field) => searchable(SEARCHED_AS[field]?.(booking[field]) ?? booking[field]))
    .join('');

/** The pieces that must all occur in a searchText, in any order. */
export function searchWords(typed) {
  const plain = withoutMarks(typed);
  const words = PHONE.test(plain) ? [nationalNumber(plain)] : fold(withoutDomain(plain)).split(' ');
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

/** Gives a test of a booking against typed details or the start of a ticket code. */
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
