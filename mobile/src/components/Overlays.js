import { StyleSheet, View } from 'react-native';
import Toasts from 'react-native-toast-notifications';
import { toastRef, useOpenToasts, useQuestion } from '@/hooks/feedback';
import { Text } from './basics';
import { Button } from './buttons';
import { Sheet } from './Sheet';
import { TapShield } from './TapShield';
import { COLUMN, corner, palette, space, tones } from './theme';

// Alert.alert does nothing in a browser.
const Dialog = ({ title, body, yes, or, no = 'Go back', danger, answer }) => (
  <Sheet
    title={title}
    closeLabel={no}
    onClose={() => answer(false)}
    actions={
      <>
        <Button kind={danger ? 'danger' : 'main'} label={yes} onPress={() => answer(true)} />
        {or ? <Button label={or} onPress={() => answer('or')} /> : null}
      </>
    }
  >
    {body ? <Text>{body}</Text> : null}
  </Sheet>
);

// The library can leave a toast that has ended in the tree, where a screen reader still finds it.
const Toast = ({ id, message, type }) =>
  useOpenToasts(({ ids }) => ids.includes(id)) && (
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

const renderToast = (props) => <Toast {...props} />;

/** Draws the questions and toasts of hooks/feedback.js. */
export function Overlays() {
  const { question } = useQuestion();
  return (
    <>
      {question && <Dialog {...question} />}
      {/* Toasts take no taps. In a browser, the rule for this id in index.html sees to that. */}
      <View id="toasts" pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Toasts
          ref={toastRef}
          offsetBottom={130}
          duration={2500}
          swipeEnabled={false}
          renderToast={renderToast}
        />
      </View>
      <TapShield />
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: COLUMN,
    marginVertical: space.hair,
    marginHorizontal: space.gutter,
    padding: space.gap,
    borderRadius: corner.control,
    backgroundColor: palette.ink,
  },
  failure: { backgroundColor: tones.red.ink },
});
