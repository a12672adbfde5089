import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from '@/components/AppFrame';
import { noteFirstScreen, SignedIn, useDevice } from '@/hooks/device';
import { fontFiles } from '@/platform/fonts';
import { keepPhoneUpright } from '@/platform/orientation';
import { SignedInNavigator } from '@/screens/on-demand';
import { SignedOutNavigator } from '@/screens/SignedOutNavigator';

SplashScreen.preventAutoHideAsync();
keepPhoneUpright();

function onReady() {
  SplashScreen.hide();
  noteFirstScreen();
}

export function App() {
  const device = useDevice();
  const [fontsLoaded, fontsFailed] = useFonts(fontFiles);
  if (!device.started || !(fontsLoaded || fontsFailed)) return null;
  const Navigator = device.identity ? SignedInNavigator : SignedOutNavigator;

  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <SignedIn value={device}>
        <AppFrame>
          <Navigator onReady={onReady} />
        </AppFrame>
      </SignedIn>
    </SafeAreaProvider>
  );
}
