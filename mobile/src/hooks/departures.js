import { addDays, KEPT_DAYS, runsBetween, wallClock } from '#domain/time.js';
import * as departures from '@/services/departures';
import { derived, online, useRead, useWrites } from './behaviours';
import { useSession, useWorkspace } from './device';

/** Reads the days that the device keeps anyway if they cover the range, or else `ranged`. */
export function useKeptDays({ kept, days, ranged }, { from, to }) {
  const { timeZone, today } = useSession();
  const cached = useRead(kept);
  const first = cached.fetchedAt ? wallClock(cached.fetchedAt, timeZone).date : today;
  const covered = from >= first && to < addDays(first, days);
  const other = useRead(ranged, { enabled: !covered });
  return covered ? cached : other;
}

export function useDepartures(range) {
  const { view } = useWorkspace();
  const reads = {
    kept: departures.schedule(),
    days: KEPT_DAYS.manifests,
    ranged: departures.between(range),
  };
  const written = new Set(
    useWrites().flatMap((write) => write.changes.map(({ departureId }) => departureId)),
  );
  // Only a manifest can say which queued bookings the server's count has taken in.
  const withQueued = (trip) =>
    (written.has(trip.id) && view(departures.manifest(trip.id))?.departure) || trip;
  return derived(useKeptDays(reads, range), (trips) =>
    trips.filter((trip) => runsBetween(trip, range.from, range.to)).map(withQueued),
  );
}

export const useDeparturesOn = (date) => useDepartures({ from: date, to: date });
export const useCalendar = (range) => useRead(departures.calendar(range));
export const useManifest = (id) => useRead(departures.manifest(id), { enabled: Boolean(id) });

export const addDeparture = online(departures.add);
export const addSeries = online(departures.addSeries);
export const editDeparture = online(departures.edit);
export const postponeDeparture = online(departures.postpone);
export const cancelDeparture = online(departures.cancel);
