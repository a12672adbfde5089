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
    return {
      ...(confirmed[0] ?? parts[0]),
      parts: confirmed,
      latest,
      lastChange: latest.find(({ kind }) => kind !== 'reminder'),
    };
  });
}
