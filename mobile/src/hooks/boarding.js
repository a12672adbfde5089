import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { bookingMatcher } from '#domain/bookings/search.js';
import { isOpen } from '#domain/bookings/seats.js';
import { runsOn } from '#domain/time.js';
import * as boarding from '@/services/boarding';
import { schedule } from '@/services/departures';
import { createScanner } from '@/services/scanner';
import { online, useRead, useWrites } from './behaviours';
import { device, useNow, useSession } from './device';

const scanner = createScanner(device);

export const { scan, admit, setAboard, undoCheckin, linkVoucher, unlinkVoucher } = scanner;
export const { countHeads, recount, takeBackLeg, closeUncounted } = scanner;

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

/** Every boat that is out, as this device knows it. It always has `data`. */
export function useAtSea() {
  const listed = useRead(boarding.atSea());
  const [rows, setRows] = useState([]);
  useWrites();
  // The same array for as long as nothing changes, since planners index what they are given.
  const data = replaceEqualDeep(rows, scanner.boatsAtSea(useNow()));
  if (data !== rows) setRows(data);
  return { ...listed, data };
}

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
