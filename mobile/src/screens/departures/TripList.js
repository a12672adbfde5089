import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { canReschedule } from '#domain/boarding/sailings.js';
import { Button, Row, Rows, Stack, Text, useWide } from '@/components';
import { TripCard } from '@/components/departures/TripCard';
import { useSession } from '@/hooks/device';

/** Opens a day's trips for a change to all or some of them, if any can still change. */
export function ChangeDayButton({ date, trips, ...button }) {
  const navigation = useNavigation();
  const { owner, today } = useSession();
  if (!owner || !trips.some((trip) => canReschedule(trip, today))) return null;
  return (
    <Button
      kind="bare"
      icon="albums-outline"
      label="Change trips"
      onPress={() => navigation.navigate('ChangeTrips', { date })}
      {...button}
    />
  );
}

/**
 * Trip cards in `groups`, each `{ title, date, trips }` with perhaps an `action` beside its title.
 * Other props are those of Rows.
 */
export function TripList({ groups, roster, ...rows }) {
  const columns = useWide() ? 3 : 1;
  const items = groups
    .filter(({ trips }) => trips.length)
    .flatMap(({ title, action, date, trips }) => [
      { id: title, title, action },
      ...chunk(trips, columns).map((line) => ({ id: title + line[0].id, line, date })),
    ]);

  const render = ({ title, action, line, date }) =>
    line ? (
      <Row top gap="gap">
        {range(columns).map((column) => (
          <Stack key={column} grow>
            {line[column] && (
              <TripCard trip={line[column]} roster={roster} dated={line[column].date !== date} />
            )}
          </Stack>
        ))}
      </Row>
    ) : (
      <Row spread>
        <Text kind="caption" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
    );
  return <Rows items={items} render={render} initialNumToRender={5} {...rows} />;
}
