import { use, useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, useWindowDimensions, View } from 'react-native';
import { InView } from '@/hooks/behaviours';
import { CameraView, hasCamera, openSettings, useCameraPermissions } from '@/platform/camera';
import { Button } from './buttons';
import { Callout } from './cards';
import { centred, corner, palette, space } from './theme';

const QR_ONLY = { barcodeTypes: ['qr'] };
const WHY = 'The camera is used only to read the QR codes on tickets.';

function Denied({ canAskAgain, request }) {
  if (!openSettings) {
    return (
      <Callout
        title="The camera is blocked"
        detail={`${WHY} Allow it in this site’s settings, beside the address bar, or search below.`}
      >
        <Button label="Try the camera again" onPress={request} />
      </Callout>
    );
  }
  return (
    <Callout title="The camera is blocked" detail={`${WHY} Allow it, or search below.`}>
      {canAskAgain && <Button kind="main" label="Allow the camera" onPress={request} />}
      <Button label="Open settings" onPress={openSettings} />
    </Callout>
  );
}

function LiveCamera({ onCode }) {
  const [permission, request, recheck] = useCameraPermissions();
  const [present, setPresent] = useState(true);
  const [torch, setTorch] = useState(false);
  // Short enough that the verdict below it is in view without scrolling.
  const height = Math.max(88, (useWindowDimensions().height - 500) * 0.6);

  // In a browser the camera keeps the first callback that it is given.
  const latest = useRef(onCode);
  useEffect(() => {
    latest.current = onCode;
  });

  useEffect(() => {
    hasCamera().then(setPresent);
    const returning = AppState.addEventListener('change', () => recheck());
    return () => returning.remove();
  }, [recheck]);

  const unasked = permission?.status === 'undetermined';
  useEffect(() => {
    if (unasked) request();
  }, [unasked, request]);

  if (!present)
    return (
      <Callout
        tone="grey"
        icon="videocam-off-outline"
        title="No camera here"
        detail="Search by name or ticket code below."
      />
    );
  if (permission && !permission.granted)
    return <Denied canAskAgain={permission.canAskAgain} request={request} />;
  return (
    <View testID="viewfinder" style={[styles.window, { height }]}>
      {permission && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => latest.current(data)}
          onMountError={() => setPresent(false)}
        />
      )}
      <View style={styles.aim} />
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

/** Calls `onCode` for each QR code in sight. A camera on a hidden screen would go on scanning. */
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
