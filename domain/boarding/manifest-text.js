import { isNoShow, partiesOf, tally } from './aboard.js';
import { LEG_NAMES } from './sailings.js';
import { holdsSeats } from '../bookings/seats.js';
import { wallClock } from '../time.js';
import { count, tripName } from '../words.js';

export { LEG_NAMES };

export function boardingStatus(party) {
  const { guestsAboard, partySize } = party;
  if (guestsAboard >= partySize) return 'Checked in';
  if (guestsAboard > 0) return `${guestsAboard} of ${partySize} aboard`;
  if (party.status === 'cancelled') return 'Cancelled';
  return isNoShow(party) ? 'No-show' : 'Expected';
}

/** A manifest for a message. It leaves the app, so it has no contact details or notes. */
export function manifestText(manifest) {
  const listed = partiesOf(manifest).filter((party) => holdsSeats(party) || party.guestsAboard);
  const boats = manifest.departure.boats.map(({ boatId, name }) => {
    const { aboard, expected } = tally(manifest, boatId);
    const lines = listed
      .filter((party) => party.boatId === boatId)
      .map((party) => `- ${party.guestName} (${party.partySize}): ${boardingStatus(party)}`);
    return [`${name}: ${aboard} of ${expected} aboard`, ...lines].join('\n');
  });
  return [tripName(manifest.departure), ...boats].join('\n\n');
}

/** Short enough for a text message, which often gets through when data does not. */
export const headCountText = (headCount, boat, timeZone) =>
  `${boat.name}: ${LEG_NAMES[headCount.leg].toLowerCase()} ` +
  `${wallClock(headCount.countedAt, timeZone).time} with ${count(headCount.guests, 'guest')} ` +
  `and ${headCount.crew} crew. Counted by ${headCount.memberName}.`;
