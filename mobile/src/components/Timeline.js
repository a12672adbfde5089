import clamp from 'lodash/clamp.js';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HOUR } from '#domain/time.js';
import { Text, Touch } from './basics';
import { corner, outline, palette, space, TARGET, tones } from './theme';

const HOUR_WIDTH = TARGET;
const LANE = 60;
const RULER = 24;

/**
 * Lanes of bars over one span of time. `hours` are `{ startAt, label }`; each lane has `bars` of
 * `{ startAt, endAt, spoken, onPress }`, drawn as a gap unless they also have a `tone` and `label`.
 */
export function Timeline({ span, hours, lanes, openAt, now }) {
  const scroller = useRef();
  const width = hours.length * HOUR_WIDTH;
  const x = (instant) =>
    clamp(((Date.parse(instant) - Date.parse(span.startAt)) / HOUR) * HOUR_WIDTH, 0, width);

  function bar({ startAt, endAt, tone, label, detail, spoken, onPress }, index) {
    const place = { left: x(startAt), width: x(endAt ?? span.endAt) - x(startAt) };
    const look = tone && [
      styles.filled,
      { borderColor: tones[tone].ink, backgroundColor: tones[tone].fill },
    ];
    return (
      <Touch
        key={index}
        aria-label={tone ? `${label} ${detail}: ${spoken}` : spoken}
        onPress={onPress}
        style={[styles.bar, place, look]}
      >
        {tone && (
          <Text kind="aside" tone={tone} numberOfLines={1}>
            {label}
          </Text>
        )}
        {tone && (
          <Text kind="tiny" tone={tone} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Touch>
    );
  }

  return (
    <View style={styles.board}>
      <View style={styles.names}>
        {lanes.map(({ id, name }) => (
          <View key={id} style={[styles.lane, styles.name]}>
            <Text
              kind="strong"
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
              style={styles.nameText}
            >
              {name}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        onLayout={() => scroller.current.scrollTo({ x: x(openAt), animated: false })}
      >
        <View style={{ width, paddingTop: RULER }}>
          {hours.map(({ startAt, label }) => (
            <View key={startAt} style={[styles.hour, { left: x(startAt) }]}>
              <Text kind="tiny">{label}</Text>
            </View>
          ))}
          {lanes.map(({ id, bars }) => (
            <View key={id} style={styles.lane}>
              {bars.map(bar)}
            </View>
          ))}
          {now && <View style={[styles.now, { left: x(now) }]} />}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    ...outline(palette.line, corner.card),
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
  names: { width: 84, paddingTop: RULER, backgroundColor: palette.inset },
  name: { justifyContent: 'center', paddingHorizontal: space.tight },
  nameText: { fontSize: 14, lineHeight: 18 },
  lane: { height: LANE, borderTopWidth: 1, borderColor: palette.line },
  hour: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    padding: space.hair,
    borderLeftWidth: 1,
    borderColor: palette.line,
  },
  now: {
    position: 'absolute',
    top: RULER,
    bottom: 0,
    width: 2,
    pointerEvents: 'none',
    backgroundColor: palette.accent,
  },
  bar: { position: 'absolute', top: 5, bottom: 5 },
  filled: {
    justifyContent: 'center',
    paddingHorizontal: space.hair,
    borderWidth: 1,
    borderRadius: corner.badge,
    overflow: 'hidden',
  },
});
