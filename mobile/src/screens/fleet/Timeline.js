import clamp from 'lodash/clamp.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touch } from '@/components';
import { corner, palette, space, TARGET, tinted } from '@/components/theme';

// The narrowest bars that have room for a name, for a pointer, and for text turned on its side.
const ROOM_FOR = { label: 64, pointer: 24, sideways: 12 };
const DIGIT_WIDTH = 7.2;
const HOUR_LABEL_WIDTH = 7 * DIGIT_WIDTH;

/** Fits a span of time to a view's width. `x(instant)` is its distance from the left. */
function useScale({ startAt, endAt }) {
  const [width, setWidth] = useState(0);
  const [from, to] = [Date.parse(startAt), Date.parse(endAt)];
  return {
    width,
    x: (instant) => clamp((Date.parse(instant ?? endAt) - from) / (to - from), 0, 1) * width,
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
  };
}

/** The labels of as many of a span's `hours` as there is room for. */
export function Ruler({ span }) {
  const { x, width, onLayout } = useScale(span);
  const every = Math.ceil((HOUR_LABEL_WIDTH * span.hours.length) / width);
  const labelled = span.hours.filter(
    ({ startAt }, index) => index % every === 0 && x(startAt) + HOUR_LABEL_WIDTH <= width,
  );
  return (
    <View aria-hidden testID="ruler" style={styles.ruler} onLayout={onLayout}>
      {labelled.map(({ startAt, label }) => (
        <Text
          key={startAt}
          kind="tiny"
          maxFontSizeMultiplier={1.2}
          style={[styles.mark, { left: x(startAt) }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/** What a bar has room for: its detail, or else the mark of a note, or else its detail `sideways`. */
function figureFor({ detail, note }, width, padding) {
  const fits = (text, length) => DIGIT_WIDTH * text.length <= length - 2 * padding - 2;
  if (!detail) return null;
  if (fits(detail, width)) return { text: detail };
  if (note) return fits('!', width) ? { text: '!' } : null;
  const turns = width >= ROOM_FOR.sideways && width < ROOM_FOR.label && fits(detail, TARGET);
  return turns ? { text: detail, sideways: true } : null;
}

function Bar({ bar: { tone, label, detail, note, spoken, onPress }, left, width, pressable }) {
  const look = tone && [styles.filled, tinted(tone)];
  const words = { tone, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
  const live = pressable && width >= ROOM_FOR.pointer;
  const Frame = live ? Touch : View;
  const named = width >= ROOM_FOR.label;
  const figure = figureFor({ detail, note }, width, named ? space.hair : 0);
  return (
    <Frame
      {...(live && { 'aria-label': spoken, onPress })}
      style={[styles.mark, { left, width }, look, named ? styles.named : styles.unnamed]}
    >
      {tone && named && (
        <Text kind="aside" {...words}>
          {label}
        </Text>
      )}
      {figure && (
        <Text kind="tiny" {...words} style={figure.sideways && styles.sideways}>
          {figure.text}
        </Text>
      )}
    </Frame>
  );
}

/**
 * One lane over a span of time. `bars` are `{ startAt, endAt, spoken, onPress }`, and are not drawn
 * unless they also have a `tone`, a `label` and a `detail`. Unless `pressable` it is only a picture.
 */
export function Lane({ span, bars, now, pressable }) {
  const { x, onLayout } = useScale(span);
  return (
    <View aria-hidden={!pressable} style={styles.lane} onLayout={onLayout}>
      {span.hours.map(({ startAt }) => (
        <View key={startAt} style={[styles.mark, styles.hour, { left: x(startAt) }]} />
      ))}
      {now > span.startAt && now < span.endAt && (
        <View style={[styles.mark, styles.now, { left: x(now) }]} />
      )}
      {bars.map((bar, index) => (
        <Bar
          key={index}
          {...{ bar, pressable }}
          left={x(bar.startAt)}
          width={x(bar.endAt) - x(bar.startAt)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { flexGrow: 1, height: 20 },
  lane: { flexGrow: 1, height: TARGET },
  mark: { position: 'absolute', top: 0, bottom: 0 },
  hour: { width: 1, backgroundColor: palette.line },
  now: { width: 2, pointerEvents: 'none', backgroundColor: palette.accent },
  filled: {
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corner.badge,
    overflow: 'hidden',
  },
  named: { paddingHorizontal: space.hair },
  unnamed: { alignItems: 'center' },
  sideways: {
    width: TARGET,
    maxWidth: TARGET,
    textAlign: 'center',
    transform: [{ rotate: '-90deg' }],
  },
});
