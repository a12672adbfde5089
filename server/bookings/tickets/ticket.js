import QRCode from 'qrcode';
import { formatDate } from '#domain/time.js';

/** The white border is part of the image, so that it scans on a dark background too. */
export const ticketQr = ({ ticketCode }) =>
  QRCode.toBuffer(ticketCode, { errorCorrectionLevel: 'Q', margin: 4, scale: 8 });

export const ticketFacts = (ticket) =>
  [
    ['Trip', ticket.activityName],
    ['Leaves', `${formatDate(ticket.date)} at ${ticket.time}, local time`],
    ['Boat', ticket.boatName],
    ['Meeting point', ticket.meetingPoint],
    ['Guests', ticket.partySize],
    ['Ticket code', ticket.ticketCode],
  ]
    .filter(([, value]) => value)
    .map(([label, value]) => ({ label, value }));
