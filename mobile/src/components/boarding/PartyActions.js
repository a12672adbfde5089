// What can be done with a party at the gangway, for its row in a manifest and for its own page.
import { useNavigation } from '@react-navigation/native';
import { isNoShow } from '#domain/boarding/aboard.js';
import { holdsSeats, isOpen } from '#domain/bookings/seats.js';
import { runsOn } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button } from '@/components';
import { setAboard } from '@/hooks/boarding';
import { releaseSeats, setNoShow } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';

/** Whether a party has yet to board, and can do so today. */
export function useAwaited(party, departure) {
  const { today } = useSession();
  return !party.guestsAboard && holdsSeats(party) && isOpen(departure) && runsOn(departure, today);
}

export const CheckInButton = ({ party, onCheckIn }) => (
  <Button
    grow
    kind={isNoShow(party) ? 'plain' : 'main'}
    label="Check in"
    spoken={`Check in ${party.guestName}`}
    onPress={() => {
      onCheckIn?.(party);
      return setAboard(party, party.partySize);
    }}
  />
);

export function NoShowButtons({ party }) {
  const { owner } = useSession();
  const absent = isNoShow(party);
  const label = absent ? 'Expect again' : 'No-show';
  return (
    <>
      <Button
        grow
        label={label}
        spoken={`${label}: ${party.guestName}`}
        onPress={() => setNoShow(party, !absent)}
      />
      {absent && owner && (
        <Button
          grow
          kind="danger"
          label="Release seats"
          confirm={{
            title: `Release ${count(party.partySize, 'seat')}?`,
            body: `This cancels ${party.guestName}’s booking, without an email.`,
          }}
          onPress={() => releaseSeats(party)}
        />
      )}
    </>
  );
}

export function RebookButton({ party: { id, departureId } }) {
  const { navigate } = useNavigation();
  return (
    <Button
      label="Choose another boat or trip"
      onPress={() => navigate('BookingForm', { departureId, retry: id })}
    />
  );
}
