import { boatOn } from '#domain/bookings/seats.js';
import { tripName } from '#domain/words.js';
import { Chips } from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { useSession } from '@/hooks/device';
import { ScanDesk } from './ScanDesk';

/** The scanner for one departure. */
function Scanner({ departure, params, navigation }) {
  const { boats } = departure;
  const boatId = (boats.length === 1 ? boats[0] : boatOn(departure, params.boatId))?.boatId;
  const chooser = boats.length > 1 && (
    <Chips
      scroll
      label="Boarding"
      options={[
        { label: 'Any boat' },
        ...boats.map((boat) => ({ value: boat.boatId, label: boat.name })),
      ]}
      value={boatId}
      onChange={(next) => navigation.setParams({ boatId: next })}
    />
  );
  return (
    <ScanDesk
      title="Scan"
      subtitle={tripName(departure, useSession().company)}
      target={{ departureId: departure.id, boatId }}
      pinned={chooser}
      onNextRide={({ id }) => navigation.setParams({ departureId: id, boatId })}
    />
  );
}

export const ScannerScreen = departureScreen('Scan', Scanner);
