import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, the decoder is fetched from a CDN, and with no signal nothing would ever scan.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });

export { CameraView, useCameraPermissions } from 'expo-camera';

// A page cannot open the browser's settings.
export const openSettings = null;

export async function hasCamera() {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some(({ kind }) => kind === 'videoinput');
}
