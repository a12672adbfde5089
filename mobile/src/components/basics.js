import Ionicons from '@expo/vector-icons/Ionicons';
import mapValues from 'lodash/mapValues.js';
import { memo } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { lettering, palette, space, tones } from './theme';

export { Touch } from './Touch';

const textStyles = StyleSheet.create(lettering);
const inks = StyleSheet.create(mapValues(tones, ({ ink }) => ({ color: ink })));
const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));

/** `kind` is one of the theme's letterings. */
export const Text = ({ kind = 'body', tone, centre, style, ...rest }) => (
  <NativeText
    maxFontSizeMultiplier={1.6}
    style={[styles.text, textStyles[kind], inks[tone], centre && styles.centre, style]}
    {...rest}
  />
);

export const Icon = memo(function Icon({ name, size = 20, tone, color = tones[tone]?.ink }) {
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.ink} />;
});

export const Stack = ({ gap = 'gap', grow, style, ...rest }) => (
  <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />
);

export const Row = ({ gap = 'tight', wrap, top, spread, style, ...rest }) => (
  <Stack
    gap={gap}
    style={[styles.row, wrap && styles.wrap, top && styles.top, spread && styles.spread, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centre: { textAlign: 'center' },
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
});
