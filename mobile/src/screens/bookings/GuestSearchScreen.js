import { useState } from 'react';
import { MOST_FOUND } from '#domain/bookings/search.js';
import { Awaiting, Empty, Fact, Page, Rows, SearchBox } from '@/components';
import { useCachedGuests } from '@/hooks/boarding';
import { useGuestSearch } from '@/hooks/bookings';
import { useReachable } from '@/hooks/sync';
import { GuestHit } from '@/components/bookings/GuestHit';

export function GuestSearchScreen({ navigation }) {
  const [typed, setTyped] = useState('');
  const reachable = useReachable();
  const search = useGuestSearch(reachable ? typed : '');
  const cached = useCachedGuests(typed).map(({ booking, departure }) => ({
    ...booking,
    departure,
  }));
  const asking = reachable && typed.trim();

  let empty = (
    <Empty
      icon="search"
      title={typed.trim() ? 'No guest matches' : 'Find a booking'}
      detail="Type part of a name, phone, email, reference, source, pickup or note, or a ticket code."
    />
  );
  if (asking && !search.data) empty = <Awaiting of={search} />;

  return (
    <Page
      list
      title="Find a guest"
      pinned={
        <SearchBox autoFocus label="Name, phone, email or code" value={typed} onChange={setTyped} />
      }
    >
      <Rows
        items={(asking && search.data) || cached}
        header={
          !reachable && (
            <Fact tone="amber">
              With no signal, only the trips saved on this device are searched.
            </Fact>
          )
        }
        footer={
          asking &&
          search.data?.length === MOST_FOUND && (
            <Fact>{`These are the latest ${MOST_FOUND} that match. Type more to find older ones.`}</Fact>
          )
        }
        empty={empty}
        render={(hit) => (
          <GuestHit
            booking={hit}
            departure={hit.departure}
            onPress={() =>
              navigation.navigate('Booking', { id: hit.id, departureId: hit.departureId })
            }
          />
        )}
      />
    </Page>
  );
}
