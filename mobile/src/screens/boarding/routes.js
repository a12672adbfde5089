import { HeadCountScreen } from './HeadCountScreen';
import { ScannerScreen } from './ScannerScreen';

export const routes = {
  Scanner: { load: () => ScannerScreen, path: 'departures/:departureId/scan' },
  HeadCount: {
    load: () => HeadCountScreen,
    path: 'departures/:departureId/boats/:boatId/count/:leg',
  },
};
