import pickBy from 'lodash/pickBy.js';
import { invalidating } from './requests';

const TIMEOUT_MS = 120_000;

function request(change, upload, { choices, ...options }) {
  const query = Object.entries(pickBy({ ...options, choices: JSON.stringify(choices) }))
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return { ...change(`POST /booking-imports?${query}`), upload, timeout: TIMEOUT_MS };
}

export const preview = (upload, options) =>
  request(invalidating(), upload, { ...options, preview: true });
export const save = (upload, options) =>
  request(invalidating('departure', 'booking'), upload, options);
