import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { customAlphabet } from 'nanoid';
import { CODE_ALPHABET } from '#domain/codes.js';

// 16 MB for each hash under way, which a small server can afford.
export const PASSWORD_COST = { N: 2 ** 14, r: 8, p: 5 };

export const randomCode = customAlphabet(CODE_ALPHABET);
export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

// Keyboards differ in how they compose accented letters.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, cost);

const format = (salt, key) =>
  [
    'scrypt',
    PASSWORD_COST.N,
    PASSWORD_COST.r,
    PASSWORD_COST.p,
    salt,
    key.toString('base64url'),
  ].join('$');

export async function hashPassword(password) {
  const salt = randomToken(16);
  return format(salt, await derive(password, salt, PASSWORD_COST));
}

/** Takes as long with no stored hash, so that timing does not tell which emails have accounts. */
export async function passwordMatches(password, stored) {
  const [, N, r, p, salt, key] = (stored ?? format('', randomBytes(32))).split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
