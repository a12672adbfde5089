// Follows every write that a device queues, and says at the end which were lost, doubled or unseen.
import countBy from 'lodash/countBy.js';
import { writeKinds } from '@/writes';

// Most writes leave one mark in the database, and MARK_OF says which. The rest set a value that a
// later write may set again, so of those it is only asked that they were answered.
const MARKS = `
  select pickup as mark from bookings where company_id = $1 and coalesce(party_id, id) = id
  union all select changes #>> '{notes,to}' from booking_changes where company_id = $1
  union all select id::text from checkins where company_id = $1
  union all select 'undo ' || id from checkins where company_id = $1 and undone
  union all select id::text from head_counts where company_id = $1
  union all select description from faults where company_id = $1`;

const MARK_OF = {
  book: ({ guest }) => guest.pickup,
  editBooking: ({ edits }) => edits.notes,
  editParty: ({ parts }) => parts[0].edits.notes,
  checkIn: ({ id }) => id,
  undoCheckIn: ({ checkinId }) => `undo ${checkinId}`,
  countHeads: ({ id }) => id,
  reportFault: ({ description }) => description,
};

/** The last stored state of each write that the phone ever queues. `onNew` hears of each once. */
export function watchWrites(phone, onNew) {
  const ledger = new Map();
  const store = phone.rows.set.bind(phone.rows);
  phone.rows.set = (key, json) => {
    if (key.startsWith('queue:')) {
      const write = JSON.parse(json);
      const earlier = ledger.get(write.id);
      if (!earlier) onNew(write);
      const first = earlier?.first ?? write;
      const madeAt = earlier?.madeAt ?? new Date();
      ledger.set(write.id, { ...write, madeAt, first: first.key === write.key ? write : first });
    }
    return store(key, json);
  };
  return ledger;
}

/** A refused booking takes in the edits that waited behind it, or is dropped if one cancels it. */
function wasMerged(write, ledger) {
  const isEdit = ({ args }) => args.booking || args.parts?.[0].booking;
  const subjects = writeKinds.subjects(write.first);
  return [...ledger.values()].some(
    (other) =>
      (write.kind === 'book' ? isEdit(other) : isEdit(write) && other.kind === 'book') &&
      other.first.state !== 'accepted' &&
      writeKinds.subjects(other.first).some((id) => subjects.includes(id)),
  );
}

function faultOf(write, applied, phone) {
  if (applied > 1) return 'doubled';
  if (write.state === 'accepted') return applied === 0 && 'lost';
  const shown = write.seen || phone.writes().some(({ id }) => id === write.id);
  if (!shown && !applied && wasMerged(write, phone.ledger)) return false;
  if (write.state === 'waiting') return 'never answered';
  // A device withdraws the refusal of a booking that turns out to be saved.
  if (applied) return (write.kind !== 'book' || shown) && 'refused, yet applied';
  return !shown && 'refused unseen';
}

export async function auditWrites({ sql, owner, phones }) {
  const marks = countBy(await sql(MARKS, [owner.company.id]), 'mark');
  return phones.flatMap((phone) =>
    [...phone.ledger.values()].flatMap((write) => {
      const markOf = MARK_OF[write.kind];
      const fault = faultOf(write, markOf && (marks[markOf(write.args)] ?? 0), phone);
      return fault ? `A write (${write.kind}) was ${fault}` : [];
    }),
  );
}

export const writesOf = (phone, kind) =>
  [...phone.ledger.values()].filter((write) => write.kind === kind);

/** The timed holds that have ended without anyone releasing them. */
export function expiredHolds({ sql, owner, phones }) {
  const released = phones.flatMap((phone) => writesOf(phone, 'releaseHold'));
  return sql(
    'select from holds where company_id = $1 and released and release_at is not null and id <> all($2)',
    [owner.company.id, released.map(({ args }) => args.hold.id)],
  );
}
