// A zone's offsets from UTC. Runtimes carry rules that go stale, so the server ships its own and
// sends each company's to its devices.
import memoize from 'lodash/memoize.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';

/**
 * @typedef {object} ZoneRules
 * @property {string} version The release of the IANA database, such as 2026f.
 * @property {number[]} changes When the clocks change, in minutes since 1970.
 * @property {number[]} offsets Minutes ahead of UTC before each change, and after the last.
 */

const learnt = new Map();
let shipped = null;

/** For the server, which has every zone: `rulesFor(name)` gives its ZoneRules or null. */
export function shipZones(rulesFor) {
  shipped = rulesFor;
}

/** For a device, which has only its company's zone. */
export function learnZone({ timeZone, zoneRules }) {
  if (zoneRules) learnt.set(timeZone, zoneRules);
}

/** A device may not know a zone that exists, so it leaves the question to the server. */
export const isTimeZone = (name) => !shipped || Boolean(shipped(name));

export const offsetByRules = (millis, { changes, offsets }) =>
  offsets[sortedLastIndex(changes, millis / 60_000)];

// Plain digits are the only output of Intl that is the same on Hermes, in browsers and in Node.
const digitsIn = memoize((timeZone) => {
  const numeric = ['year', 'month', 'day', 'hour', 'minute'].map((field) => [field, 'numeric']);
  const options = { hour12: false, ...Object.fromEntries(numeric) };
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    // A phone that does not know the name is most likely set to the jetty's own time.
    return new Intl.DateTimeFormat('en-US', options);
  }
});

/** By the runtime's rules. Version 0.1.0 used these, and what it stored comes with no others. */
export function offsetByRuntime(millis, timeZone) {
  const digits = digitsIn(timeZone).format(new Date(millis)).match(/\d+/g);
  const [month, day, year, hour, minute] = digits.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / 60_000 - Math.floor(millis / 60_000);
}

/** Minutes ahead of UTC. */
export function offsetAt(millis, timeZone) {
  const rules = learnt.get(timeZone) ?? shipped?.(timeZone);
  return rules ? offsetByRules(millis, rules) : offsetByRuntime(millis, timeZone);
}
