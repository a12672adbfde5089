import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatTime } from '#domain/time.js';
import { Row, Rows, Stack, Text, Touch } from '@/components';
import { badgesOf } from '@/components/departures/TripCard';
import { corner, outline, palette, space, TARGET } from '@/components/theme';
import { useSession } from '@/hooks/device';

function TripTile({ trip, roster }) {
  const navigation = useNavigation();
  const { company } = useSession();
  return (
    <Touch
      testID="trip-card"
      style={styles.tile}
      onPress={() => navigation.navigate('Departure', { id: trip.id })}
    >
      <Row spread wrap gap="none">
        <Text kind="label">{formatTime(trip.time, company)}</Text>
        <Text kind="tiny">{`${trip.seatsBooked}/${trip.capacity}`}</Text>
      </Row>
      <Text kind="strong" numberOfLines={2} style={styles.name}>
        {trip.activityName}
      </Text>
      {badgesOf(trip, roster, company).map(([tone, label]) => (
        <Text key={label} kind="tiny" tone={tone}>
          {label}
        </Text>
      ))}
    </Touch>
  );
}

/** A wide screen's week: the groups of a TripList side by side, each scrolling by itself. */
export function WeekColumns({ groups, roster }) {
  const { today } = useSession();
  return (
    <Row style={styles.week}>
      {groups.map(({ title, action, date, trips }) => (
        <Stack
          key={date}
          grow
          gap="none"
          testID={`column-${date}`}
          style={[styles.day, date === today && styles.today]}
        >
          <Row spread gap="none" style={styles.heading}>
            <Text kind="strong" role="heading" aria-level={2} style={styles.name}>
              {title}
            </Text>
            {action}
          </Row>
          <Rows
            items={trips}
            render={(trip) => <TripTile trip={trip} roster={roster} />}
            empty={
              <Text kind="aside" centre>
                No trips
              </Text>
            }
            initialNumToRender={10}
            contentContainerStyle={styles.tiles}
          />
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1, alignItems: 'stretch', padding: space.gutter, paddingTop: space.hair },
  day: { ...outline('transparent', corner.card), backgroundColor: palette.inset },
  today: { borderColor: palette.accent },
  heading: { minHeight: TARGET, paddingLeft: space.gap },
  tiles: { padding: space.hair, paddingTop: 0, gap: space.hair },
  tile: {
    ...outline(palette.line, corner.control),
    backgroundColor: palette.card,
    minHeight: TARGET,
    paddingHorizontal: space.tight,
    paddingVertical: space.hair,
  },
  name: { fontSize: 14, lineHeight: 20 },
});
