// Brings a device's copy of a reply up to date by sending only the records that differ, with no
// state on the server. Both sides cut the JSON text into pieces, one for each record, and deal them
// into buckets by id. The device sends a checksum for each bucket, and gets the buckets that differ.
import sumBy from 'lodash/sumBy.js';

const RECORD_START = /(?=\{"id":")/;
const ID_END = '{"id":"'.length + 36;
const PIECES_PER_BUCKET = 3;
const MOST_BUCKETS = 256;
const SUM_LENGTH = 3;

export const MOST_SUMS_LENGTH = MOST_BUCKETS * SUM_LENGTH;

/**
 * @typedef {object} Patch
 * @property {number[]} stale The buckets whose pieces the device drops.
 * @property {(string | number)[]} steps New text, or how many of its other pieces come next.
 * @property {number} check The hash of the result.
 */

// FNV-1a, since a phone has no synchronous hash of its own.
function hash(text) {
  let value = 0x811c9dc5;
  for (let at = 0; at < text.length; at++)
    value = Math.imul(value ^ text.charCodeAt(at), 0x1000193);
  return value >>> 0;
}

const bucketOf = (piece, buckets) => hash(piece.slice(0, ID_END)) % buckets;

function deal(pieces, count) {
  const buckets = Array.from({ length: count }, () => []);
  for (const piece of pieces) buckets[bucketOf(piece, count)].push(piece);
  return buckets;
}

const shortSum = (total) => total.toString(36).padStart(SUM_LENGTH, '0').slice(-SUM_LENGTH);

/** What a device tells the server about its copy. */
export function summarize(text) {
  const pieces = text.split(RECORD_START);
  const count = Math.min(Math.ceil(pieces.length / PIECES_PER_BUCKET), MOST_BUCKETS);
  return deal(pieces, count)
    .map((bucket) => shortSum(sumBy(bucket, hash)))
    .join('');
}

/** @returns {Patch} What turns the copy that gave `sums` into `text`. */
export function makePatch(text, sums) {
  const pieces = text.split(RECORD_START);
  const stale = [];
  const toSend = new Set(
    deal(pieces, Math.ceil(sums.length / SUM_LENGTH)).flatMap((bucket, index) => {
      const isTheirs = (total) => sums.startsWith(shortSum(total), index * SUM_LENGTH);
      const total = sumBy(bucket, hash);
      if (isTheirs(total)) return [];
      const added = bucket.find((piece) => isTheirs(total - hash(piece)));
      if (!added) stale.push(index);
      return added ?? bucket;
    }),
  );
  const steps = [];
  for (const piece of pieces) {
    const step = toSend.has(piece) ? piece : 1;
    steps.push(typeof steps.at(-1) === typeof step ? steps.pop() + step : step);
  }
  return { stale, steps, check: hash(text) };
}

/** Gives nothing if the result would be wrong, as when unchanged records have changed places. */
export function applyPatch(copy, sums, { stale, steps, check }) {
  const buckets = sums.length / SUM_LENGTH;
  const dropped = new Set(stale);
  const kept = copy.split(RECORD_START).filter((piece) => !dropped.has(bucketOf(piece, buckets)));
  let taken = 0;
  const text = steps
    .map((step) => (typeof step === 'string' ? step : kept.slice(taken, (taken += step)).join('')))
    .join('');
  return hash(text) === check ? text : undefined;
}
