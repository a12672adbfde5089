import { BoatFormScreen } from './BoatFormScreen';
import { BoatScreen } from './BoatScreen';
import { ComingTripsScreen } from './BoatTrips';
import { DatedItemFormScreen } from './DatedItemFormScreen';
import { DayBoardScreen } from './DayBoardScreen';
import { DowntimeScreen } from './DowntimeScreen';
import { FaultScreen } from './FaultScreen';
import { LogbookScreen } from './LogbookScreen';
import { ReseatScreen } from './ReseatScreen';
import { ReseatTripsScreen } from './ReseatTripsScreen';

export const routes = {
  Reseat: {
    load: () => ReseatScreen,
    path: 'departures/:departureId/boats/:boatId/reseat',
    owner: true,
  },
  ReseatTrips: { load: () => ReseatTripsScreen, path: 'boats/:boatId/reseat', owner: true },
  ComingTrips: { load: () => ComingTripsScreen, path: 'boats/:id/coming-trips' },
  Boat: { load: () => BoatScreen, path: 'boats/:id' },
  BoatForm: { load: () => BoatFormScreen, path: 'boat-form', owner: true },
  Logbook: { load: () => LogbookScreen, path: 'boats/:id/logbook' },
  Downtime: { load: () => DowntimeScreen, path: 'boats/:boatId/downtime', owner: true },
  Fault: { load: () => FaultScreen, path: 'boats/:boatId/fault' },
  DayBoard: { load: () => DayBoardScreen, path: 'day-board' },
  DatedItemForm: { load: () => DatedItemFormScreen, path: 'dated-item', owner: true },
};
