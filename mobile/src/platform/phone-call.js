import { openURL } from 'expo-linking';

/** Dials the first number in a phone as it was typed, such as "+44 (0)7700 900123 room 12". */
export function dial(phone) {
  const [number] = /\+?\d[\d\s()./-]*/.exec(phone.replace(/(\+\d+\s*)\(0\)/, '$1')) ?? [''];
  return openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
}
