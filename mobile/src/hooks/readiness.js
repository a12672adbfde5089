import AsyncStorage from '@react-native-async-storage/async-storage';
import min from 'lodash/min.js';
import { useEffect, useState } from 'react';
import { describeStorage, homeScreenSteps } from '@/platform/browser-shell';
import { reportError } from '@/platform/report-error';
import { schedule } from '@/services/departures';
import { useWorkspace } from './device';

const RECHECK_MS = 1000;
const HINT_KEY = 'homeScreenHintShown';

function describeManifests(cache) {
  const manifests = cache.alwaysCached().filter((read) => read.departureId);
  const { unstored } = cache.state.getState();
  return {
    total: manifests.length,
    unfetched: manifests.filter((read) => !cache.answerTo(read)).length,
    unstored: manifests.filter(({ path }) => unstored.includes(path)).length,
    fetchedAt: min([schedule(), ...manifests].map((read) => cache.answerTo(read)?.fetchedAt)),
  };
}

/** What this device has stored for use with no signal. Browsers announce no change, so it is polled. */
export function useStoredForOffline() {
  const { cache } = useWorkspace();
  const [stored, setStored] = useState();
  useEffect(() => {
    const check = () =>
      describeStorage().then(
        (storage) => setStored({ ...storage, manifests: describeManifests(cache) }),
        reportError,
      );
    check();
    const timer = setInterval(check, RECHECK_MS);
    return () => clearInterval(timer);
  }, [cache]);
  return stored;
}

/** Gives `[steps, hide]`. There are steps only on the first visit in a phone's browser. */
export function useHomeScreenHint() {
  const [steps, setSteps] = useState();
  useEffect(() => {
    async function showOnce() {
      if (!homeScreenSteps() || (await AsyncStorage.getItem(HINT_KEY))) return;
      setSteps(homeScreenSteps());
      await AsyncStorage.setItem(HINT_KEY, 'true');
    }
    showOnce().catch(reportError);
  }, []);
  return [steps, () => setSteps(undefined)];
}
