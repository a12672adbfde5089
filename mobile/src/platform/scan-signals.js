// A device may refuse sound, vibration or a wake lock. None of that may stop boarding.
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import once from 'lodash/once.js';
import uniqueId from 'lodash/uniqueId.js';
import { AppState } from 'react-native';
import { reportError } from './report-error';
import { loadSounds } from './scan-sounds';

const { Success, Warning, Error: Failure } = NotificationFeedbackType;
const VIBRATIONS = { green: Success, amber: Warning, red: Failure };

const soundPlayer = once(() =>
  loadSounds({
    green: require('../../assets/green.wav'),
    amber: require('../../assets/amber.wav'),
    red: require('../../assets/red.wav'),
  }),
);

export function signalVerdict(result) {
  soundPlayer()(result).catch(reportError);
  notificationAsync(VIBRATIONS[result]).catch(reportError);
}

/** Loads the sounds and keeps the screen on, until the function that it gives is called. */
export function standByForScans() {
  soundPlayer();
  const tag = uniqueId('scanner');
  let awake;
  function keepAwake() {
    awake = activateKeepAwakeAsync(tag);
    awake.catch(reportError);
  }
  keepAwake();
  // A browser drops the wake lock whenever the page is hidden.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') keepAwake();
  });
  return () => {
    subscription.remove();
    awake.then(() => deactivateKeepAwake(tag)).catch(reportError);
  };
}
