import { expect, test } from 'vitest';
import { createRandom } from '#testing/random.js';
import { overlaps, tripSpan } from '../time.js';
import { clashesAmong, pushedAlong } from './clashes.js';
import { shifted, timesEvery } from './timetable.js';

const ride = (id, start, boats) => ({
  id,
  boats,
  status: 'scheduled',
  ...tripSpan({ ...start, durationMin: 30 }, 'UTC'),
});

const shareABoat = (a, b) =>
  a.boats.some(({ boatId }) => b.boats.some((boat) => boat.boatId === boatId));
const anyClash = (trips) =>
  trips.some((a) => trips.some((b) => a !== b && overlaps(a, b) && shareABoat(a, b)));

test('shifting the rides that are pushed along clears every clash, and none of them can be spared', () => {
  const random = createRandom(13);
  for (let day = 0; day < 80; day++) {
    const rides = timesEvery(30, '09:00', '17:00')
      .filter(() => random.chance(0.8))
      .map((time) =>
        ride(
          time,
          { date: '2040-06-01', time },
          random.pick([['a'], ['b'], ['a', 'b']]).map((boatId) => ({ boatId })),
        ),
      );
    const late = random.pick(rides);
    const minutes = random.pick([-45, -10, 15, 30, 75]);
    const shift = (trip) => ride(trip.id, shifted(trip, minutes), trip.boats);
    const dayWith = (ids) =>
      rides.map((trip) => (trip === late || ids.includes(trip.id) ? shift(trip) : trip));

    const pushed = pushedAlong(
      [shift(late)],
      rides.filter((trip) => trip !== late),
      minutes,
    );
    expect([anyClash(dayWith(pushed)), clashesAmong(dayWith(pushed))]).toEqual([false, []]);
    for (const spared of pushed) {
      const without = dayWith(pushed.filter((id) => id !== spared));
      expect([anyClash(without), clashesAmong(without).length > 0]).toEqual([true, true]);
    }
  }
});
