// A browser fetches the signed-in screens after the sign-in screen, which a weak signal then shows sooner.
import { useEffect, useState } from 'react';
import { Awaiting, Stack } from '@/components';
import { centred } from '@/components/theme';

const NOT_FETCHED = { code: 'offline', message: 'The rest of the app needs a signal to download.' };

const fetchScreens = () =>
  import('./SignedInNavigator').then(
    (module) => ({ Navigator: module.SignedInNavigator }),
    () => ({ error: NOT_FETCHED }),
  );

// Once they are stored they cost no signal, so they need not wait for a first drawing.
if (navigator.serviceWorker?.controller) fetchScreens();

export function SignedInNavigator(props) {
  const [{ Navigator, error }, setState] = useState({});
  useEffect(() => {
    fetchScreens().then(setState);
  }, []);

  if (Navigator) return <Navigator {...props} />;
  return (
    <Stack grow style={centred}>
      <Awaiting of={{ error, retry: () => location.reload() }} />
    </Stack>
  );
}
