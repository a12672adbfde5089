import { ActivityFormScreen } from './ActivityFormScreen';
import { DepartureFormScreen } from './DepartureFormScreen';
import { DepartureScreen } from './DepartureScreen';
import { PostponeScreen } from './PostponeScreen';

export const routes = {
  Departure: { load: () => DepartureScreen, path: 'departures/:id' },
  DepartureForm: { load: () => DepartureFormScreen, path: 'departure-form' },
  Postpone: { load: () => PostponeScreen, path: 'departures/:id/postpone' },
  ActivityForm: { load: () => ActivityFormScreen, path: 'activity-form' },
};
