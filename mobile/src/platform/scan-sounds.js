import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import mapValues from 'lodash/mapValues.js';
import { reportError } from './report-error';

/** Loads sounds by name, and gives the function that plays one. */
export function loadSounds(files) {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
    reportError,
  );
  const players = mapValues(files, (file) => createAudioPlayer(file));
  return async (name) => {
    await players[name].seekTo(0);
    players[name].play();
  };
}

// Only a browser waits for a tap before it plays.
export const useSoundLocked = () => false;
