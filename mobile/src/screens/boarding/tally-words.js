import { tally } from '#domain/boarding/aboard.js';
import { youngGuests } from '#domain/boarding/lists/passengers.js';
import { boatProblems } from '#domain/boarding/problems.js';
import { sailingOf } from '#domain/boarding/sailings.js';
import { freeSeats } from '#domain/bookings/seats.js';
import { count } from '#domain/words.js';

export const worstTone = (problems) =>
  ['red', 'amber'].find((tone) => problems.some((problem) => problem.tone === tone));

function sailingWords({ out, back }) {
  if (!back) return { figure: out.guests, unit: 'at sea' };
  if (back.guests === null) return { figure: out?.guests, unit: 'sailed' };
  return { figure: out ? `${back.guests}/${out.guests}` : back.guests, unit: 'back' };
}

/** A boat's count as `figure` and `unit`, such as "8/12 aboard", with its `tone` and more to say. */
export function tallyWords(manifest, boat) {
  const sailing = sailingOf(manifest, boat.boatId);
  const tone = worstTone(boatProblems(manifest, boat.boatId));
  const { aboard, expected, toCome, ...ages } = tally(manifest, boat.boatId);
  const young = youngGuests(ages).join(' · ');

  if (sailing) return { ...sailingWords(sailing), tone, young };
  if (manifest.departure.status === 'cancelled' || boat.takenOff) {
    const progress = boat.takenOff ? 'Taken off this trip' : 'Trip cancelled';
    return { figure: aboard, unit: 'aboard', tone, progress };
  }
  if (aboard > boat.capacity) {
    const progress = `${aboard - boat.capacity} too many aboard`;
    return { figure: aboard, unit: `on ${count(boat.capacity, 'seat')}`, tone, progress, young };
  }
  const progress = `${toCome} to come · ${freeSeats(boat)} free`;
  return {
    figure: `${aboard}/${Math.max(expected, aboard + toCome)}`,
    unit: 'aboard',
    tone,
    progress,
    young,
  };
}
