import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the radio changes or the app comes to the front: moments to ask the server. */
export function onWakeUp(callback) {
  const subscriptions = [
    addNetworkStateListener(callback),
    AppState.addEventListener('change', (state) => state === 'active' && callback()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
