import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ask } from '@/hooks/feedback';
import { dial } from '@/platform/phone-call';
import { Icon, Text, Touch } from './basics';
import { centred, corner, outline, palette, space, TARGET, tones } from './theme';

const INKS = { main: palette.card, plain: palette.ink, bare: palette.ink, danger: tones.red.ink };

/**
 * While `onPress` works the button is busy and takes no second tap, and if it fails the cause is
 * shown. `confirm` is a question to ask first. With `iconOnly` the label is for screen readers.
 */
export function Button({
  label,
  spoken = label,
  icon,
  iconOnly,
  kind = 'plain',
  grow,
  confirm,
  onPress,
  ...rest
}) {
  const [busy, setBusy] = useState(false);
  const pressed = useRef(false);
  const color = INKS[kind];

  async function press() {
    if (pressed.current) return;
    pressed.current = true;
    try {
      if (confirm && !(await ask({ yes: label, danger: kind === 'danger', ...confirm }))) return;
      const work = onPress();
      if (work?.then) setBusy(true);
      await work;
    } finally {
      pressed.current = false;
      setBusy(false);
    }
  }

  return (
    <Touch
      aria-label={spoken}
      aria-busy={busy}
      onPress={press}
      style={[styles.button, styles[kind], !iconOnly && styles.worded, grow && styles.grow]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={iconOnly ? 24 : 20} color={color} />
      )}
      {!iconOnly && (
        <Text kind="strong" centre style={{ color }}>
          {label}
        </Text>
      )}
    </Touch>
  );
}

export const AddButton = (props) => <Button kind="main" icon="add" iconOnly {...props} />;

export const CallButton = ({ name, phone }) =>
  phone ? (
    <Button icon="call-outline" iconOnly label={`Call ${name}`} onPress={() => dial(phone)} />
  ) : null;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.tight,
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
  },
  worded: { paddingHorizontal: space.gap, paddingVertical: space.hair },
  grow: { flexGrow: 1, flexShrink: 1 },
  main: { ...outline(palette.ink, corner.control), backgroundColor: palette.ink },
  plain: { ...outline(palette.edge, corner.control), backgroundColor: palette.card },
  danger: { ...outline(tones.red.ink, corner.control), backgroundColor: palette.card },
});
