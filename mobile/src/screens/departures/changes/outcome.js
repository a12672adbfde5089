// What is said before any change to trips, and where each one ends.
import dropRightWhile from 'lodash/dropRightWhile.js';
import { count } from '#domain/words.js';
import { optionsFrom } from '@/components';
import { toast } from '@/hooks/feedback';

export const REASONS = optionsFrom({ weather: 'Weather', other: 'Other' });

export const whoIsTold = ({ mailReady }) =>
  mailReady
    ? 'Guests with an email are told, and you get a list of the others.'
    : 'Email is not set up, so you get a list of the guests to tell.';

export const steppingOff = (guests) =>
  guests > 0 &&
  `${count(guests, 'guest is', 'guests are')} aboard, and will be logged as stepped off.`;

const losingHold = ({ label, seatsLeft, forDevice }) =>
  forDevice
    ? `${label} may have sold up to ${count(seatsLeft, 'seat')} with no signal.`
    : `${label} loses ${count(seatsLeft, 'held seat')}. Let them know.`;

export const losingHolds = (holds) => holds.map(losingHold).join('\n');

export const paragraphs = (...lines) => lines.filter(Boolean).join('\n\n');

const STEPS = ['ChangeTrips', 'ChangePreview', 'Postpone', 'EditDeparture'];

/** Leaves the screens of a change that is made, for its guests to tell if it has any. */
export function finishChange(navigation, { changeId }, done) {
  const state = navigation.getState();
  const routes = dropRightWhile(state.routes, ({ name }) => STEPS.includes(name));
  if (changeId) routes.push({ name: 'GuestsToTell', params: { changeId } });
  navigation.reset({ ...state, routes, index: routes.length - 1 });
  toast(done);
}
