import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { canKeepSeats, holdsOn } from '#domain/bookings/holds.js';
import { boatOn, isOpen, seatsLeft } from '#domain/bookings/seats.js';
import { formatInstant } from '#domain/time.js';
import { Button, Card, Row, Section, Stack, Text } from '@/components';
import { useSession } from '@/hooks/device';
import { usePlan } from '@/hooks/plan';
import { KeepSeatsSheet } from './KeepSeatsSheet';
import { ReleaseHoldButton } from './ReleaseHoldButton';

function HoldCard({ hold, departure }) {
  const { company, deviceId } = useSession();
  const boat = departure.boats.length > 1 ? ` on ${boatOn(departure, hold.boatId).name}` : '';
  const until = hold.releaseAt ? formatInstant(hold.releaseAt, company) : 'the trip ends';
  return (
    <Card testID="hold">
      <Row>
        <Stack grow gap="none">
          <Text kind="strong">
            {hold.forDevice && hold.deviceId === deviceId ? 'This phone' : hold.label}
          </Text>
          <Text kind="aside" tone="blue">{`${hold.seatsLeft} of ${hold.seats} left${boat}`}</Text>
          <Text kind="aside">{`Until ${until}`}</Text>
        </Stack>
        <ReleaseHoldButton hold={hold} />
      </Row>
    </Card>
  );
}

export function TripHolds({ departure }) {
  const holds = isOpen(departure) ? holdsOn(departure) : [];
  if (holds.length === 0) return null;
  return (
    <Section title="Held seats">
      {holds.map((hold) => (
        <HoldCard key={hold.id} hold={hold} departure={departure} />
      ))}
    </Section>
  );
}

export function HoldSeatsButton({ departure }) {
  const { navigate } = useNavigation();
  const { owner, today } = useSession();
  const plan = usePlan();
  const [keeping, setKeeping] = useState(false);
  const canKeep = canKeepSeats(departure, today);
  if (!isOpen(departure) || !(owner || canKeep) || !(keeping || seatsLeft(departure))) return null;

  function holdForOthers() {
    setKeeping(false);
    navigate('HoldForm', { departureId: departure.id });
  }
  return (
    <>
      <Button
        icon="bookmark-outline"
        label="Hold seats"
        onPress={() => plan.within('holds', 1, canKeep ? () => setKeeping(true) : holdForOthers)}
      />
      {keeping && (
        <KeepSeatsSheet
          departure={departure}
          onClose={() => setKeeping(false)}
          actions={owner && <Button label="Hold for a hotel or agent" onPress={holdForOthers} />}
        />
      )}
    </>
  );
}
