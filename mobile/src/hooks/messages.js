import * as messages from '@/services/messages';
import { online, together, useRead } from './behaviours';

export const useMessages = (departureId) =>
  together({
    log: useRead(messages.log(departureId)),
    guests: useRead(messages.recipients(departureId)),
  });

export const previewReminders = online(messages.previewReminders);
export const sendReminders = online(messages.sendReminders);
export const retryMessage = online(messages.retry);
export const resendTicket = online(messages.resendTicket);
