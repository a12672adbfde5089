import { invalidating, read } from './requests';

// A season's trips take longer to change, and to send, than one does.
export const MANY_TRIPS_TIMEOUT = 60_000;

export const choices = (selection) =>
  read(`/departure-choices?${new URLSearchParams(selection)}`, ['departure'], { memoryOnly: true });

export const preview = (body) => ({
  call: 'POST /departure-changes/preview',
  body,
  timeout: MANY_TRIPS_TIMEOUT,
});

export const confirm = (change, fingerprint) => ({
  ...invalidating('departure')('POST /departure-changes', { ...change, fingerprint }),
  timeout: MANY_TRIPS_TIMEOUT,
});

export const unseated = () => read('/unseated-bookings', ['departure', 'booking']);
export const dismissUnseated = ({ id, departureId }) =>
  invalidating('booking')(`DELETE /unseated-bookings/${id}`, undefined, departureId);
