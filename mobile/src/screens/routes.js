// Every signed-in screen. navigation.js describes a Route.
import { CalendarScreen } from './departures/CalendarScreen';
import { FleetScreen } from './fleet/FleetScreen';
import { ScanScreen } from './boarding/ScanScreen';
import { SettingsScreen } from './accounts/SettingsScreen';
import { TodayScreen } from './departures/TodayScreen';
import { routes as device } from './accounts/device/routes';
import { routes as accounts } from './accounts/routes';
import { routes as boarding } from './boarding/routes';
import { routes as imports } from './bookings/imports/routes';
import { routes as bookings } from './bookings/routes';
import { routes as crew } from './crew/routes';
import { routes as departures } from './departures/routes';
import { routes as fleet } from './fleet/routes';
import { routes as messages } from './messages/routes';
import { routes as partners } from './partners/routes';

export const TABS = {
  Today: { load: () => TodayScreen, path: '', icon: 'sunny' },
  Calendar: { load: () => CalendarScreen, path: 'calendar', icon: 'calendar' },
  Scan: { load: () => ScanScreen, path: 'scan', icon: 'qr-code' },
  Fleet: { load: () => FleetScreen, path: 'fleet', icon: 'boat' },
  Settings: { load: () => SettingsScreen, path: 'settings', icon: 'settings' },
};

export const INNER = {
  ...accounts,
  ...boarding,
  ...bookings,
  ...crew,
  ...departures,
  ...device,
  ...fleet,
  ...imports,
  ...messages,
  ...partners,
};
