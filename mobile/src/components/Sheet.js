import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack, Text } from './basics';
import { Button } from './buttons';
import { useWide } from './layout';
import { TapShield } from './TapShield';
import { corner, palette, space } from './theme';

/** A few choices over the screen, within a thumb's reach. `actions` stay in view as the rest scrolls. */
export function Sheet({ title, closeLabel = 'Close', onClose, actions, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const placing = {
    justifyContent: useWide() ? 'center' : 'flex-end',
    paddingTop: top + space.gutter,
  };
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, placing]}>
        <Stack style={[styles.sheet, { marginBottom: bottom + space.gutter }]}>
          <Text kind="heading" role="heading">
            {title}
          </Text>
          {children ? (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <Stack gap="tight">{children}</Stack>
            </ScrollView>
          ) : null}
          {actions}
          <Button label={closeLabel} onPress={onClose} />
        </Stack>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    backgroundColor: palette.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    padding: space.gutter,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
});
