import { invalidating, read } from './requests';

const TOPICS = ['message', 'booking', 'departure'];
const change = invalidating('message');

export const log = (departureId) =>
  read(`/message-logs?departureId=${departureId}`, TOPICS, { departureId });
export const recipients = (departureId) =>
  read(`/departures/${departureId}/reminders`, TOPICS, { departureId });

export const previewReminders = (departureId) =>
  invalidating()(`GET ${recipients(departureId).path}`);
export const sendReminders = (departureId) => change(`POST /departures/${departureId}/reminders`);
export const retry = (id) => change(`POST /message-logs/${id}/retry`);
export const resendTicket = (bookingId) => change(`POST /bookings/${bookingId}/resend-ticket`);
