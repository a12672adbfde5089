import { needsServer } from '@/hooks/server-choice';
import { ChooseServerScreen } from './ChooseServerScreen';

const choice = { ChooseServer: { load: () => ChooseServerScreen, path: 'server' } };

/** Adds the choice of a server to the signed-out routes, as the first if there is none yet. */
export const withServerChoice = (routes) =>
  needsServer() ? { ...choice, ...routes } : { ...routes, ...choice };
