// A browser fetches the signed-in screens after the sign-in screen, which a weak signal then shows sooner.
import { useEffect, useState } from 'react';
import { Awaiting, Stack } from '@/components';
import { centred } from '@/components/theme';

const NOT_FETCHED = { code: 'offline', message: 'The rest of the app needs a signal to download.' };

export function SignedInNavigator(props) {
  const [{ Navigator, error }, setState] = useState({});
  useEffect(() => {
    import('./SignedInNavigator').then(
      (module) => setState({ Navigator: module.SignedInNavigator }),
      () => setState({ error: NOT_FETCHED }),
    );
  }, []);

  if (Navigator) return <Navigator {...props} />;
  return (
    <Stack grow style={centred}>
      <Awaiting of={{ error, retry: () => location.reload() }} />
    </Stack>
  );
}
