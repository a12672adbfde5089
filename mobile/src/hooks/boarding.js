import { bookingMatcher } from '#domain/search.js';
import * as boarding from '@/services/boarding';
import { createGangway } from '@/services/gangway';
import { online, submit, useRead, useWrites } from './behaviours';
import { device, useSession } from './device';

const gangway = createGangway(device);

export const { scan, admit, setAboard } = gangway;

export const useFlags = () => useRead(boarding.flags(), { enabled: useSession().owner });
export const clearFlag = online(boarding.clearFlag);

export const countHeads = (place, headCount) =>
  submit(boarding.countHeads(place, { ...headCount, countedAt: device.now() }));

/** Matches among the manifests on this device, each as `{ booking, departure }`. */
export function useCachedGuests(typed) {
  useWrites();
  if (!typed.trim()) return [];
  const matches = bookingMatcher(typed);
  return gangway
    .cachedManifests()
    .flatMap(({ departure, bookings }) =>
      bookings.filter(matches).map((booking) => ({ booking, departure })),
    );
}
