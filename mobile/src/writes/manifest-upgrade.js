import { partiesOf } from '#domain/boarding/aboard.js';
import { boatOn } from '#domain/bookings/seats.js';
import { draftOf, manifestOf } from './manifest-draft';

const placeholderId = (index) => `00000000-0000-0000-0000-${String(index).padStart(12, '0')}`;

/** A manifest that release 0.1.0 cached, whose check-ins named no boat and whose counts had no id. */
export function upgradeManifest(stored) {
  if (stored.sailings) return stored;
  const checkins = partiesOf(stored).flatMap(({ id, guestName, boatId, checkins: own }) =>
    own.map((checkin) => ({ ...checkin, bookingId: id, guestName, boatId })),
  );
  const headCounts = stored.headCounts.map((count, index) => ({
    ...count,
    id: placeholderId(index),
    boatName: boatOn(stored.departure, count.boatId)?.name ?? 'A boat taken off',
  }));
  return manifestOf(draftOf({ ...stored, pastCheckins: checkins, stepsAshore: [], headCounts }));
}
