import QRCode from 'qrcode';
import { formatDate, formatTime } from '#domain/time.js';

// Grey, with each row stored as its difference from the one above. Trying every PNG filter on every
// row, as is the default, takes most of the time that an email costs.
const PNG = { colorType: 0, filterType: 2 };

/** The white border is part of the image, so that it scans on a dark background too. */
export const ticketQr = ({ ticketCode }) =>
  QRCode.toBuffer(ticketCode, {
    errorCorrectionLevel: 'Q',
    margin: 4,
    scale: 8,
    rendererOpts: { ...PNG },
  });

const asFacts = (facts) =>
  Object.entries(facts).flatMap(([label, value]) => (value ? [{ label, value }] : []));

export const tripFacts = (ticket, company) =>
  asFacts({
    Trip: ticket.activityName,
    Leaves: `${formatDate(ticket.date)} at ${formatTime(ticket.time, company)}, local time`,
    'Meeting point': ticket.meetingPoint,
  });

export const partFacts = (part) =>
  asFacts({ Boat: part.boatName, Guests: part.partySize, 'Ticket code': part.ticketCode });
