// A wet thumb often taps twice, and by the second tap something else may be under it. So for a
// moment after each tap, an invisible square covers that spot.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { TARGET } from './theme';

const SHIELD_MS = 350;
const RADIUS = TARGET / 2;

const useLastTap = create(() => ({ spot: null }));

/** On a phone, a second tap can arrive before the shield has been drawn. */
export function isSecondTap({ pageX, pageY }) {
  const { spot } = useLastTap.getState();
  return Boolean(spot) && Math.abs(pageX - spot.x) < RADIUS && Math.abs(pageY - spot.y) < RADIUS;
}

/** A press from a keyboard has no position, and needs no shield. */
export function shieldSpot({ pageX: x, pageY: y }) {
  if (x || y) useLastTap.setState({ spot: { x, y } });
}

// In a browser, the press would otherwise take the focus from a field that has just opened.
const keepFocus = (event) => event.preventDefault();

export function TapShield() {
  const { spot } = useLastTap();
  // Timed from when it is drawn, since a slow phone may take longer than that to open a screen.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useLastTap.setState({ spot: null }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    spot && (
      <View
        aria-hidden
        testID="tap-shield"
        collapsable={false}
        onMouseDown={keepFocus}
        style={[styles.shield, { left: spot.x - RADIUS, top: spot.y - RADIUS }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: TARGET, height: TARGET, userSelect: 'none' },
});
