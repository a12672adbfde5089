/** Leaves out 0, O, 1, I and L, which people confuse when they read a code aloud or type it. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const TICKET_CODE_LENGTH = 16;
export const INVITE_CODE_LENGTH = 6;

const TICKET_CODE = new RegExp(`^[${CODE_ALPHABET}]{${TICKET_CODE_LENGTH}}$`);

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
export const isStorable = (text) => !/[\0\uD800-\uDFFF]/u.test(text);

/** Text pasted from a chat, an email or the contacts brings direction marks and soft breaks. */
export const withoutInvisibles = (typed) =>
  typed.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '');

// Phones and mail clients turn hyphens into all manner of dashes.
export const cleanCode = (typed) =>
  withoutInvisibles(typed)
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();

export const isTicketCode = (code) => TICKET_CODE.test(code);

export const groupedCode = (code) => code.match(/.{1,4}/g).join('-');

/** A ticket code made from the random bits of a UUID that is used for nothing else. */
export function ticketCodeFrom(uuid) {
  const base = CODE_ALPHABET.length;
  const digits = BigInt(`0x1${uuid.replace(/-/g, '')}`).toString(base);
  return [...digits.slice(-TICKET_CODE_LENGTH)]
    .map((digit) => CODE_ALPHABET[parseInt(digit, base)])
    .join('');
}
