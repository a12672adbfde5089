import { within } from './requests';

const TIMEOUT_MS = 120_000;

/** `name` is bookings, sources or crew. */
export const csv = (name, range) => ({
  call: `GET /exports/${name}.csv${within(range)}`,
  bytes: true,
  timeout: TIMEOUT_MS,
});
