import { useStore } from 'zustand';
import { builtInServer } from '@/platform/server-address';
import { checkServer, readServerAddress } from '@/services/server-choice';
import { device, startAt } from './device';

/** The server that a person chose for this device, in a build that has none of its own. */
export const useChosenServer = () =>
  useStore(device.state, ({ serverUrl }) => (builtInServer ? null : serverUrl));

export const needsServer = () => !device.state.getState().serverUrl;

/** Takes an address or a link, and gives the invite code that a link holds. */
export async function chooseServer(text) {
  const { serverUrl, inviteCode } = readServerAddress(text) ?? {};
  if (!serverUrl) throw new Error('That is not a server’s address, such as tours.example.com.');
  await checkServer(device.connection, serverUrl);
  await startAt(serverUrl);
  return inviteCode;
}
