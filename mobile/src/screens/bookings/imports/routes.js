import { ExportScreen } from '../exports/ExportScreen';
import { ImportScreen } from './ImportScreen';

export const routes = {
  ImportBookings: { load: () => ImportScreen, path: 'import', owner: true },
  Export: { load: () => ExportScreen, path: 'export', owner: true },
};
