import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import {
  LIMITS,
  optionalEmail,
  optionalPhone,
  optionalText,
  requiredText,
  text,
  whole,
} from '../fields.js';

export const MOST_GUESTS = LIMITS.capacity * LIMITS.tripBoats;

const names = z
  .array(text(LIMITS.name), 'Must be a list of names')
  .max(LIMITS.capacity, `Give at most ${LIMITS.capacity} names`)
  .overwrite((list) => list.filter(Boolean));

/**
 * What people type about a party. The request schemas, the replies, the SQL, search and history
 * all follow this list, so a new detail needs only a line here, a column and a form field.
 * `blank` is its value when nothing was typed.
 */
export const DETAILS = {
  guestName: { label: 'Name', schema: requiredText('Enter the guest’s name'), blank: '' },
  guestEmail: { label: 'Email', schema: optionalEmail, blank: null },
  guestPhone: { label: 'Phone', schema: optionalPhone, blank: null },
  children: { label: 'Children', schema: whole(0, MOST_GUESTS), blank: 0 },
  infants: { label: 'Infants', schema: whole(0, MOST_GUESTS), blank: 0 },
  guestNames: { label: 'Other guests', schema: names, blank: [] },
  source: { label: 'Source', schema: optionalText(LIMITS.name), blank: null },
  reference: { label: 'Reference', schema: optionalText(LIMITS.name), blank: null },
  pickup: { label: 'Pickup', schema: optionalText(LIMITS.place), blank: null },
  notes: { label: 'Notes', schema: text(LIMITS.notes), blank: '' },
};

/** Every detail of a party, with blanks for those that it lacks, and nothing else. */
export const detailsOf = (party) => mapValues(DETAILS, ({ blank }, field) => party[field] ?? blank);

/** The name of a party that was booked at the jetty without one. */
export const WALK_UP = 'Walk-up';
export const isWalkUp = (party) => party.guestName === WALK_UP;

/** The details that were filled in, other than the name, as `[label, text]`. */
export const filledDetails = (party) =>
  Object.entries(DETAILS)
    .map(([field, { label }]) => [label, field !== 'guestName' && detailText(party[field])])
    .filter(([, shown]) => shown);

export const detailText = (value) => [value || []].flat().join(', ');
