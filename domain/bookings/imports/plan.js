// Decides what becomes of the entries that would add or change a booking.
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import reject from 'lodash/reject.js';
import remove from 'lodash/remove.js';
import sortBy from 'lodash/sortBy.js';
import { PLAN_MESSAGES } from '../../accounts/plan.js';
import { DETAILS } from '../details.js';
import { shareOut } from '../parties.js';
import { TOO_MANY_CHILDREN } from '../schemas.js';
import { settled } from './entries.js';
import { createSeating } from './seating.js';

const LABELS = { slot: 'Trip', boat: 'Boat', status: 'Status', partySize: 'Party size' };
const MOST_ROUNDS = 5;
const SHARED_OUT = ['children', 'infants', 'guestNames'];

const movesSeats = ({ changes }) => Object.keys(LABELS).some((field) => field in changes);
const heldBy = ({ known }) => (known.status === 'confirmed' ? known.parts : []);
const placeOf = (part) => pick(part, 'departureId', 'boatId', 'partySize');
const onlyShrinks = ({ changes, known }) =>
  !changes.slot && !changes.boat && changes.partySize < known.party.partySize;
const isProblem = ({ outcome }) => outcome === 'problem';

function describe(changes) {
  const labels = Object.keys(changes).map((field) => LABELS[field] ?? DETAILS[field].label);
  return `Changes: ${labels.join(', ').toLowerCase()}.`;
}

/** Gives each of the seats to one of the party's bookings, so that its tickets stay good. */
function withIds(seats, parts, newId) {
  const spare = [...parts];
  const staying = seats.map(({ boatId }) => {
    const part = spare.find((each) => each.boatId === boatId);
    return remove(spare, (each) => each === part)[0];
  });
  const taken = seats.map((seat, index) => ({
    ...seat,
    id: (staying[index] ?? spare.shift())?.id ?? newId(),
  }));
  return { taken, spare };
}

function changed(entry, seats, newId) {
  const { known, changes } = entry;
  const details = pick(changes, Object.keys(DETAILS));
  const { taken, spare } = withIds(seats, known.parts, newId);
  const sharedAnew = movesSeats(entry) || SHARED_OUT.some((field) => field in changes);
  const { partyId } = known.parts[0];
  const bookings = shareOut({ ...known.party, ...details, status: 'confirmed' }, taken).map(
    (booking) => ({ ...booking, partyId: partyId ?? booking.partyId }),
  );
  const [kept, added] = partition(bookings, ({ id }) => known.parts.some((part) => part.id === id));
  const placing = ['departureId', 'boatId', 'partySize', 'partyId', 'status', ...SHARED_OUT];
  const edits = [
    ...kept.map((booking) => pick(booking, 'id', Object.keys(details), sharedAnew ? placing : [])),
    ...spare.map(({ id }) => ({ id, status: 'cancelled' })),
  ];
  return { ...settled(entry, 'changed', describe(changes)), bookings, edits, added };
}

function whyNotChanged(entry) {
  const { known, changes } = entry;
  const { children, infants, partySize } = { ...known.party, ...changes };
  if (children + infants > partySize) return `${TOO_MANY_CHILDREN}.`;
  if (movesSeats(entry) && known.parts.some((part) => part.hasBoarded))
    return 'The party has boarded, so change its booking by hand.';
  return changes.slot && !entry.tripIds ? entry.noTrip : null;
}

