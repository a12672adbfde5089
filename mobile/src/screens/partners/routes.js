import { PublicLinkScreen } from './PublicLinkScreen';

export const routes = {
  PublicLink: { load: () => PublicLinkScreen, path: 'public-link', owner: true },
};
