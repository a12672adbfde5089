import { BarcodeDetector, prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { CameraView as ExpoCameraView } from 'expo-camera';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, the decoder is fetched from a CDN, and with no signal nothing would ever scan.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
// expo-camera prefers the browser's own detector, which on some phones exists but reads nothing.
globalThis.BarcodeDetector = BarcodeDetector;

export { useCameraPermissions } from 'expo-camera';

// In a browser the default is manual focus. On a phone this would mean focusing only once.
export const CameraView = (props) => <ExpoCameraView autofocus="on" {...props} />;

// A page cannot open the browser's settings.
export const openSettings = null;

// The browser prompts when the camera starts. Asking first would report a busy camera as blocked.
export const useCameraAccess = () => ({ granted: true });

const FAILURES = { NotAllowedError: 'blocked', NotFoundError: 'missing', NotReadableError: 'busy' };

export const cameraFailure = (error) =>
  window.isSecureContext ? (FAILURES[error.name] ?? 'failed') : 'insecure';
