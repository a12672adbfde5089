import { count } from '#domain/words.js';
import { Button } from '@/components';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { releaseHold } from '@/hooks/holds';

const MAY_BE_SOLD =
  'That phone may have sold them with no signal. If others take the seats, its guests come to you ' +
  'under Needs attention.';

/** Draws nothing for someone who may not release the hold. */
export function ReleaseHoldButton({ hold, label = 'Release' }) {
  const { owner, deviceId } = useSession();
  const own = hold.forDevice && hold.deviceId === deviceId;
  if (!owner && !own) return null;

  async function release() {
    const answer = await ask({
      title: `Release ${count(hold.seatsLeft, 'seat')} held for ${own ? 'this phone' : hold.label}?`,
      body: hold.forDevice && !own ? MAY_BE_SOLD : 'Anyone can then book them.',
      yes: 'Release',
      or: hold.seriesId && 'Release on later trips too',
      danger: hold.forDevice && !own,
    });
    if (answer) await releaseHold(hold, { later: answer === 'or' });
  }
  const spoken = label.includes(hold.label) ? label : `${label}: ${hold.label}`;
  return <Button label={label} spoken={spoken} onPress={release} />;
}
