// Safari plays an audio element only during a tap, and a scan is not one. An audio context needs
// one tap to start, and another whenever a call or the lock screen has interrupted it.
import { Asset } from 'expo-asset';
import mapValues from 'lodash/mapValues.js';
import { create } from 'zustand';
import { reportError } from './report-error';

/** True while sound waits for a tap, which may be anywhere on the page. */
export const useSoundLocked = create(() => false);

export function loadSounds(files) {
  let context, sounds;

  async function decode(file) {
    const response = await fetch(Asset.fromModule(file).uri);
    return context.decodeAudioData(await response.arrayBuffer());
  }

  function start() {
    if (!context) {
      // Otherwise an iPhone's silent switch mutes it.
      if (navigator.audioSession) navigator.audioSession.type = 'playback';
      context = new AudioContext();
      context.onstatechange = () => useSoundLocked.setState(context.state !== 'running');
      sounds = mapValues(files, (file) => decode(file).catch(reportError));
    }
    if (context.state !== 'running') context.resume().catch(reportError);
  }

  for (const gesture of ['click', 'keydown']) window.addEventListener(gesture, start, true);
  if (navigator.userActivation?.hasBeenActive) start();
  useSoundLocked.setState(context?.state !== 'running');

  return async (name) => {
    // A sound started now would be heard at the next tap, long after its guest.
    if (context?.state !== 'running') return;
    const source = new AudioBufferSourceNode(context, { buffer: await sounds[name] });
    source.connect(context.destination);
    source.start();
  };
}
