import { HandoversScreen } from './HandoversScreen';
import { ReadinessScreen } from './ReadinessScreen';

export const routes = {
  Handovers: { load: () => HandoversScreen, path: 'handovers', owner: true },
  Readiness: { load: () => ReadinessScreen, path: 'readiness' },
};
