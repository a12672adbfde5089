import { stringify } from 'csv-stringify/sync';
import sortBy from 'lodash/sortBy.js';
import { boatIdOf, partiesOf, partyStatus } from '#domain/boarding/aboard.js';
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
  'Notes',
];

// A spreadsheet would read bare digits as a number, and drop the leading zero.
const keptAsText = (phone) => (/^\d+$/.test(phone) ? `'${phone}` : phone);

/** It leaves the app, so it holds no ticket code, reference or voucher, any of which would board. */
export function manifestCsv(manifest, timeZone) {
  const rows = partiesOf(manifest).map((party) => [
    boatOn(manifest.departure, boatIdOf(party))?.name,
    party.guestName,
    party.partySize,
    party.guestsAboard,
    partyStatus(party, manifest.departure).label,
    party.checkedInAt && wallClock(party.checkedInAt, timeZone).time,
    keptAsText(party.guestPhone),
    party.guestEmail,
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
