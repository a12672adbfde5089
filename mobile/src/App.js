import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from '@/components/AppFrame';
import { typefaces } from '@/components/theme';
import { SignedIn, useDevice } from '@/hooks/device';
import { keepPhoneUpright } from '@/platform/orientation';
import { Navigator } from '@/screens/Navigator';

SplashScreen.preventAutoHideAsync();
keepPhoneUpright();

export function App() {
  const device = useDevice();
  const [fontsLoaded, fontsFailed] = useFonts({ ...typefaces, ...Ionicons.font });
  if (!device.started || !(fontsLoaded || fontsFailed)) return null;

  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <SignedIn value={device}>
        <AppFrame>
          <Navigator signedIn={Boolean(device.identity)} onReady={SplashScreen.hide} />
        </AppFrame>
      </SignedIn>
    </SafeAreaProvider>
  );
}
