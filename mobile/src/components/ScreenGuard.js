import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useSession } from '@/hooks/device';
import { reportError } from '@/platform/report-error';
import { Stack } from './basics';
import { Button } from './buttons';
import { Empty } from './states';
import { centred } from './theme';

function DeadEnd({ children, ...message }) {
  const navigation = useNavigation();
  return (
    <Stack grow style={centred}>
      <Empty {...message}>
        {children}
        {navigation.canGoBack() && (
          <Button kind="main" label="Go back" onPress={navigation.goBack} />
        )}
      </Empty>
    </Stack>
  );
}

const Broken = ({ resetErrorBoundary }) => (
  <DeadEnd
    icon="alert-circle-outline"
    title="This screen could not be shown"
    detail="Bookings and check-ins on this device are kept."
  >
    <Button label="Try again" onPress={resetErrorBoundary} />
  </DeadEnd>
);

/** Keeps a fault in one screen from closing the app in the middle of boarding. */
export const ScreenGuard = (props) => (
  <ErrorBoundary FallbackComponent={Broken} onError={reportError} {...props} />
);

/** For a screen that staff can reach by its address, or be on when their role changes. */
export const OwnersOnly = ({ children }) =>
  useSession().owner ? (
    children
  ) : (
    <DeadEnd icon="lock-closed-outline" title="Only an Owner can do this" />
  );
