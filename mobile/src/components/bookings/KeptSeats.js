import sumBy from 'lodash/sumBy.js';
import { keptSeats } from '#domain/bookings/holds.js';
import { count } from '#domain/words.js';
import { Fact } from '@/components';
import { useSession } from '@/hooks/device';

export function KeptSeats({ departure }) {
  const { deviceId } = useSession();
  const seats = sumBy(departure.boats, (boat) => keptSeats(boat, deviceId));
  return (
    <Fact tone="blue" icon="phone-portrait-outline">
      {seats > 0 && `${count(seats, 'seat')} kept on this phone`}
    </Fact>
  );
}
