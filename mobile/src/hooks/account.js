import { QueryClient, useQuery } from '@tanstack/react-query';
import { use } from 'react';
import { forgetSharedFiles } from '@/platform/share';
import * as account from '@/services/account';
import { online, useRead } from './behaviours';
import { device, SignedIn } from './device';

const signedOutQueries = new QueryClient();

/** Asks the present server something that needs no sign-in, and so has no place in the cache. */
function useOpenRead(request, enabled = true) {
  const { serverUrl } = use(SignedIn);
  return useQuery(
    {
      queryKey: [serverUrl, request.call],
      queryFn: () => device.send(request),
      enabled,
      gcTime: Infinity,
      retry: false,
      networkMode: 'always',
    },
    signedOutQueries,
  );
}

export const useTimeZones = (enabled) => useOpenRead(account.timeZones(), enabled);

/** What the server offers. If it cannot be asked, everything is offered, and it answers later. */
export function useServerOffers() {
  const { data, error } = useOpenRead(account.serverFacts());
  return data ?? (error ? { signupOpen: true, mailReady: true } : {});
}

export const useBackupStatus = () => useRead(account.backupStatus(), { staleTime: 0 });

/** `way` is login, signup, join or reset. */
export const enter = (way, body) => device.enter(account.enter(way, body));

export const signOut = () => device.signOut().then(forgetSharedFiles);

export async function deleteAccount(body) {
  const { identity } = device.state.getState();
  await device.send(account.deleteAccount(body));
  await device.erase(identity).then(forgetSharedFiles);
}

export const askForResetCode = online(account.askForResetCode);
export const giveResetCode = online(account.giveResetCode);
export const askForDeletion = online(account.askForDeletion);
export const changePassword = online(account.changePassword);
export const editCompany = online(account.editCompany);
export const setPublicLink = online(account.setPublicLink);
export const regeneratePublicLink = online(account.regeneratePublicLink);
