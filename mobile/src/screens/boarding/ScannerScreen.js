import { boatOn } from '#domain/bookings/seats.js';
import { tripName } from '#domain/words.js';
import { Chips } from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { ScanDesk } from './ScanDesk';

/** The scanner for one departure. */
function Scanner({ departure, params, navigation }) {
  const boatId = boatOn(departure, params.boatId)?.boatId;
  const options = [
    { label: 'Any boat' },
    ...departure.boats.map((boat) => ({ value: boat.boatId, label: boat.name })),
  ];
  const chooser = departure.boats.length > 1 && (
    <Chips
      scroll
      label="Boarding"
      options={options}
      value={boatId}
      onChange={(next) => navigation.setParams({ boatId: next })}
    />
  );
  return (
    <ScanDesk
      title="Scan"
      subtitle={tripName(departure)}
      target={{ departureId: departure.id, boatId }}
      chooser={chooser}
    />
  );
}

export const ScannerScreen = departureScreen('Scan', Scanner);
