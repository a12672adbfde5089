import sortBy from 'lodash/sortBy.js';
import { boatIdOf, partiesOf, partyStatus } from '#domain/boarding/aboard.js';
import { boatOn } from '#domain/bookings/seats.js';
import { writeCsv } from '#domain/csv.js';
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

/** It leaves the app, so it holds no ticket code, reference or voucher, any of which would board. */
export function manifestCsv(manifest, timeZone) {
  const rows = partiesOf(manifest).map((party) => [
    boatOn(manifest.departure, boatIdOf(party))?.name,
    party.guestName,
    party.partySize,
    party.guestsAboard,
    partyStatus(party, manifest.departure).label,
    party.checkedInAt && wallClock(party.checkedInAt, timeZone).time,
    party.guestPhone,
    party.guestEmail,
    party.notes,
  ]);
  return writeCsv([COLUMNS, ...sortBy(rows, 0)]);
}
