import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { freeSeats } from '../bookings/seats.js';

// Packing is NP-hard. Past this many steps the best seating found so far is the answer.
const MOST_STEPS = 4000;

/** fill[i][n] is the most guests that parties i onwards can put in n seats, taken whole. */
function fillTable(sizes, mostSeats) {
  const fill = [Array(mostSeats + 1).fill(0)];
  for (const size of [...sizes].reverse()) {
    const [later] = fill;
    fill.unshift(
      later.map((n, seats) => (seats < size ? n : Math.max(n, size + later[seats - size]))),
    );
  }
  return fill;
}

/** Branch and bound. Gives each size, largest first, the index of its boat or null. */
function pack(sizes, gaps) {
  const fill = fillTable(sizes, Math.max(0, ...gaps));
  const usable = (index, free) => sumBy(free, (seats) => fill[index][seats]);
  const tried = new Set();
  let best = { seated: -1 };

  function place(choices, free, seated, waiting) {
    const index = choices.length;
    if (seated + Math.min(waiting, usable(index, free)) <= best.seated) return;
    if (index === sizes.length) {
      best = { seated, choices };
      return;
    }
    const position = `${index}:${sortBy(free)}`;
    if (tried.has(position) || tried.size > MOST_STEPS) return;
    tried.add(position);

    const size = sizes[index];
    const options = free
      .map((_, boat) => ({ boat, after: free.map((n, at) => (at === boat ? n - size : n)) }))
      .filter(({ boat, after }) => after[boat] >= 0);
    const leastWasteFirst = sortBy(
      options,
      ({ after }) => -usable(index + 1, after),
      ({ boat }) => free[boat],
    );
    for (const { boat, after } of leastWasteFirst) {
      place([...choices, boat], after, seated + size, waiting - size);
    }
    place([...choices, null], free, seated, waiting - size);
  }

  place([], gaps, 0, sumBy(sizes));
  return best.choices;
}

/**
 * Seats as many guests as possible in the boats' free seats, keeping parties whole.
 * If the first boat has room for everyone, they stay together on it.
 */
export function planReseating(parties, boats) {
  const largestFirst = sortBy(parties, (party) => -party.partySize);
  const sizes = largestFirst.map((party) => party.partySize);
  const gaps = boats.map(freeSeats);
  const choices = pack(sizes, gaps[0] >= sumBy(sizes) ? [gaps[0]] : gaps);
  const placed = largestFirst.map((party, index) => ({
    ...party,
    boatId: boats[choices[index]]?.boatId ?? null,
  }));
  return {
    moves: placed.filter((party) => party.boatId),
    unseated: placed.filter((party) => !party.boatId),
  };
}
