import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import throttle from 'lodash/throttle.js';
import { createContext, use, useEffect } from 'react';
import { v4 as uuid } from 'uuid';
import { create, useStore } from 'zustand';
import { isOwner } from '#domain/crew/roster.js';
import { MINUTE, toIso, wallClock } from '#domain/time.js';
import { createDevice } from '@/offline/device';
import { placeFor } from '@/offline/server-places';
import { keepAppOffline, onNewRelease, onOtherTabWrite } from '@/platform/browser-shell';
import { builtInServer } from '@/platform/server-address';
import { tokenStore } from '@/platform/token-store';
import { onWakeUp } from '@/platform/wake-ups';
import { cachePolicy } from '@/services/cache-policy';
import { writeKinds } from '@/writes';

// Not randomUUID, which a browser withholds from a plain HTTP address on the jetty's own network.
const newId = () => uuid({ random: getRandomValues(new Uint8Array(16)) });

const PAINTING_MS = 50;

let showFirstScreen;
const firstScreen = new Promise((resolve) => (showFirstScreen = resolve));
export const noteFirstScreen = () => setTimeout(showFirstScreen, PAINTING_MS);

export const device = createDevice({
  newId,
  policy: cachePolicy,
  writeKinds,
  afterFirstScreen: (work) => firstScreen.then(work),
});

/** Opens what this device holds for that server, or with no address for the one used last. */
export const startAt = async (address) =>
  device.start(await placeFor(address, { storage: AsyncStorage, tokenStore }));

const useClock = create(() => ({ now: device.now() }));
const tick = () => useClock.setState({ now: device.now() });

export const useRelease = create(() => ({ isNewStored: false }));

// An upgrade shows as a server that answers again, but so does every gap in a weak signal.
const lookForRelease = throttle(keepAppOffline, MINUTE);

/** Starts the device, for the root of the app. Gives `{ started, identity, workspace }`. */
export function useDevice() {
  useEffect(() => {
    startAt(builtInServer).then(tick).then(keepAppOffline);
    const ticking = setInterval(tick, 30_000);
    const endings = [
      () => clearInterval(ticking),
      onOtherTabWrite(device.noticeOtherTab),
      onNewRelease(() => useRelease.setState({ isNewStored: true })),
      device.connection.state.subscribe(
        (now, before) => now.reachable && !before.reachable && lookForRelease(),
      ),
      lookForRelease.cancel,
      onWakeUp(() => {
        tick();
        keepAppOffline();
        device.wakeUp();
      }),
      device.close,
    ];
    return () => endings.forEach((end) => end());
  }, []);
  return useStore(device.state);
}

/** Hands down the device's state, so that no screen is drawn between a sign-out and its removal. */
export const SignedIn = createContext(null);

export const useWorkspace = () => use(SignedIn).workspace;

/** The server's time. It runs a little ahead, so that what was just saved as "now" has begun. */
export function useNow() {
  useClock();
  return toIso(Date.parse(device.now()) + 2000);
}

export function useSession() {
  const { member, company, server, deviceId } = use(SignedIn).identity;
  const { timeZone } = company;
  const today = useClock(({ now }) => wallClock(now, timeZone).date);
  return {
    member,
    company,
    server,
    deviceId,
    timeZone,
    today,
    owner: isOwner(member),
    publicUrl: server.publicUrl ?? use(SignedIn).serverUrl,
  };
}
