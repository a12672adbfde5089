import { openURL } from 'expo-linking';
import { withPlainDigits } from '#domain/bookings/phones.js';
import { withoutInvisibles } from '#domain/codes.js';

/** The first number in a phone as it was typed, such as "+44 (0)7700 900123 room 12". */
function numberIn(phone) {
  const plain = withPlainDigits(withoutInvisibles(phone).normalize('NFKC'));
  const withoutTrunkZero = plain.replace(/(\+\d+\s*)\(0\)/, '$1');
  const [number] = /\+?\d[\d\s()./\u2010-\u2015-]*/.exec(withoutTrunkZero) ?? [''];
  return number.replace(/[^\d+]/g, '');
}

export const dial = (phone) => openURL(`tel:${numberIn(phone)}`);

/** Opens the phone's messages app. Android looks for the words after a "?", and iOS after a "&". */
export const composeText = (phone, words) =>
  openURL(`sms:${numberIn(phone)}?&body=${encodeURIComponent(words)}`);
