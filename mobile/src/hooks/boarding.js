import { bookingMatcher } from '#domain/bookings/search.js';
import { isOpen } from '#domain/bookings/seats.js';
import { runsOn } from '#domain/time.js';
import * as boarding from '@/services/boarding';
import { schedule } from '@/services/departures';
import { createScanner } from '@/services/scanner';
import { online, submit, useRead, useWrites } from './behaviours';
import { device, useSession } from './device';

const scanner = createScanner(device);

export const { scan, admit, setAboard } = scanner;

/** Each boat of each trip that can board today, as options to choose from. */
export function useScanTargets() {
  const { today } = useSession();
  const trips = (useRead(schedule()).data ?? []).filter(
    (trip) => isOpen(trip) && runsOn(trip, today),
  );
  return trips.flatMap((trip) =>
    trip.boats.map(({ boatId, name }) => ({
      value: trip.id + boatId,
      label: `${trip.time} ${name}`,
      target: { departureId: trip.id, boatId },
    })),
  );
}

export const useFlags = () => useRead(boarding.flags(), { enabled: useSession().owner });
export const clearFlag = online(boarding.clearFlag);

export const countHeads = ({ departure, boat, member }, headCount) =>
  submit({
    kind: 'countHeads',
    args: {
      ...headCount,
      departureId: departure.id,
      boatId: boat.boatId,
      boatName: boat.name,
      memberName: member.name,
      countedAt: device.now(),
    },
  });

/** Matches among the manifests on this device, each as `{ booking, departure }`. */
export function useCachedGuests(typed) {
  useWrites(typed !== '');
  if (!typed.trim()) return [];
  const matches = bookingMatcher(typed);
  return scanner
    .cachedManifests()
    .flatMap(({ departure, bookings }) =>
      bookings.filter(matches).map((booking) => ({ booking, departure })),
    );
}
