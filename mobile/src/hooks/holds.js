import sumBy from 'lodash/sumBy.js';
import { LIMITS } from '#domain/fields.js';
import * as holds from '@/services/holds';
import { online, submit } from './behaviours';

export const createHold = online(holds.create);
export const createHoldSeries = online(holds.createSeries);
export const releaseHold = (hold, options) => submit(holds.release(hold, options));

/**
 * Holds seats for this device at each of `places`, which are `{ departureId, boatId, seats }`. Gives
 * how many `seats` it got on how many `trips`, and fails only if it got none.
 */
export async function keepSeats(places, member) {
  const label = `${member.name}’s phone`.slice(-LIMITS.name);
  const results = await Promise.allSettled(
    places.map((place) => createHold({ ...place, label, forDevice: true })),
  );
  const kept = results.flatMap(({ value }) => value ?? []);
  if (kept.length === 0) throw results[0].reason;
  return { seats: sumBy(kept, 'seats'), trips: kept.length };
}
