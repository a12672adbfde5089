import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import once from 'lodash/once.js';
import uniqueId from 'lodash/uniqueId.js';
import { reportError } from './report-error';

const { Success, Warning, Error: Failure } = NotificationFeedbackType;
const VIBRATIONS = { green: Success, amber: Warning, red: Failure };

// A device may refuse sound, vibration or a wake lock. None of that may stop boarding.
const players = once(() => {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
    reportError,
  );
  return {
    green: createAudioPlayer(require('../../assets/green.wav')),
    amber: createAudioPlayer(require('../../assets/amber.wav')),
    red: createAudioPlayer(require('../../assets/red.wav')),
  };
});

export function signalVerdict(result) {
  const player = players()[result];
  player
    .seekTo(0)
    .then(() => player.play())
    .catch(reportError);
  notificationAsync(VIBRATIONS[result]).catch(reportError);
}

/** Loads the sounds and keeps the screen on, until the function that it gives is called. */
export function standByForScans() {
  players();
  const tag = uniqueId('scanner');
  const awake = activateKeepAwakeAsync(tag);
  awake.catch(reportError);
  return () => void awake.then(() => deactivateKeepAwake(tag)).catch(reportError);
}
