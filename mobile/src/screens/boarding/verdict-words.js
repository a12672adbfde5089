import { formatDay, formatTimeOf } from '#domain/time.js';
import { age } from '#domain/words.js';
import { checkinText } from '@/components/boarding/use-boarding';

export const VERDICT_WORDS = {
  valid: 'Checked in',
  already_aboard: 'Already aboard',
  partly_aboard: 'Partly aboard',
  other_date: 'Wrong day',
  other_departure: 'Other trip',
  other_boat: 'Other boat',
  boat_left: 'Boat has left',
  trip_over: 'Trip is over',
  several_matches: 'Which booking?',
  unknown: 'Not a ticket',
  not_listed: 'Not on the list',
  booking_cancelled: 'Cancelled',
  departure_cancelled: 'Trip cancelled',
  not_saved: 'Not saved',
  not_stored: 'Not recorded',
  undone: 'Not aboard',
};

const leftAdvice = ({ leftAt }, company) =>
  `It left at ${formatTimeOf(leftAt, company)}. Nothing was recorded.`;

const ADVICE = {
  already_aboard: ({ booking }, company) => `${checkinText(booking.checkins[0], company)}.`,
  partly_aboard: ({ party }, company) => `${checkinText(party.checkins[0], company)}.`,
  other_date: ({ departure }) =>
    `This ticket is for ${formatDay(departure.date)}. An Owner can move the booking.`,
  other_departure: () => 'This party belongs on the trip above. Nothing was recorded.',
  other_boat: () => 'Send this party to the boat above. Nothing was recorded.',
  boat_left: leftAdvice,
  trip_over: (scan, company) =>
    scan.leftAt ? leftAdvice(scan, company) : 'An Owner can move the booking.',
  unknown: () =>
    'This code is not one of your tickets. If it is a seller’s voucher, link it to the guest.',
  not_listed: ({ at, listedAt }) =>
    'This code is not on this phone’s list, and the server does not answer. ' +
    (listedAt
      ? `The list was updated ${age(Date.parse(at) - Date.parse(listedAt))}.`
      : 'The list has never loaded.'),
  booking_cancelled: () => 'This booking was cancelled. Add a new one if there are seats.',
  departure_cancelled: () => 'This trip will not sail. An Owner can move the booking.',
  not_saved: () => 'The server refused this booking. Open it to choose another boat or trip.',
  not_stored: () => 'This device could not store the check-in. Free some space and scan again.',
  undone: () => 'The check-in was taken back.',
};

/** Why a scan is amber or red, and what to do next. */
export const adviceFor = (scan, company) => ADVICE[scan.reason]?.(scan, company);
