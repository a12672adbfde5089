import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { costOf, LEFT_OUT } from './cost.js';

// Past this many steps, the best seating found so far is the answer.
const MOST_STEPS = 20_000;

/** fill[i][n] is the most guests that parties i onwards can put in n seats, taken whole. */
function fillTable(parties, mostSeats) {
  const fill = [Array(mostSeats + 1).fill(0)];
  for (const { size } of [...parties].reverse()) {
    const [later] = fill;
    fill.unshift(
      later.map((n, seats) => (seats < size ? n : Math.max(n, size + later[seats - size]))),
    );
  }
  return fill;
}

/** Branch and bound: a cheaper Seating than the one known, or else that one. */
export function searchAll(parties, allGaps, known) {
  // Of n parties, the others fill at most n - 1 gaps, so each need try only its n nearest.
  const options = parties.map((party) =>
    sortBy(
      allGaps.filter(({ free }) => free >= party.size),
      (gap) => costOf(party, gap),
    ).slice(0, parties.length),
  );
  const gaps = [...new Set(options.flat())];
  const free = new Map(gaps.map((gap) => [gap, gap.free]));
  const fill = fillTable(parties, Math.max(0, ...free.values()));
  const reached = new Map();
  let best = { seating: known, cost: sumBy(parties, (party) => costOf(party, known.get(party))) };
  let steps = 0;

  const withRoom = (index) => options[index].filter((gap) => free.get(gap) >= parties[index].size);

  function leastCostFrom(index) {
    let [guests, eachAlone] = [0, 0];
    for (let later = index; later < parties.length; later++) {
      guests += parties[later].size;
      eachAlone += costOf(parties[later], withRoom(later)[0]);
    }
    const seatable = sumBy(gaps, (gap) => fill[index][free.get(gap)]);
    return Math.max(eachAlone, (guests - seatable) * LEFT_OUT);
  }

  function place(index, chosen, cost) {
    if (++steps > MOST_STEPS || cost + leastCostFrom(index) >= best.cost) return;
    if (index === parties.length) {
      best = { seating: new Map(chosen), cost };
      return;
    }
    const position = `${index} ${[...free.values()]}`;
    if (reached.get(position) <= cost) return;
    reached.set(position, cost);

    const party = parties[index];
    for (const gap of withRoom(index)) {
      free.set(gap, free.get(gap) - party.size);
      place(index + 1, [...chosen, [party, gap]], cost + costOf(party, gap));
      free.set(gap, free.get(gap) + party.size);
    }
    place(index + 1, chosen, cost + costOf(party));
  }

  place(0, [], 0);
  return best.seating;
}
