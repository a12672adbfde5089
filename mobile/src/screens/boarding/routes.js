import { BoatLogScreen } from './BoatLogScreen';
import { HeadCountScreen } from './HeadCountScreen';
import { PassengerListScreen } from './PassengerListScreen';
import { PickupsScreen } from './PickupsScreen';
import { ScannerScreen } from './ScannerScreen';

export const routes = {
  Scanner: { load: () => ScannerScreen, path: 'departures/:departureId/scan' },
  HeadCount: {
    load: () => HeadCountScreen,
    path: 'departures/:departureId/boats/:boatId/count/:leg',
  },
  BoatLog: { load: () => BoatLogScreen, path: 'departures/:departureId/boats/:boatId/counts' },
  PassengerList: { load: () => PassengerListScreen, path: 'departures/:departureId/passengers' },
  Pickups: { load: () => PickupsScreen, path: 'pickups' },
};
