import { QueryClient, useQuery } from '@tanstack/react-query';
import { forgetSharedFiles } from '@/platform/share';
import * as account from '@/services/account';
import { online } from './behaviours';
import { device } from './device';

const signedOutQueries = new QueryClient();

export const useTimeZones = (enabled) =>
  useQuery(
    {
      queryKey: ['time-zones'],
      queryFn: () => device.send(account.timeZones()),
      enabled,
      retry: false,
      networkMode: 'always',
    },
    signedOutQueries,
  );

/** `way` is login, signup, join or reset. */
export const enter = (way, body) => device.enter(account.enter(way, body));

export const signOut = () => device.signOut().then(forgetSharedFiles);

export async function deleteAccount(body) {
  const { identity } = device.state.getState();
  await device.send(account.deleteAccount(body));
  await device.erase(identity).then(forgetSharedFiles);
}

export const askForResetCode = online(account.askForResetCode);
export const askForDeletion = online(account.askForDeletion);
export const changePassword = online(account.changePassword);
export const editCompany = online(account.editCompany);
export const setPublicLink = online(account.setPublicLink);
export const regeneratePublicLink = online(account.regeneratePublicLink);
