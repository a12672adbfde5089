export { CameraView, useCameraPermissions } from 'expo-camera';
export { openSettings } from 'expo-linking';

// A phone without one reports that when the camera view mounts.
export const hasCamera = async () => true;
