import { lastCheckin, partiesOf } from '#domain/boarding/aboard.js';

/** The verdicts that say how many of a party are aboard, which can change while they are shown. */
export const BOARDED = ['valid', 'already_aboard', 'partly_aboard'];

function verdictFor({ guestsAboard, partySize }) {
  if (guestsAboard === 0) return { result: 'amber', reason: 'undone' };
  if (guestsAboard < partySize) return { result: 'amber', reason: 'partly_aboard' };
  return { result: 'green', reason: 'valid' };
}

/** A scan with its `party`, departure and verdict as they stand on its trip's manifest. */
export function currentScan(scan, manifest) {
  const { booking, reason, leftAt } = scan;
  if (scan.unanswered) return { ...scan, reason: 'not_listed' };
  if (!manifest) return { ...scan, party: booking };

  const listed = partiesOf(manifest).find(({ id }) => id === booking.id);
  // A manifest that is older than the booking has only its check-ins, if that.
  const party = listed?.status ? listed : { ...booking, ...listed, partySize: booking.partySize };
  const changed = reason === 'valid' || lastCheckin(party)?.id !== lastCheckin(booking)?.id;
  const follows = changed && (leftAt || BOARDED.includes(reason));
  return {
    ...scan,
    party,
    listed: Boolean(listed),
    departure: manifest.departure,
    ...(follows && verdictFor(party)),
  };
}
