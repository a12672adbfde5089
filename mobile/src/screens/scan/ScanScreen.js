import { useState } from 'react';
import { isOpen } from '#domain/seats.js';
import { Chips } from '@/components';
import { useDeparturesOn } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { ScanDesk } from './ScanDesk';

const ANY = { value: 'any', label: 'Any trip today', gangway: {} };

export function ScanScreen() {
  const trips = useDeparturesOn(useSession().today).data ?? [];
  const [choice, setChoice] = useState(ANY.value);
  const boats = trips.filter(isOpen).flatMap((trip) =>
    trip.boats.map(({ boatId, name }) => ({
      value: trip.id + boatId,
      label: `${trip.time} ${name}`,
      gangway: { departureId: trip.id, boatId },
    })),
  );
  const { value, gangway } = boats.find((boat) => boat.value === choice) ?? ANY;
  return (
    <ScanDesk
      caption="Check-in"
      title="Scan"
      gangway={gangway}
      chooser={
        <Chips
          scroll
          label="Boarding"
          options={[ANY, ...boats]}
          value={value}
          onChange={setChoice}
        />
      }
    />
  );
}
