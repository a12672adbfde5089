import { partyStatus } from '#domain/boarding/aboard.js';
import { Badge } from '@/components';
import { notSaved } from '@/hooks/sync';

/** What there is to say about a party's booking, beside whether the party has boarded. */
export function bookingMark({ refusal, pending, promised, status, guestsAboard }) {
  if (refusal) return { tone: 'red', label: notSaved(refusal) };
  if (guestsAboard > 0 && status !== 'confirmed')
    return { tone: 'red', label: status ? 'Cancelled' : 'No booking' };
  if (promised) return { tone: 'green', label: 'Confirmed' };
  return pending ? { tone: 'blue', label: 'Pending' } : null;
}

export function PartyBadges({ party, departure }) {
  const mark = bookingMark(party);
  const { key, tone, label } = partyStatus(party, departure);
  return (
    <>
      {mark && <Badge {...mark} />}
      {key !== 'not_saved' && <Badge tone={tone} label={label} />}
    </>
  );
}
