import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import Toasts from 'react-native-toast-notifications';
import { toastRef, useQuestion } from '@/hooks/feedback';
import { Stack, Text } from './basics';
import { Button } from './buttons';
import { centred, corner, palette, space, tones } from './theme';

// Alert.alert does nothing in a browser.
function Dialog({ title, body, yes, no = 'Go back', danger, answer }) {
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <Stack style={styles.dialog}>
          <Text kind="heading" role="heading">
            {title}
          </Text>
          {body ? (
            <ScrollView tabIndex={0}>
              <Text>{body}</Text>
            </ScrollView>
          ) : null}
          <Button kind={danger ? 'danger' : 'main'} label={yes} onPress={() => answer(true)} />
          <Button label={no} onPress={() => answer(false)} />
        </Stack>
      </View>
    </Modal>
  );
}

const renderToast = ({ message, type }) => (
  <View
    role="status"
    aria-live="polite"
    testID="toast"
    style={[styles.toast, type === 'danger' && styles.failure]}
  >
    <Text tone="light" numberOfLines={5}>
      {message}
    </Text>
  </View>
);

/** Draws the questions and toasts of hooks/feedback.js. */
export function Overlays() {
  const { question } = useQuestion();
  return (
    <>
      {question && <Dialog {...question} />}
      {/* A toast never takes a tap that was meant for the screen under it. */}
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Toasts
          ref={toastRef}
          offsetBottom={130}
          duration={2500}
          swipeEnabled={false}
          renderToast={renderToast}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { ...centred, flex: 1, padding: space.gutter, backgroundColor: palette.scrim },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: space.gutter,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  toast: {
    pointerEvents: 'none',
    maxWidth: '90%',
    marginVertical: space.hair,
    padding: space.gap,
    borderRadius: corner.control,
    backgroundColor: palette.ink,
  },
  failure: { backgroundColor: tones.red.ink },
});
