// What guests are told, in the same words by email, by text and in a chat.
import { formatWhen } from '../time.js';
import { tripName } from '../words.js';

/**
 * @typedef {object} TripFacts
 * @property {string} departureId
 * @property {string} date
 * @property {string} time
 * @property {string} meetingPoint
 *
 * @typedef {object} News
 * @property {'ticket' | 'reminder' | 'postpone' | 'cancel'} kind
 * @property {TripFacts | null} [was] The trip as the guest last heard of it, if it has changed.
 * @property {'weather' | 'other' | null} [reason]
 */

const SHOW_TICKET = 'Show your ticket when you board.';
const STILL_VALID = 'Your ticket stays valid.';

const startOf = ({ date, time }) => `${date} ${time}`;
export const because = (reason) => (reason === 'weather' ? ' because of the weather' : '');

function cancellation({ reason }, ticket, company) {
  const when = formatWhen(ticket, company);
  if (ticket.tripCancelled)
    return `We are sorry: your trip of ${when} is cancelled${because(reason)}.`;
  return ticket.parts.some((part) => !part.cancelled)
    ? `Part of your booking for ${when} is cancelled. The rest of your party keeps its seats.`
    : `Your booking for ${when} is cancelled.`;
}

function timeChange({ was, reason }, ticket, company) {
  const yours = `Your trip of ${formatWhen(was, company)}`;
  const now = formatWhen(ticket, company);
  if (was.departureId !== ticket.departureId)
    return ['Rebooked', `${yours} cannot sail${because(reason)}. We have moved you to ${now}.`];
  if (startOf(ticket) < startOf(was))
    return ['Leaves earlier', `${yours} leaves earlier${because(reason)}: ${now}.`];
  if (startOf(ticket) > startOf(was))
    return ['Postponed', `${yours} is postponed${because(reason)}. It now leaves ${now}.`];
  return was.meetingPoint === ticket.meetingPoint
    ? ['Going ahead', `${yours} goes ahead as planned.`]
    : ['New meeting point', `${yours} leaves from another place.`];
}

/**
 * @param {News} news
 * @param {TripFacts} ticket The party's trip as it is now.
 * @returns {{ heading: string, opening: string }}
 */
export function wordNews(news, ticket, company) {
  if (news.kind === 'cancel')
    return {
      heading: 'Cancelled',
      opening: cancellation(news, { ...ticket, ...news.was }, company),
    };
  if (news.kind === 'reminder')
    return { heading: 'Reminder', opening: `Your trip is coming up. ${SHOW_TICKET}` };
  if (!news.was) return { heading: 'Your ticket', opening: `You are booked. ${SHOW_TICKET}` };

  const [heading, change] = timeChange(news, ticket, company);
  const moved = ticket.meetingPoint && ticket.meetingPoint !== news.was.meetingPoint;
  const place = moved && `The meeting point is now ${ticket.meetingPoint}.`;
  return { heading, opening: [change, place, STILL_VALID].filter(Boolean).join(' ') };
}

/** The news as a text message, which the ticket's link follows. */
export function shortMessage(news, ticket, company) {
  const { opening } = wordNews(news, ticket, company);
  const hasTimes = news.was || news.kind === 'cancel';
  const trip = hasTimes ? ticket.activityName : tripName(ticket, company);
  const place = !hasTimes && ticket.meetingPoint && `Meeting point: ${ticket.meetingPoint}.`;
  return [`${company.name}: ${trip}.`, opening, place].filter(Boolean).join(' ');
}

export const ticketLink = (publicUrl, ticketCode) => `${publicUrl}/t/${ticketCode}`;
