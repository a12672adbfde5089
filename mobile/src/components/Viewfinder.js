import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { InView } from '@/hooks/behaviours';
import { cameraFailure, CameraView, openSettings, useCameraAccess } from '@/platform/camera';
import { Button } from './buttons';
import { Callout } from './cards';
import { centred, corner, palette, space } from './theme';

const QR_ONLY = { barcodeTypes: ['qr'] };

const FAILURES = {
  blocked: {
    title: 'The camera is blocked',
    remedy: openSettings
      ? 'Allow it to scan.'
      : 'Allow it in this site’s settings, beside the address bar.',
  },
  busy: { title: 'The camera is in use', remedy: 'Close the app or tab that is using it.' },
  insecure: {
    title: 'The camera needs HTTPS',
    remedy: 'A browser gives it only to an address that starts with https://.',
  },
  missing: { title: 'No camera here', remedy: 'This device shows none to the app.' },
  failed: { title: 'The camera did not start', remedy: 'Another app may be using it.' },
};

function LiveCamera({
  onCode,
  height = 200,
  purpose = 'The camera is used only to read the QR codes on tickets.',
  fallback = 'You can search by name or ticket code below.',
  children,
}) {
  const { granted, canAskAgain, ask } = useCameraAccess();
  const [startFailure, setStartFailure] = useState();
  const [torch, setTorch] = useState(false);

  // In a browser the camera keeps the first callback that it is given.
  const latest = useRef(onCode);
  useEffect(() => {
    latest.current = onCode;
  });

  const failure = granted === false ? 'blocked' : startFailure;
  if (failure) {
    const { title, remedy } = FAILURES[failure];
    const blocked = failure === 'blocked';
    const detail = [blocked && purpose, remedy, fallback].filter(Boolean).join(' ');
    return (
      <Callout icon="videocam-off-outline" title={title} detail={detail}>
        {startFailure && <Button label="Try the camera again" onPress={() => setStartFailure()} />}
        {blocked && canAskAgain && <Button kind="main" label="Allow the camera" onPress={ask} />}
        {blocked && openSettings && <Button label="Open settings" onPress={openSettings} />}
      </Callout>
    );
  }
  return (
    <View testID="viewfinder" style={[styles.window, { height }]}>
      {granted && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => latest.current(data)}
          onMountError={(error) => setStartFailure(cameraFailure(error))}
        />
      )}
      <View style={styles.aim} />
      {children}
      <View style={styles.torch}>
        <Button
          iconOnly
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={`Turn the torch ${torch ? 'off' : 'on'}`}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

/**
 * Calls `onCode` for each QR code in sight, and draws `children` over the picture. Without a camera
 * it gives the cause, its `purpose` and the `fallback`. It is removed from a hidden screen,
 * where it would go on scanning.
 */
export const Viewfinder = (props) => (use(InView) ? <LiveCamera {...props} /> : null);

const styles = StyleSheet.create({
  window: {
    ...centred,
    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: palette.ink,
  },
  aim: {
    height: '76%',
    aspectRatio: 1,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: corner.card,
  },
  torch: { position: 'absolute', right: space.tight, bottom: space.tight },
});
