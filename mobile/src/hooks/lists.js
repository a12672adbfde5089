import { useQueries } from '@tanstack/react-query';
import { use } from 'react';
import { passengerLists } from '#domain/boarding/lists/passengers.js';
import { pickupsOf } from '#domain/boarding/lists/pickups.js';
import { manifest } from '@/services/departures';
import { derived, InView, together, useWrites } from './behaviours';
import { useMembers } from './crew';
import { useDeparturesOn } from './departures';
import { useSession, useWorkspace } from './device';
import { useBoats } from './fleet';

// The names aboard must never wait for the crew list or a registration number.
export const usePassengerLists = (tripManifest) =>
  passengerLists(tripManifest, {
    company: useSession().company,
    boats: useBoats().data ?? [],
    members: useMembers().data ?? [],
  });

/** A day's pickups, once every manifest is there: a driver's list with a trip missing would mislead. */
export function usePickups(date, options) {
  const { cache, view } = useWorkspace();
  const trips = useDeparturesOn(date);
  const reads = (trips.data ?? [])
    .filter((trip) => trip.date === date && trip.seatsBooked > 0)
    .map(({ id }) => manifest(id));
  const queries = reads.map((read) => ({ ...cache.optionsFor(read), ...options }));
  const results = useQueries({ queries, subscribed: use(InView) }, cache.client);
  useWrites();

  const manifests = results.map(({ data, error, refetch }, index) => ({
    data: data && view(reads[index]),
    fetchedAt: data?.fetchedAt,
    error,
    retry: refetch,
  }));
  return derived(together([trips, ...manifests]), () =>
    pickupsOf(manifests.map(({ data }) => data)),
  );
}

/** Goes by the manifests that the device keeps anyway, and asks the server nothing. */
export const useHasPickups = (date) => usePickups(date, { enabled: false }).data?.length > 0;
