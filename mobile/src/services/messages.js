import { applyWrites } from '@/writes';
import { invalidating, read } from './requests';

const change = invalidating('message', 'telling');
const TEST_TIMEOUT_MS = 60_000;

export const log = (departureId) =>
  read(`/message-logs?departureId=${departureId}`, ['message', 'booking', 'departure'], {
    departureId,
  });

const overlay = (list, writes) => applyWrites('guestsToTell', list, writes);

/** Everyone whom no email has reached. Every device keeps this one. */
export const guestsToTell = () => read('/guests-to-tell', ['telling'], { overlay });

/** Everyone whom one change, or the changes and reminders of one departure, concern. */
export const guestsConcerned = ({ changeId, departureId }) =>
  read(
    `/guests-to-tell?${changeId ? `changeId=${changeId}` : `departureId=${departureId}`}`,
    ['telling', 'booking'],
    { overlay },
  );

export const mailStatus = () => read('/mail', ['message']);

export const previewReminders = (departureId) =>
  invalidating()(`GET /departures/${departureId}/reminders`);
export const sendReminders = (departureId) => change(`POST /departures/${departureId}/reminders`);
export const retry = (id) => change(`POST /message-logs/${id}/retry`);
export const resendTicket = (bookingId) => change(`POST /bookings/${bookingId}/resend-ticket`);
export const sendTestEmail = () => ({ ...change('POST /mail/test'), timeout: TEST_TIMEOUT_MS });
