import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { reportError } from './report-error';

const SMALLEST_TABLET = 600;

/** A phone that is tilted over a ticket must not turn. A tablet may. */
export function keepPhoneUpright() {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) < SMALLEST_TABLET)
    lockAsync(OrientationLock.PORTRAIT_UP).catch(reportError);
}