/** Settles entries one at a time, keeping count of the seats and of the company’s allowance. */
function createPlanner({ departures, company, allowance, newId }) {
  const seating = createSeating(departures, company);
  let allowed = allowance;

  function seat(entry, tripIds, wanted, settle) {
    const { seats, problem } = seating.find(tripIds, wanted);
    if (problem) return settled(entry, 'problem', problem);
    const done = settle(seats);
    if (done.added.length > allowed)
      return { ...settled(entry, 'problem', PLAN_MESSAGES.bookings), isOverPlan: true };
    allowed -= done.added.length;
    seating.take(seats);
    return done;
  }

  function add(entry) {
    const { party, boat: boatName, tripIds } = entry;
    if (!tripIds) return settled(entry, 'problem', entry.noTrip);
    const wanted = { partySize: party.partySize, boatName, mayJoinPrivate: entry.private };
    return seat(entry, tripIds, wanted, (seats) => {
      const bookings = shareOut(party, withIds(seats, [], newId).taken);
      return { ...settled(entry, 'new'), bookings, added: bookings };
    });
  }

  function change(entry, { hasLeftSeats } = {}) {
    const { known, changes } = entry;
    const held = heldBy(entry);
    if (!movesSeats(entry)) return changed(entry, held.map(placeOf), newId);
    if (!hasLeftSeats) seating.free(held);
    if (changes.status === 'cancelled')
      return { ...settled(entry, 'cancelled'), edits: held.map(({ id }) => ({ id, ...changes })) };

    const tripIds = changes.slot ? entry.tripIds : known.parts.map((part) => part.departureId);
    const boatName = changes.slot ? entry.boat : changes.boat;
    const { partySize } = { ...known.party, ...changes };
    const wanted = { partySize, boatName, held, mayJoinPrivate: entry.private || !changes.slot };
    const done = seat(entry, tripIds, wanted, (seats) => changed(entry, seats, newId));
    if (isProblem(done)) seating.take(held);
    return done;
  }

  return { add, change, leaveSeats: (entry) => seating.free(heldBy(entry)) };
}

/**
 * Parties that change seats all leave theirs first, so that two can swap. One that then finds none
 * must keep its own, so it is put among the `others` and the rest start again.
 */
function changeTogether(entries, facts) {
  // A party that only shrinks takes its own seats back before anyone else can.
  let movers = partition(entries.filter(movesSeats), onlyShrinks).flat();
  for (let round = 1; ; round++) {
    const planner = createPlanner(facts);
    movers.forEach(planner.leaveSeats);
    const changes = movers.map((entry) => planner.change(entry, { hasLeftSeats: true }));
    if (!changes.some(isProblem)) return { planner, changes, others: difference(entries, movers) };
    movers = round < MOST_ROUNDS ? movers.filter((_, index) => !isProblem(changes[index])) : [];
  }
}

/** A change that does not fit is tried again while others go through, since they may free seats. */
function changeSingly(entries, planner, round = 1) {
  const changes = entries.map((entry) => planner.change(entry));
  const stuck = entries.filter((_, index) => isProblem(changes[index]));
  if (stuck.length === entries.length || round === MOST_ROUNDS) return changes;
  return [...reject(changes, isProblem), ...changeSingly(stuck, planner, round + 1)];
}

/** New rows that share a party key are the parts of one split party. */
function linkParts(entries) {
  const keyed = entries.filter(({ outcome, partyKey }) => outcome === 'new' && partyKey);
  for (const rows of Object.values(groupBy(keyed, 'partyKey'))) {
    const parts = rows.flatMap(({ bookings }) => bookings);
    if (parts.length > 1) for (const part of parts) part.partyId = parts[0].id;
  }
}

/**
 * Settles every entry that is still open. Those that go in have `added` bookings and `edits`.
 * Parties that are booked already come first, and then the rows in their order.
 *
 * @param {object} facts
 * @param {object[]} facts.departures Every trip that the entries leave or join.
 * @param {number} facts.allowance How many more bookings the company's plan has room for.
 */
export function planEntries(entries, facts) {
  const judged = entries.map((entry) => {
    const problem = !entry.outcome && entry.known && whyNotChanged(entry);
    return problem ? settled(entry, 'problem', problem) : entry;
  });
  const [done, open] = partition(judged, 'outcome');
  const [known, unknown] = partition(open, 'known');
  const { planner, changes, others } = changeTogether(known, facts);
  const later = changeSingly(others, planner);
  const added = unknown.map(planner.add);
  linkParts(added);
  return sortBy([...done, ...changes, ...later, ...added], 'line');
}
