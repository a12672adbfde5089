import { useEffect } from 'react';
import { MINUTE } from '#domain/time.js';
import { age, count } from '#domain/words.js';
import { Awaiting, Button, Callout, Page } from '@/components';
import { useNow } from '@/hooks/device';
import { useStoredForOffline } from '@/hooks/readiness';
import { useSync } from '@/hooks/sync';
import { homeScreenSteps, keepAppOffline } from '@/platform/browser-shell';
import { openSettings, useCameraPermissions } from '@/platform/camera';
import { onWakeUp } from '@/platform/wake-ups';

// A device in signal checks its manifests every two minutes.
const OLD_MS = 10 * MINUTE;
const NEEDS_HTTPS = 'A browser allows this only at an address that starts with https://.';

// Each check gives its `title`. One that has failed also gives a `remedy`, and perhaps a `button`.

function checkApp({ appStored, secure }) {
  if (appStored) return { title: 'The app starts with no signal' };
  return {
    title: 'The app is not stored yet',
    remedy: secure ? 'Keep it open in signal for a minute.' : NEEDS_HTTPS,
    button: secure && { label: 'Store it now', onPress: keepAppOffline },
  };
}

function checkStorage({ persistent, secure }) {
  if (persistent) return { title: 'What it stores is kept' };
  const steps = homeScreenSteps() ?? 'Install the app or bookmark it, then ask again.';
  return {
    title: 'The browser may clear what is stored',
    remedy: secure ? steps : NEEDS_HTTPS,
    button: secure && { label: 'Ask the browser to keep it', onPress: keepAppOffline },
  };
}

function checkCamera({ secure }, [permission, ask]) {
  if (permission?.granted) return { title: 'The camera is allowed' };
  const title = 'The camera is not allowed';
  if (!secure) return { title, remedy: NEEDS_HTTPS };
  if (permission?.status !== 'denied')
    return {
      title,
      remedy: 'It scans tickets.',
      button: { label: 'Allow the camera', onPress: ask },
    };
  return {
    title,
    remedy: openSettings
      ? 'Allow it in the phone’s settings.'
      : 'Allow it in this site’s settings.',
    button: openSettings && { label: 'Open settings', onPress: openSettings },
  };
}

function checkManifests({ manifests: { total, unfetched, unstored, fetchedAt } }, now, sync) {
  const refresh = {
    remedy: 'Find signal before you leave.',
    button: { label: 'Update now', onPress: sync.syncNow },
  };
  if (!fetchedAt) return { title: 'No manifests are stored yet', ...refresh };
  if (unfetched) return { title: `${count(unfetched, 'manifest')} still to fetch`, ...refresh };
  if (unstored) {
    const remedy = 'Those furthest from now were left out. Free some space, or keep the app open.';
    return { title: `No room for ${unstored} of ${count(total, 'manifest')}`, remedy };
  }
  const since = Date.parse(now) - Date.parse(fetchedAt);
  const title = `${count(total, 'manifest')} stored, updated ${age(since)}`;
  return { title, ...(since > OLD_MS && refresh) };
}

function checkQueue({ waiting, refused, unreadable }, navigation) {
  const unsent = waiting.length + refused.length + unreadable.length;
  if (!unsent) return { title: 'No unsent work' };
  return {
    title: `${count(unsent, 'change')} not on the server`,
    remedy: 'Other phones cannot see what is only here.',
    button: { label: 'See waiting changes', onPress: () => navigation.navigate('WaitingWrites') },
  };
}

export function ReadinessScreen({ navigation }) {
  const stored = useStoredForOffline();
  const camera = useCameraPermissions();
  // The person may be coming back from the phone's settings.
  const [, , recheckCamera] = camera;
  useEffect(() => onWakeUp(() => recheckCamera()), [recheckCamera]);
  const sync = useSync();
  const now = useNow();
  const checks = stored && [
    checkApp(stored),
    checkStorage(stored),
    checkCamera(stored, camera),
    checkManifests(stored, now, sync),
    checkQueue(sync, navigation),
  ];
  const failed = checks?.filter(({ remedy }) => remedy).length;

  return (
    <Page
      title="Ready for no signal?"
      subtitle={checks && (failed ? `${count(failed, 'thing')} to see to` : 'Yes')}
    >
      {checks?.map(({ title, remedy, button }, index) => (
        <Callout
          key={index}
          testID={remedy ? 'not-ready' : 'ready'}
          tone={remedy ? 'amber' : 'green'}
          title={title}
          detail={remedy}
        >
          {button && <Button {...button} />}
        </Callout>
      )) ?? <Awaiting of={{}} />}
    </Page>
  );
}
