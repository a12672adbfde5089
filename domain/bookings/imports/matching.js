// Finds the booking that each entry stands for, and what the entry would change about it.
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { partyKey, wholeParty } from '../parties.js';
import { nameKey } from './cells.js';
import { settled } from './entries.js';

// So that thousands of rows under one name do not each look at all the others.
const MOST_COMPARED = 300;

/** A spreadsheet drops a number's leading zeros. The index on references has the same rule. */
export const referenceKey = (reference) => reference.toUpperCase().replace(/^[#0]+/, '');

const byReference = ({ reference }) => reference && `#${referenceKey(reference)}`;
const byGuest = (trip, { guestName }) => trip && guestName && `${trip} ${nameKey(guestName)}`;

/** What a row is known by from one import to the next, the surest first. */
export const keysOf = ({ party, slot }) =>
  [byReference(party), byGuest(slot, party)].filter(Boolean);

/** A row as it is remembered. A cancelled one says nothing else that counts. */
export const rowFields = ({ status, slot, boat, party }) =>
  status === 'cancelled' ? { status } : { status, slot, ...(boat && { boat }), ...party };

function withoutRepeats(entries) {
  const firstLines = new Map();
  return entries.map((entry) => {
    if (entry.outcome || entry.status === 'cancelled') return entry;
    const { party, activityName, partyKey: part, boat, line } = entry;
    const reference = byReference(party);
    const facts = reference ? [reference, party.source, activityName, boat] : [rowFields(entry)];
    const key = JSON.stringify(part ? [part, entry.slot, party.partySize, ...facts] : facts);
    if (!firstLines.has(key)) firstLines.set(key, line);
    const first = firstLines.get(key);
    if (first === line) return entry;
    const same = reference ? `has the same reference, ${party.reference}` : 'is the same';
    return settled(
      entry,
      'problem',
      `Line ${first} ${same}. Make them one row, or tell them apart.`,
    );
  });
}

/** The parts of a split party are one party, unless the file has a row for each. */
function asParties(bookings, rowForEachPart) {
  return Object.values(groupBy(bookings, rowForEachPart ? 'id' : partyKey)).map((all) => {
    const confirmed = all.filter((part) => part.status === 'confirmed');
    const parts = confirmed.length > 0 ? confirmed : all;
    const { id, imported } = all.find((part) => part.imported) ?? parts[0];
    const { status, departureId, boatName } = parts[0];
    return { id, imported, parts, status, departureId, boatName, party: wholeParty(parts) };
  });
}

const sameName = (a, b) => a === b || nameKey(a ?? '') === nameKey(b ?? '');
const isOnTrip = (entry, known) => Boolean(entry.tripIds?.includes(known.departureId));
const lastSeen = (known) => ({ status: known.status, ...known.party, ...known.imported });

/** Two sellers can use one reference for different people. */
function isSameBooking(entry, known) {
  const last = lastSeen(known);
  if (sameName(entry.party.source, last.source)) return true;
  const signs = [
    sameName(entry.party.guestName, last.guestName),
    entry.slot === last.slot || isOnTrip(entry, known),
  ];
  return entry.party.source && last.source ? signs.every(Boolean) : signs.some(Boolean);
}

/** A row that has a reference matches by name only to give it to a booking that has none. */
const canMatchByName = ({ party, status }, known) =>
  !party.reference || (!known.party.reference && status === 'confirmed');

/** Tells apart bookings that share a key, so that the order of the rows does not matter. */
function isAlike(entry, known) {
  const last = lastSeen(known);
  return (
    entry.status === last.status &&
    (entry.slot === last.slot || isOnTrip(entry, known)) &&
    (!entry.boat || sameName(entry.boat, last.boat ?? known.boatName)) &&
    Object.entries(entry.party).every(([field, value]) => !value || isEqual(value, last[field]))
  );
}

function pairUp(entries, parties) {
  const index = new Map();
  for (const known of parties) {
    const { party, imported, departureId } = known;
    const keys = [byReference(party), byGuest(departureId, party)];
    if (imported) keys.push(...keysOf({ party: imported, slot: imported.slot }));
    known.indexedIn = [...new Set(keys.filter(Boolean))].map((key) => {
      if (!index.has(key)) index.set(key, new Set());
      return index.get(key).add(known);
    });
  }

  const pairs = new Map();
  function claim(entry, key, fits) {
    let compared = 0;
    for (const known of pairs.has(entry) ? [] : (index.get(key) ?? [])) {
      if (++compared > MOST_COMPARED) return;
      if (!fits(known)) continue;
      pairs.set(entry, known);
      return known.indexedIn.forEach((set) => set.delete(known));
    }
  }
  const guestKeys = (entry) =>
    [entry.slot, ...(entry.tripIds ?? [])].map((trip) => byGuest(trip, entry.party));
  const ways = [
    [(entry) => [byReference(entry.party)], isSameBooking],
    [guestKeys, canMatchByName],
  ];
  const rounds = [isAlike, (entry) => entry.status === 'confirmed', () => true];
  for (const [keysFor, isSame] of parties.length > 0 ? ways : []) {
    const unpaired = entries
      .filter((entry) => !pairs.has(entry))
      .map((entry) => [entry, keysFor(entry)]);
    for (const isDue of rounds)
      for (const [entry, keys] of unpaired)
        for (const key of keys)
          claim(entry, key, (known) => isDue(entry, known) && isSame(entry, known));
  }
  return pairs;
}

const isBlank = (value) => !value || value.length === 0;

/** The fields in which a row differs both from when it was last imported and from its booking. */
function changesOf(entry, known) {
  const last = known.imported ?? { status: 'confirmed' };
  const news = pickBy(rowFields(entry), (value, field) =>
    field in last ? !isEqual(value, last[field]) : !isBlank(value),
  );
  // A booking that the file brings back is seated afresh, as the row now has it.
  if (news.status === 'confirmed' && known.status === 'cancelled')
    return { ...news, ...pick(rowFields(entry), 'slot', 'partySize', 'children', 'infants') };
  const isSoAlready = {
    slot: () => isOnTrip(entry, known),
    boat: (name) => sameName(name, known.boatName),
    status: (status) => status === known.status,
  };
  return omitBy(
    news,
    (value, field) => isSoAlready[field]?.(value) ?? isEqual(value, known.party[field]),
  );
}

function judge(entry, known) {
  if (!known)
    return entry.status === 'cancelled'
      ? settled(entry, 'skipped', 'Cancelled, and not booked here.')
      : entry;
  const changes = changesOf(entry, known);
  const paired = { ...entry, known, changes };
  if (known.status === 'cancelled' && !changes.status)
    return settled(
      paired,
      'unchanged',
      entry.status === 'confirmed' ? 'It was cancelled here.' : null,
    );
  return Object.keys(changes).length > 0 ? paired : settled(paired, 'unchanged');
}

/** Settles the entries that would change nothing. The others get their `known` party and `changes`, if any. */
export function matchEntries(entries, bookings) {
  const distinct = withoutRepeats(entries);
  const open = distinct.filter((entry) => !entry.outcome);
  const parties = asParties(
    bookings,
    open.some((entry) => entry.partyKey),
  );
  const pairs = pairUp(open, parties);
  return distinct.map((entry) => (entry.outcome ? entry : judge(entry, pairs.get(entry))));
}
