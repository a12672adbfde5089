import { MINUTE } from '#domain/time.js';
import { looksRough } from './flag.js';
import { listTripsToForecast, setWeatherFlag } from './queries.js';

async function refreshFlags(deps, after) {
  const trips = await listTripsToForecast(deps.db, after);
  for (const trip of trips) {
    const rough = await looksRough(deps, trip);
    if (rough === trip.weatherFlag) continue;
    await setWeatherFlag(deps.db, trip, rough);
    deps.live.publish(trip.companyId, [{ topic: 'departure', payload: { id: trip.id } }]);
  }
  if (trips.length) return refreshFlags(deps, trips.at(-1));
}

export const jobs = [{ name: 'Refresh weather flags', every: 30 * MINUTE, run: refreshFlags }];
