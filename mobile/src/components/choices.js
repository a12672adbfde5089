import xor from 'lodash/xor.js';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touch } from './basics';
import { centred, corner, outline, palette, space, TARGET } from './theme';

export const optionsFrom = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** One of `options`, or several if `value` is a list. They can `scroll` in one line, or `fill` it. */
export function Chips({ label, options, value, onChange, scroll, fill }) {
  const several = Array.isArray(value);
  const chips = (
    <Row
      wrap={!scroll && !fill}
      gap="none"
      style={styles.chips}
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
    >
      {options.map((option) => {
        const chosen = several ? value.includes(option.value) : value === option.value;
        return (
          <Touch
            key={String(option.value)}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            style={[styles.chip, fill && styles.share, chosen && styles.chosenChip]}
            onPress={() => onChange(several ? xor(value, [option.value]) : option.value)}
          >
            <Text kind="strong" tone={chosen ? 'light' : undefined} style={styles.chipText}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}

const MARKS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
};

/** A choice that needs more than a word: a card with a mark, a label and a detail in some tone. */
export function Option({ label, detail, tone, chosen, several, ...rest }) {
  const role = several ? 'checkbox' : 'radio';
  return (
    <Touch
      role={role}
      aria-checked={chosen}
      style={[styles.option, chosen && styles.chosenOption]}
      {...rest}
    >
      <Icon name={MARKS[role][Number(chosen)]} size={24} />
      <Stack grow gap="none">
        <Text kind="strong">{label}</Text>
        {detail ? (
          <Text kind="aside" tone={tone}>
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Touch>
  );
}

const control = { backgroundColor: palette.card, minHeight: TARGET, paddingHorizontal: space.gap };

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6 },
  chip: {
    ...control,
    ...centred,
    ...outline(palette.edge, corner.control),
    minWidth: TARGET,
    maxWidth: '100%',
  },
  share: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
  chosenChip: { backgroundColor: palette.ink, borderColor: palette.ink },
  chipText: { fontSize: 14 },
  option: {
    ...control,
    ...outline(palette.line, corner.control),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.tight,
  },
  chosenOption: { borderColor: palette.ink },
});
