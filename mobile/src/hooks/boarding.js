import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { bookingMatcher } from '#domain/bookings/search.js';
import * as boarding from '@/services/boarding';
import { createScanner } from '@/services/scanner';
import { online, useRead, useWrites } from './behaviours';
import { device, useNow, useSession } from './device';

const scanner = createScanner(device);

export const { scan, admit, setAboard, undoCheckin, linkVoucher, unlinkVoucher } = scanner;
export const { countHeads, recount, takeBackLeg, closeUncounted } = scanner;

export const useFlags = () => useRead(boarding.flags(), { enabled: useSession().owner });
export const clearFlag = online(boarding.clearFlag);

/** Every boat that is out, as this device knows it. It always has `data`. */
export function useAtSea() {
  const listed = useRead(boarding.atSea());
  const [rows, setRows] = useState([]);
  useWrites();
  // The array keeps its identity until it changes, because the planners cache an index of it.
  const data = replaceEqualDeep(rows, scanner.boatsAtSea(useNow()));
  if (data !== rows) setRows(data);
  return { ...listed, data };
}

/** Matches among the manifests on this device, each as `{ booking, departure }`. */
export function useCachedGuests(typed, wanted = typed.trim() !== '') {
  useWrites(wanted);
  if (!wanted) return [];
  const matches = bookingMatcher(typed);
  return scanner
    .cachedManifests()
    .flatMap(({ departure, bookings }) =>
      bookings.filter(matches).map((booking) => ({ booking, departure })),
    );
}
