import { useNavigation } from '@react-navigation/native';
import { use, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { boatOn, isOpen } from '#domain/bookings/seats.js';
import { runsOn } from '#domain/time.js';
import { Age, Button, Callout, Row, Stack } from '@/components';
import { useBoarding } from '@/components/boarding/use-boarding';
import { palette, space } from '@/components/theme';
import { InView } from '@/hooks/behaviours';
import { useSession } from '@/hooks/device';
import { notSaved } from '@/hooks/sync';
import { WalkUpButton } from './WalkUp';

function LastWalkUp({ party, departure, onClose }) {
  const { undo } = useBoarding(party, departure);
  const saved = party.pending && !party.promised ? 'Pending' : 'Confirmed';
  return (
    <Callout
      testID="last-walk-up"
      role="status"
      tone={party.refusal ? 'red' : 'green'}
      title={`Walk-up of ${party.partySize}`}
      detail={party.refusal ? notSaved(party.refusal) : `Aboard · ${saved}`}
      aside={
        <>
          <Button kind="bare" label="Undo" spoken="Undo the walk-up" onPress={undo} />
          <Button kind="bare" iconOnly icon="close" label="Dismiss" onPress={onClose} />
        </>
      }
    />
  );
}

/** The foot of a manifest. `boatId` is the boat that the list is narrowed to, if any. */
export function ManifestBar({ of, boatId }) {
  const { departure, bookings } = of.data;
  const { navigate } = useNavigation();
  const { today } = useSession();
  const narrow = useWindowDimensions().width < 360;
  const place = { departureId: departure.id, boatId: boatOn(departure, boatId)?.boatId };

  const [walkUpId, setWalkUpId] = useState();
  if (!use(InView) && walkUpId) setWalkUpId(undefined);
  const walkUp = walkUpId && bookings.find(({ id }) => id === walkUpId);

  return (
    <Stack gap="tight" style={[styles.bar, isOpen(departure) && styles.withButtons]}>
      <Age of={of} />
      {walkUp?.guestsAboard > 0 && (
        <LastWalkUp party={walkUp} departure={departure} onClose={() => setWalkUpId(undefined)} />
      )}
      {isOpen(departure) && (
        <Row wrap>
          {runsOn(departure, today) && (
            <>
              <Button
                grow={!narrow}
                iconOnly={narrow}
                icon="qr-code-outline"
                label="Scan"
                onPress={() => navigate('Scanner', place)}
              />
              <WalkUpButton
                grow
                departure={departure}
                boatId={place.boatId}
                onBoarded={({ id }) => setWalkUpId(id)}
              />
            </>
          )}
          <Button
            grow
            kind="main"
            label="Add booking"
            onPress={() => navigate('BookingForm', place)}
          />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter },
  withButtons: {
    paddingVertical: space.tight,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
