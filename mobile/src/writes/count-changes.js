/**
 * What the kinds of write that change a boat's head counts share. Their args all have
 * `{ departureId, boatId, boatName, timeZone, otherTripIds }`, the last being the trips on which
 * the write closes or reopens a sailing of the same boat.
 */
export const countChange = {
  invalidates: ({ departureId, otherTripIds = [] }) =>
    [departureId, ...otherTripIds].flatMap((id) => [
      { topic: 'departure', departureId: id },
      { topic: 'sailing', departureId: id },
    ]),
  subjects: ({ departureId, boatId }) => [`${departureId}/${boatId}`],
};

export function setCounts(draft, headCounts, { timeZone }, at) {
  draft.headCounts = headCounts;
  draft.counted = { at, timeZone };
}
