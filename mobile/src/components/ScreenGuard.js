import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { reportError } from '@/platform/report-error';
import { Stack } from './basics';
import { Button } from './buttons';
import { Empty } from './states';
import { centred } from './theme';

function Broken({ resetErrorBoundary }) {
  const navigation = useNavigation();
  return (
    <Stack grow style={centred}>
      <Empty
        icon="alert-circle-outline"
        title="This screen could not be shown"
        detail="Bookings and check-ins on this device are kept."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button kind="main" label="Go back" onPress={navigation.goBack} />
        )}
      </Empty>
    </Stack>
  );
}

/** Keeps a fault in one screen from closing the app in the middle of boarding. */
export const ScreenGuard = (props) => (
  <ErrorBoundary FallbackComponent={Broken} onError={reportError} {...props} />
);
