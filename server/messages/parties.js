import groupBy from 'lodash/groupBy.js';
import { partyKey } from '#domain/bookings/parties.js';
import { listAddressees } from './queries.js';

/**
 * Bookings as the people who get messages: the parts of a split party on one trip are one party,
 * under the first part that is confirmed.
 */
export async function listParties(ctx, which) {
  const bookings = await listAddressees(ctx, which);
  const groups = groupBy(bookings, (booking) => booking.departureId + partyKey(booking));
  return Object.values(groups).map((parts) => {
    const confirmed = parts.filter((part) => part.status === 'confirmed');
    const latest = parts.flatMap((part) => part.latest);
    // There can be several, since each part that moves brings its own.
    const changes = latest.filter(({ kind }) => kind !== 'reminder');
    return {
      ...(confirmed[0] ?? parts[0]),
      parts: confirmed,
      latest,
      changes,
      lastChange: changes[0],
    };
  });
}
