import { useNavigation } from '@react-navigation/native';
import { peopleCounted } from '#domain/boarding/lists/passengers.js';
import { formatInstant, formatTimeOf, wallClock } from '#domain/time.js';
import { Callout, ExpandableList, Stack, Text } from '@/components';
import { useAtSea } from '@/hooks/boarding';
import { useNames } from '@/hooks/crew';
import { useSession } from '@/hooks/device';

function BoatAtSea({ sailing }) {
  const { id, departureId, boatId, boatName, castOffAt, dueAt, overdue, captainId } = sailing;
  const { navigate } = useNavigation();
  const { company, timeZone, today } = useSession();
  const nameOf = useNames();
  const when = (instant) =>
    (wallClock(instant, timeZone).date === today ? formatTimeOf : formatInstant)(instant, company);
  const inCharge = captainId ? `Captain ${nameOf(captainId)}` : `Counted by ${sailing.countedBy}`;
  return (
    <Callout
      testID={overdue ? 'boat-overdue' : 'boat-at-sea'}
      tone={overdue ? 'red' : 'blue'}
      icon={overdue ? 'alert-circle' : 'boat'}
      title={`${boatName}${overdue ? ' is overdue' : ''}: ${peopleCounted(sailing)}`}
      detail={`Left ${when(castOffAt)} · Due ${when(dueAt)}\n${inCharge}`}
      onPress={() => navigate('PassengerList', { departureId, boatId, sailingId: id })}
    />
  );
}

/** The boats that are out, first the one that is due soonest. None that is overdue is folded away. */
export function AtSeaNow() {
  const sailings = useAtSea().data ?? [];
  if (sailings.length === 0) return null;
  return (
    <Stack gap="tight" testID="at-sea">
      <Text kind="caption" role="heading" aria-level={2}>
        At sea now
      </Text>
      <ExpandableList
        items={sailings}
        most={Math.max(3, sailings.filter(({ overdue }) => overdue).length)}
        render={(sailing) => <BoatAtSea key={sailing.id} sailing={sailing} />}
      />
    </Stack>
  );
}
