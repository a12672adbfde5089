const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?!\d)\p{Nd}/gu;

// No country's code starts with another's, so its first digits tell its length.
const COUNTRY_CODE =
  /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})(?=\d{4})/;
const TRUNK_ZERO = /^0+(?=\d{4})/;

/** Unicode gives each script's digits ten code points in a row, from zero to nine. */
function valueOf(digit) {
  let below = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - below - 1))) below++;
  return below % 10;
}

export const withPlainDigits = (text) => text.replace(FOREIGN_DIGITS, valueOf);

/** The digits that are dialled: "+44 (0)7700" gives 447700. */
export const phoneDigits = (phone) =>
  withPlainDigits(phone.normalize('NFKC'))
    .replace(/(\d\s*)\(0\)/, '$1')
    .replace(/\D/g, '');

/** What a number's national and international spellings have in common. */
export function nationalNumber(phone) {
  const digits = phoneDigits(phone);
  const international = /[+＋]/.test(phone) || /^(00|[1-9]\d{10})/.test(digits);
  const national = international
    ? digits.replace(TRUNK_ZERO, '').replace(COUNTRY_CODE, '')
    : digits;
  return national.replace(TRUNK_ZERO, '');
}
