import { BoatFormScreen } from './BoatFormScreen';
import { BoatScreen } from './BoatScreen';
import { DatedItemFormScreen } from './DatedItemFormScreen';
import { DayBoardScreen } from './DayBoardScreen';
import { DowntimeScreen } from './DowntimeScreen';
import { FaultScreen } from './FaultScreen';
import { LogbookScreen } from './LogbookScreen';
import { ReseatScreen } from './ReseatScreen';

export const routes = {
  Reseat: { load: () => ReseatScreen, path: 'departures/:departureId/boats/:boatId/reseat' },
  Boat: { load: () => BoatScreen, path: 'boats/:id' },
  BoatForm: { load: () => BoatFormScreen, path: 'boat-form' },
  Logbook: { load: () => LogbookScreen, path: 'boats/:id/logbook' },
  Downtime: { load: () => DowntimeScreen, path: 'boats/:boatId/downtime' },
  Fault: { load: () => FaultScreen, path: 'boats/:boatId/fault' },
  DayBoard: { load: () => DayBoardScreen, path: 'day-board' },
  DatedItemForm: { load: () => DatedItemFormScreen, path: 'dated-item' },
};
