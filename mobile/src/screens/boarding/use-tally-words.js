import { tally } from '#domain/boarding/aboard.js';
import { youngGuests } from '#domain/boarding/lists/passengers.js';
import { boatProblems } from '#domain/boarding/problems.js';
import { isOverdue, sailingOf } from '#domain/boarding/sailings.js';
import { keptSeats } from '#domain/bookings/holds.js';
import { freeSeats, isOpen } from '#domain/bookings/seats.js';
import { formatTimeOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import { useNow, useSession } from '@/hooks/device';

const worstTone = (problems) =>
  ['red', 'amber'].find((tone) => problems.some((problem) => problem.tone === tone));

function sailingWords(sailing, { company, now }) {
  const { out, back, dueAt, backAt } = sailing;
  if (!back) {
    const progress = `Due back ${formatTimeOf(dueAt, company)}`;
    const state = isOverdue(sailing, now) ? { unit: 'overdue', tone: 'red' } : { unit: 'at sea' };
    return { figure: out.guests, progress, ...state };
  }
  if (back.guests === null)
    return { figure: out.guests, unit: 'sailed', progress: 'Return not counted' };
  const figure = out ? `${back.guests}/${out.guests}` : back.guests;
  return { figure, unit: 'back', progress: `Ashore at ${formatTimeOf(backAt, company)}` };
}

/** A boat's count as `figure` and `unit`, such as "8/12 aboard", with its `tone` and more to say. */
export function useTallyWords(manifest, boat) {
  const { company, deviceId } = useSession();
  const now = useNow();
  const sailing = sailingOf(manifest, boat.boatId);
  const tone = worstTone(boatProblems(manifest, boat.boatId));
  const { aboard, expected, toCome, ...ages } = tally(manifest, boat.boatId);
  const young = youngGuests(ages).join(' · ');

  if (sailing) return { tone, young, ...sailingWords(sailing, { company, now }) };
  if (manifest.departure.status === 'cancelled' || boat.takenOff) {
    const progress = boat.takenOff ? 'Taken off this trip' : 'Trip cancelled';
    return { figure: aboard, unit: 'aboard', tone, progress };
  }
  if (aboard > boat.capacity) {
    const progress = `${aboard - boat.capacity} too many aboard`;
    return { figure: aboard, unit: `on ${count(boat.capacity, 'seat')}`, tone, progress, young };
  }
  const boarding = {
    figure: `${aboard}/${Math.max(expected, aboard + toCome)}`,
    unit: 'aboard',
    young,
  };
  if (boat.outOfService) return { ...boarding, tone: 'red', progress: 'Out of service' };
  const kept = keptSeats(boat, deviceId);
  const progress = isOpen(manifest.departure)
    ? `${toCome} to come · ${freeSeats(boat)} free${kept ? ` · ${kept} kept` : ''}`
    : 'No cast-off logged';
  return { ...boarding, progress };
}
