import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { count } from '#domain/words.js';
import { notSaved, useSlowWrites, useSync } from '@/hooks/sync';
import { Icon, Row, Text, Touch } from './basics';
import { corner, space, TARGET, tinted, tones } from './theme';

const HEIGHT = 28;

function describe({ reachable, storageFailed, waiting, refused, failing, unreadable }, slow) {
  const queued = `${count(waiting.length, 'change')} waiting`;
  const stuck = refused.length + failing.length + unreadable.length;
  if (storageFailed) return { tone: 'red', words: 'Storage is full. Free some space' };
  if (stuck) {
    const one = stuck === 1 && refused[0];
    const words = one ? notSaved(one.refusal) : `${count(stuck, 'change')} not saved`;
    return { tone: 'red', words: reachable ? words : `${words} · Offline` };
  }
  if (!reachable) {
    const words = `Offline · ${waiting.length ? queued : 'boarding still works'}`;
    return { tone: 'amber', icon: 'cloud-offline', words };
  }
  return slow && { tone: 'blue', icon: 'cloud-upload', words: `Sending · ${queued}` };
}

/** One line, hidden when all is well, that leads to the waiting changes. */
export function ConnectionNotice() {
  const navigation = useNavigation();
  const route = useRoute();
  const sync = useSync();
  const notice = describe(sync, useSlowWrites(sync.waiting));
  if (!notice) return null;

  const { tone, icon = tones[tone].icon, words } = notice;
  const leadsOn = route.name !== 'WaitingWrites';
  const Frame = leadsOn ? Touch : View;
  return (
    <Frame
      testID="connection-notice"
      aria-live="polite"
      style={styles.target}
      onPress={() => navigation.navigate('WaitingWrites')}
    >
      <Row style={[styles.line, tinted(tone)]}>
        <Icon name={icon} size={16} tone={tone} />
        <Text kind="aside" tone={tone} style={styles.words}>
          {words}
        </Text>
        {leadsOn && <Icon name="chevron-forward" size={16} tone={tone} />}
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the thin line a full-size touch target that takes no extra room.
  target: { paddingVertical: (TARGET - HEIGHT) / 2, marginVertical: (HEIGHT - TARGET) / 2 },
  line: {
    minHeight: HEIGHT,
    paddingHorizontal: space.tight,
    borderWidth: 1,
    borderRadius: corner.control,
  },
  words: { flex: 1 },
});
