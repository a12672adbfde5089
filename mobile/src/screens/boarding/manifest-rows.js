import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import unionBy from 'lodash/unionBy.js';
import { noShows, partiesOf, partiesOn, stillToCome } from '#domain/boarding/aboard.js';
import { isWalkUp } from '#domain/bookings/details.js';

export const FILTERS = {
  All: (party) => party.status !== 'cancelled' || party.guestsAboard > 0,
  'To come': stillToCome,
  Aboard: (party) => party.guestsAboard > 0,
  'No-show': noShows,
  Cancelled: (party) => party.status === 'cancelled' && !isWalkUp(party),
};

/** A trip's boats, and any that sailed for it after the office had taken them off. */
export const boatsOf = ({ departure, sailings }) =>
  unionBy(
    departure.boats,
    sailings.map(({ boatId, boatName }) => ({ boatId, name: boatName, takenOff: true })),
    'boatId',
  );

/** Each boat's heading, then those of its parties that `keeps` takes, so many to a row. */
export function manifestRows(manifest, { boatId, keeps, columns }) {
  const groups = boatsOf(manifest).map((boat) => ({
    id: boat.boatId,
    boat,
    parties: partiesOn(manifest, boat.boatId),
  }));
  const strays = difference(partiesOf(manifest), ...groups.map(({ parties }) => parties));
  if (strays.some(keeps)) groups.push({ id: 'no-boat', parties: strays });

  return groups
    .filter(({ id }) => !boatId || id === boatId)
    .flatMap(({ id, boat, parties }) => [
      { id, boat },
      ...chunk(parties.filter(keeps), columns).map((row) => ({
        id: id + row[0].id,
        boatId: id,
        parties: row,
      })),
    ]);
}
