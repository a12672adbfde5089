import { ActivityIndicator, StyleSheet } from 'react-native';
import { age } from '#domain/words.js';
import { useNow } from '@/hooks/device';
import { useReachable } from '@/hooks/sync';
import { Icon, Stack, Text } from './basics';
import { Button } from './buttons';
import { Fact } from './cards';
import { palette, space } from './theme';

export const Empty = ({ icon, title, detail, children }) => (
  <Stack style={styles.empty}>
    <Icon name={icon} size={40} tone="grey" />
    <Text kind="heading" centre>
      {title}
    </Text>
    {detail ? (
      <Text tone="grey" centre>
        {detail}
      </Text>
    ) : null}
    {children}
  </Stack>
);

/** Says how old a read's data is, whenever it may be out of date. */
export function Age({ of: { fetchedAt, error } }) {
  const now = useNow();
  const reachable = useReachable();
  if (!fetchedAt || (reachable && !error)) return null;
  return (
    <Fact icon="time-outline">{`Saved copy, updated ${age(Date.parse(now) - Date.parse(fetchedAt))}`}</Fact>
  );
}

/** What stands in for a read that has no data yet: waiting, offline or failed. */
export function Awaiting({ of: { error, retry } }) {
  if (!error)
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={palette.ink}
        style={styles.empty}
      />
    );
  const offline = error.code === 'offline';
  return (
    <Empty
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? 'Not on this device yet' : 'Could not load this'}
      detail={error.message}
    >
      <Button label="Try again" onPress={retry} />
    </Empty>
  );
}

/** For a list with no rows. Until its read has data it shows why, so a failure never looks empty. */
export const EmptyList = ({ of, ...message }) =>
  of.data ? <Empty {...message} /> : <Awaiting of={of} />;

/** `children` is a function of the read's data. */
export function Loaded({ of, children }) {
  if (!of.data) return <Awaiting of={of} />;
  return (
    <>
      <Age of={of} />
      {children(of.data)}
    </>
  );
}

const styles = StyleSheet.create({ empty: { alignItems: 'center', padding: space.wide } });
