import { ActivityFormScreen } from './ActivityFormScreen';
import { ChangePreviewScreen } from './changes/ChangePreviewScreen';
import { ChangeTripsScreen } from './changes/ChangeTripsScreen';
import { DepartureFormScreen } from './DepartureFormScreen';
import { DepartureScreen } from './DepartureScreen';
import { EditDepartureScreen } from './EditDepartureScreen';
import { PostponeScreen } from './PostponeScreen';

export const routes = {
  Departure: { load: () => DepartureScreen, path: 'departures/:id' },
  DepartureForm: { load: () => DepartureFormScreen, path: 'departure-form', owner: true },
  EditDeparture: { load: () => EditDepartureScreen, path: 'departures/:id/edit', owner: true },
  Postpone: { load: () => PostponeScreen, path: 'departures/:id/postpone', owner: true },
  ChangeTrips: { load: () => ChangeTripsScreen, path: 'change-trips', owner: true },
  ChangePreview: { load: () => ChangePreviewScreen, path: 'change-trips/:kind', owner: true },
  ActivityForm: { load: () => ActivityFormScreen, path: 'activity-form', owner: true },
};
