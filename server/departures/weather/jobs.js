import { MINUTE } from '#domain/time.js';
import { looksRough } from './flag.js';
import { listComingTrips, setWeatherFlag } from './queries.js';

async function refreshFlags(parts, after) {
  const trips = await listComingTrips(parts.db, after);
  for (const trip of trips) {
    const rough = await looksRough(parts, trip);
    if (rough === trip.weatherFlag) continue;
    await setWeatherFlag(parts.db, trip, rough);
    parts.live.publish(trip.companyId, [{ topic: 'departure', payload: { id: trip.id } }]);
  }
  if (trips.length) return refreshFlags(parts, trips.at(-1));
}

export const jobs = [{ name: 'Refresh weather flags', every: 30 * MINUTE, run: refreshFlags }];
