import { stringify } from 'csv-stringify/sync';
import sortBy from 'lodash/sortBy.js';
import { partiesOf } from '#domain/boarding/aboard.js';
import { groupedCode } from '#domain/codes.js';
import { boardingStatus } from '#domain/boarding/manifest-text.js';
import { boatOn } from '#domain/bookings/seats.js';
import { wallClock } from '#domain/time.js';

const COLUMNS = [
  'Boat',
  'Guest',
  'Party',
  'Aboard',
  'Status',
  'Checked in',
  'Phone',
  'Email',
  'Ticket',
  'Notes',
];

// A spreadsheet would read bare digits as a number, and drop the leading zero.
const keptAsText = (phone) => (/^\d+$/.test(phone) ? `'${phone}` : phone);

export function manifestCsv(manifest, timeZone) {
  const rows = partiesOf(manifest).map((party) => [
    boatOn(manifest.departure, party.boatId)?.name,
    party.guestName,
    party.partySize,
    party.guestsAboard,
    boardingStatus(party),
    party.checkedInAt && wallClock(party.checkedInAt, timeZone).time,
    keptAsText(party.guestPhone),
    party.guestEmail,
    party.ticketCode && groupedCode(party.ticketCode),
    party.notes,
  ]);
  // Excel takes a file for UTF-8 only if it starts with a byte order mark.
  return stringify([COLUMNS, ...sortBy(rows, 0)], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
