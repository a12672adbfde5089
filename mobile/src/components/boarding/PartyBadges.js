import { isNoShow } from '#domain/boarding/aboard.js';
import { boardingStatus } from '#domain/boarding/manifest-text.js';
import { Badge } from '@/components';
import { notSaved } from '@/hooks/sync';

function toneOf(party) {
  if (party.guestsAboard >= party.partySize) return 'green';
  if (party.guestsAboard > 0) return 'amber';
  if (party.status === 'cancelled') return 'red';
  return isNoShow(party) ? 'amber' : 'grey';
}

export function PartyBadges({ party }) {
  const { refusal, pending, status } = party;
  const aboard = party.guestsAboard > 0;
  return (
    <>
      {pending && <Badge tone="blue" label="Pending" />}
      {refusal && <Badge tone="red" label={notSaved(refusal)} />}
      {aboard && status !== 'confirmed' && (
        <Badge tone="red" label={status ? 'Cancelled' : 'No booking'} />
      )}
      {(aboard || !refusal) && <Badge tone={toneOf(party)} label={boardingStatus(party)} />}
    </>
  );
}
