// What single cells mean, other than dates and times.
import { withPlainDigits } from '../phones.js';
import { fold } from '../search.js';

/** Takes off what keeps a spreadsheet from reading text as a number or a formula. */
export const cleanCell = (cell) =>
  cell
    .replace(/^[\s\u200b-\u200f\u202a-\u202e]+|\0/g, '')
    .trimEnd()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@(-])/, '');

/** How names of activities, boats and statuses are compared. */
export const nameKey = (name) =>
  fold(name.replaceAll('&', ' and '))
    .replace(/[\s\p{P}\p{Sm}]+/gu, ' ')
    .trim();

/** What people put in a cell to say that there is nothing to put. */
export const isNothing = (cell) =>
  /^([-–—?]*|#?n\/?a|none|no (e-?mail|phone)|null|nil|unknown)$/i.test(cell);

/** A long number that a spreadsheet has rounded for show, such as 4.47701E+11. */
export const hasLostDigits = (cell) => /^\d([.,]\d+)?E\+\d+$/i.test(cell);

export function readCount(cell) {
  const text = withPlainDigits(cell.normalize('NFKC'));
  const [, number] =
    /^x?(\d{1,4})(?:[.,]0{1,2})?\s*(?:x|p|pax|ppl|people|persons?|guests?)?$/i.exec(text) ?? [];
  return number ? Number(number) : null;
}

const GROUP =
  /(\d{1,4})\s*x?\s*(?:(adult|senior|youth|student)|(child(?:ren)?|kid)|(infant|baby|babie))s?/gi;

/** A party in words, such as "2 adults, 1 child". */
export function readGroups(cell) {
  if (!/^([\s,;+&/]|and)*$/i.test(cell.replace(GROUP, ''))) return null;
  const party = { partySize: 0, children: 0, infants: 0 };
  for (const [, number, , child, infant] of cell.matchAll(GROUP)) {
    party.partySize += Number(number);
    if (child || infant) party[child ? 'children' : 'infants'] += Number(number);
  }
  return party.partySize > 0 ? party : null;
}

const CANCELLED =
  /^((booking )?cancell?ed( by .*)?|cancel|cxl|refunded|void(ed)?|declined|rejected|expired|deleted|cancelad[oa]|annulee?|storniert)$/;
const CONFIRMED =
  /^(|confirmed|booked|amended|modified|changed|updated|rescheduled|new|active|accepted|ok|valid|reserved|(un|pre)?paid|completed?|checked in|confirmad[oa]|confirmee?|bestatigt)$/;

/** Null for a status that the Owner must explain, such as "Waiting list". */
export function readStatus(key) {
  if (CANCELLED.test(key)) return 'cancelled';
  return CONFIRMED.test(key) ? 'confirmed' : null;
}

export function readYesOrNo(key) {
  if (/^(y|yes|true|1|x|si|oui|ja|sim)$/.test(key)) return true;
  return /^(|n|no|false|0|non|nein|nao)$/.test(key) ? false : null;
}

/** A comma parts names only where nothing surer does, since it may stand inside one. */
export const readList = (cell) =>
  cell
    .split([/\n/, /[;|]/].find((mark) => mark.test(cell)) ?? ',')
    .map((name) => name.trim())
    .filter(Boolean);

export const writeList = (names) =>
  names.length === 1 && names[0].includes(',') ? `${names[0]};` : names.join('; ');
