import countBy from 'lodash/countBy.js';
import isEqual from 'lodash/isEqual.js';
import { WRONG_SEATS } from '#testing/seat-audit.js';

// Each write leaves one mark in the database, and MARK_OF says which.
const MARKS = `
  select guest_name as mark from bookings where company_id = $1
  union all select changes #>> '{notes,to}' from booking_changes where company_id = $1
  union all select id::text from checkins where company_id = $1
  union all select 'undo ' || id from checkins where company_id = $1 and undone`;

const MARK_OF = {
  book: ({ guest }) => guest.guestName,
  editBooking: ({ edits }) => edits.notes,
  checkIn: ({ id }) => id,
  undoCheckIn: ({ checkinId }) => `undo ${checkinId}`,
};

function faultOf(write, applied, phone) {
  if (applied > 1) return 'doubled';
  if (write.state === 'waiting') return 'never answered';
  if (write.state === 'accepted') return applied === 0 && 'lost';
  const shown = write.seen || phone.writes().some(({ id }) => id === write.id);
  // A device withdraws the refusal of a booking that turns out to be saved.
  if (applied) return (write.kind !== 'book' || shown) && 'refused, yet applied';
  return !shown && 'refused unseen';
}

/** Every broken promise at the end of a day, as sentences. */
export async function audit({ sql, owner, trips, phones }) {
  const marks = countBy(await sql(MARKS, [owner.company.id]), 'mark');
  const faults = (await sql(WRONG_SEATS)).map((row) => `Wrong seats: ${JSON.stringify(row)}`);
  for (const [index, phone] of phones.entries()) {
    for (const write of phone.ledger.values()) {
      const fault = faultOf(write, marks[MARK_OF[write.kind](write.args)] ?? 0, phone);
      if (fault) faults.push(`A write (${write.kind}) was ${fault}`);
    }
    // Refused bookings are on this device's manifests alone, until they are dismissed.
    for (const { id } of phone.writes()) await phone.workspace().queue.remove(id);
    for (const trip of trips) {
      if (!isEqual(phone.manifest(trip), await owner.manifest(trip)))
        faults.push(`Device ${index} disagrees with the server about the ${trip.time} trip`);
    }
  }
  return faults;
}
