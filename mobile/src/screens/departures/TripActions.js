import { useNavigation } from '@react-navigation/native';
import { guestsAtJetty } from '#domain/boarding/aboard.js';
import { whyNotChangeable } from '#domain/boarding/sailings.js';
import { heldByLabel } from '#domain/departures/changes.js';
import { Button, Fact, Section } from '@/components';
import { HoldSeatsButton } from '@/components/bookings/TripHolds';
import { TripMessageActions } from '@/components/messages/TripMessageActions';
import { chooseTrips, listTripChoices } from '@/hooks/departure-changes';
import { cancelDeparture } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { finishChange, losingHolds, paragraphs, steppingOff, whoIsTold } from './changes/outcome';

function Changes({ departure }) {
  const { id, status, seatsBooked, seriesId } = departure;
  const navigation = useNavigation();
  const { today, server } = useSession();
  const obstacle = whyNotChangeable(departure, today);

  function rebook() {
    chooseTrips([id]);
    navigation.navigate('ChangePreview', {
      kind: 'rebook',
      date: departure.date > today ? departure.date : today,
    });
  }

  async function cancelSeries() {
    chooseTrips((await listTripChoices({ seriesId })).map((trip) => trip.id));
    navigation.navigate('ChangePreview', { kind: 'cancel' });
  }

  async function cancel() {
    const [alternative] = [
      seatsBooked > 0 && { label: 'Rebook its guests', start: rebook },
      seriesId && { label: 'Cancel the whole series', start: cancelSeries },
    ].filter(Boolean);
    const answer = await ask({
      title: 'Cancel this departure?',
      body: paragraphs(
        steppingOff(guestsAtJetty(departure)),
        losingHolds(heldByLabel([departure])),
        seatsBooked > 0 && whoIsTold(server),
        'This cannot be undone.',
      ),
      yes: 'Cancel departure',
      or: alternative?.label,
      danger: true,
    });
    if (answer === 'or') await alternative.start();
    else if (answer) finishChange(navigation, await cancelDeparture(id), 'Departure cancelled');
  }

  if (obstacle === 'at_sea')
    return <Fact tone="blue">A trip cannot be postponed or cancelled while a boat is at sea.</Fact>;
  if (status === 'cancelled')
    return (
      seatsBooked > 0 && (
        <Button icon="arrow-redo-outline" label="Rebook its guests" onPress={rebook} />
      )
    );
  if (obstacle) return null;
  return (
    <>
      <Button
        icon="time-outline"
        label="Postpone"
        onPress={() => navigation.navigate('Postpone', { id })}
      />
      <Button
        icon="albums-outline"
        label="Change this and later trips"
        onPress={() => navigation.navigate('ChangeTrips', { departureId: id })}
      />
      <Button kind="danger" label="Cancel departure" onPress={cancel} />
    </>
  );
}

export const TripActions = ({ departure }) => (
  <Section title="Guests and changes">
    <TripMessageActions departure={departure} />
    <HoldSeatsButton departure={departure} />
    {useSession().owner && <Changes departure={departure} />}
  </Section>
);
