import seedrandom from 'seedrandom';

export function createRandom(seed) {
  const random = seedrandom(String(seed));
  const upTo = (most) => 1 + Math.floor(random() * most);
  return { upTo, chance: (odds) => random() < odds, pick: (list) => list[upTo(list.length) - 1] };
}
