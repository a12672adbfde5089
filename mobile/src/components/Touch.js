import { Pressable, StyleSheet } from 'react-native';
import { showFailure } from '@/hooks/feedback';
import { isSecondTap, shieldSpot } from './TapShield';

/**
 * Anything that can be tapped. It shows that it was pressed, and shows why if `onPress` fails.
 * A double tap counts once, unless it is `repeatable`, as steppers, toggles and paging are.
 */
export function Touch({
  style,
  role = 'button',
  repeatable = role === 'checkbox',
  disabled,
  onPress,
  ...rest
}) {
  async function press(event) {
    const tap = event?.nativeEvent ?? {};
    if (isSecondTap(tap)) return;
    if (!repeatable) shieldSpot(tap);
    try {
      await onPress?.();
    } catch (error) {
      showFailure(error, onPress);
    }
  }

  // In a browser, Pressable takes the space bar only for buttons.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      dataSet={repeatable ? { repeatable } : undefined}
      onPress={press}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
