import { overlayManifest } from './manifest-overlay';
import { MANY_TRIPS_TIMEOUT } from './departure-changes';
import { invalidating, read, within } from './requests';

export const SEAT_TOPICS = ['departure', 'booking', 'boat'];
const change = invalidating('departure');

/** Today and tomorrow. The path names no date, so the stored answer still serves after midnight. */
export const schedule = () => read('/departures', SEAT_TOPICS);
export const between = (range) => read(`/departures${within(range)}`, SEAT_TOPICS);
export const calendar = (range) => read(`/calendar${within(range)}`, SEAT_TOPICS);
export const manifest = (departureId) =>
  read(`/departures/${departureId}/manifest`, SEAT_TOPICS, {
    departureId,
    overlay: overlayManifest,
  });

// No cached manifest belongs to a new departure, so none is refetched.
export const add = (body) => change('POST /departures', body, 'new');
export const addSeries = (body) => ({
  ...change('POST /departure-series', body, 'new'),
  timeout: MANY_TRIPS_TIMEOUT,
});
export const edit = (id, body) => change(`PATCH /departures/${id}`, body, id);
export const postpone = (id, body) => change(`POST /departures/${id}/postpone`, body, id);
export const cancel = (id) => change(`POST /departures/${id}/cancel`, undefined, id);
