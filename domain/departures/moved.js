/** `postponedFrom` is when a moved trip was due before, whichever way it moved. */
export const leavesEarlier = ({ postponedFrom, startAt }) =>
  Boolean(postponedFrom) && startAt < postponedFrom;

export function movedLabel(trip) {
  if (!trip.postponedFrom) return null;
  return leavesEarlier(trip) ? 'Leaves earlier' : 'Postponed';
}
