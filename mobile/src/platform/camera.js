import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export { CameraView, useCameraPermissions } from 'expo-camera';
export { openSettings } from 'expo-linking';

/** Prompts for the camera if it never has. `granted` is undefined until the person has answered. */
export function useCameraAccess() {
  const [permission, ask, recheck] = useCameraPermissions();

  const unasked = permission?.status === 'undetermined';
  useEffect(() => {
    if (unasked) ask();
  }, [unasked, ask]);

  // The person may be coming back from the system's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => recheck());
    return () => subscription.remove();
  }, [recheck]);

  return unasked ? {} : { ...permission, ask };
}

/** Why the camera did not start. A phone says so only in prose, which differs from make to make. */
export const cameraFailure = () => 'failed';
