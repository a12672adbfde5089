import { useNavigation } from '@react-navigation/native';
import { count } from '#domain/words.js';
import { useSlowWrites, notSaved, useSync } from '@/hooks/sync';
import { Callout } from './cards';

function describe({ reachable, storageFailed, waiting, refused }, slow) {
  const queued = `${count(waiting.length, 'change')} waiting`;
  if (storageFailed)
    return {
      tone: 'red',
      title: 'This device cannot store its work',
      detail: 'Free some space before you lose signal.',
    };
  if (refused.length) {
    const title =
      refused.length === 1 ? notSaved(refused[0].refusal) : `${refused.length} changes not saved`;
    return { tone: 'red', title, detail: !reachable && `Offline · ${queued}` };
  }
  if (!reachable)
    return {
      icon: 'cloud-offline',
      title: waiting.length ? `Offline · ${queued}` : 'Offline · boarding still works',
    };
  return slow ? { tone: 'blue', icon: 'cloud-upload', title: `Sending · ${queued}` } : null;
}

export function ConnectionNotice() {
  const navigation = useNavigation();
  const sync = useSync();
  const banner = describe(sync, useSlowWrites(sync.waiting));
  return (
    banner && (
      <Callout
        {...banner}
        testID="sync-banner"
        role="status"
        onPress={() => navigation.navigate('WaitingWrites')}
      />
    )
  );
}
