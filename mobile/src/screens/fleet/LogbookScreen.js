import { useState } from 'react';
import { latestCount } from '#domain/boarding/aboard.js';
import { LOGBOOK_PAGE } from '#domain/fleet/boats.js';
import { headCountText } from '#domain/boarding/manifest-text.js';
import { boatOn } from '#domain/bookings/seats.js';
import { Age, Awaiting, Button, Empty, Fact, Page, Rows } from '@/components';
import { useSession } from '@/hooks/device';
import { useBoat, useLogbook } from '@/hooks/fleet';
import { CrewFacts } from '@/components/crew/CrewFacts';
import { TripCard } from '@/components/departures/TripCard';

function Entry({ trip, boat }) {
  const { timeZone } = useSession();
  const counts = ['out', 'back']
    .map((leg) => latestCount(trip.headCounts, boat.boatId, leg))
    .filter(Boolean);
  return (
    <TripCard trip={trip} boat={boat} dated>
      <CrewFacts trip={trip} boat={boat} />
      <Fact icon="clipboard-outline">
        {counts.map((each) => headCountText(each, boat, timeZone)).join('\n') ||
          'No head count was logged'}
      </Fact>
    </TripCard>
  );
}

export function LogbookScreen({ route }) {
  const { id } = route.params;
  const [turned, setTurned] = useState([]);
  const [before] = turned;
  const page = useLogbook(id, before);
  const trips = page.data;
  const header = (
    <>
      <Age of={page} />
      {before && <Button label="Later trips" onPress={() => setTurned(turned.slice(1))} />}
    </>
  );
  return (
    <Page list title="Logbook" subtitle={useBoat(id).data?.name}>
      <Rows
        key={before}
        items={trips}
        header={header}
        render={(trip) => <Entry trip={trip} boat={boatOn(trip, id)} />}
        empty={
          trips ? (
            <Empty icon="book-outline" title={before ? 'No earlier trips' : 'No past trips yet'} />
          ) : (
            <Awaiting of={page} />
          )
        }
        footer={
          trips?.length === LOGBOOK_PAGE && (
            <Button
              label="Earlier trips"
              onPress={() => setTurned([trips.at(-1).endAt, ...turned])}
            />
          )
        }
      />
    </Page>
  );
}
