import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import { memo } from 'react';
import { boatOn } from '#domain/bookings/seats.js';
import { tripName } from '#domain/words.js';
import { Chips } from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { useSession } from '@/hooks/device';
import { ScanDesk } from './ScanDesk';

// Each scan changes the manifest, and drawing the whole page again would hold up its verdict.
const TripDesk = memo(function TripDesk({ subtitle, target, options }) {
  const { setParams } = useNavigation();
  const chooser = options.length > 1 && (
    <Chips
      scroll
      label="Boarding"
      options={[{ label: 'Any boat' }, ...options]}
      value={target.boatId}
      onChange={(boatId) => setParams({ boatId })}
    />
  );
  return (
    <ScanDesk
      title="Scan"
      subtitle={subtitle}
      target={target}
      pinned={chooser}
      onNextRide={({ id }) => setParams({ ...target, departureId: id })}
    />
  );
}, isEqual);

/** The scanner for one departure. */
function Scanner({ departure, params }) {
  const { id, boats } = departure;
  const boat = boats.length === 1 ? boats[0] : boatOn(departure, params.boatId);
  return (
    <TripDesk
      subtitle={tripName(departure, useSession().company)}
      target={{ departureId: id, boatId: boat?.boatId }}
      options={boats.map(({ boatId, name }) => ({ value: boatId, label: name }))}
    />
  );
}

export const ScannerScreen = departureScreen('Scan', Scanner);
