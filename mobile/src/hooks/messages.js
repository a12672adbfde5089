import * as messages from '@/services/messages';
import { online, queued, useRead } from './behaviours';

export const useMessageLog = (departureId) => useRead(messages.log(departureId));
export const useMailStatus = (enabled = true) => useRead(messages.mailStatus(), { enabled });

const concerns =
  ({ changeId, departureId }) =>
  (guest) =>
    changeId
      ? guest.changeId === changeId
      : [guest.departureId, guest.fromDepartureId].includes(departureId);

/**
 * The guests of `{ changeId }` or `{ departureId }`, or with neither all whom no email has reached.
 * With no signal, a list that was never opened is filtered from that full one, which is always cached.
 */
export function useGuestsToTell(which = {}) {
  const isNarrowed = Boolean(which.changeId || which.departureId);
  const all = useRead(messages.guestsToTell());
  const some = useRead(messages.guestsConcerned(which), { enabled: isNarrowed });
  if (!isNarrowed) return all;
  if (some.data || !some.error) return some;

  const guests = all.data?.guests.filter(concerns(which)) ?? [];
  const untold = guests.filter((guest) => !guest.told).length;
  return guests.length > 0 ? { ...all, data: { guests, total: guests.length, untold } } : some;
}

export const markTold = queued('markTold');
export const previewReminders = online(messages.previewReminders);
export const sendReminders = online(messages.sendReminders);
export const retryMessage = online(messages.retry);
export const resendTicket = online(messages.resendTicket);
export const sendTestEmail = online(messages.sendTestEmail);
