// The zone rules that ship with the server. moment-timezone is used only as their data.
import memoize from 'lodash/memoize.js';
import moment from 'moment-timezone';
import { MINUTE } from '#domain/time.js';
import { shipZones } from '#domain/zones.js';

const { tz } = moment;

export const ZONE_RULES_VERSION = tz.dataVersion;

// The dates that the API takes, with a margin.
const [FIRST, LAST] = [Date.UTC(2019, 11), Date.UTC(2100, 1)];

const rulesOf = memoize(({ untils, offsets }) => {
  const [from, to] = [FIRST, LAST].map((bound) => untils.findIndex((until) => until > bound));
  return {
    version: ZONE_RULES_VERSION,
    changes: untils.slice(from, to).map((until) => until / MINUTE),
    // moment counts minutes behind UTC.
    offsets: offsets.slice(from, to + 1).map((behind) => 0 - behind),
  };
});

export function zoneRules(name) {
  const zone = tz.zone(name);
  return zone && rulesOf(zone);
}

shipZones(zoneRules);

/** Each country's zones under their present names. Older names are accepted but not offered. */
export const TIME_ZONES = [
  ...new Set([...tz.countries().flatMap((country) => tz.zonesForCountry(country)), 'UTC']),
].sort();
