import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text, Touch } from './basics';
import { centred, corner, outline, palette, space, TARGET, tinted, tones } from './theme';

export function Card(props) {
  const Frame = props.onPress ? Touch : View;
  return <Frame style={styles.card} {...props} />;
}

export const Section = ({ title, children, ...rest }) => (
  <Stack gap="tight" style={styles.section} {...rest}>
    <Text kind="caption" role="heading" aria-level={2}>
      {title}
    </Text>
    {children}
  </Stack>
);

export const Badge = ({ tone = 'grey', label }) => (
  <View style={[styles.badge, tinted(tone)]}>
    <View style={[styles.dot, { backgroundColor: tones[tone].ink }]} />
    <Text kind="caption" tone={tone} style={styles.badgeText}>
      {label}
    </Text>
  </View>
);

/** The top of a card: a small time or code over a bold name, with badges at the right. */
export const Headline = ({ over, name, children }) => (
  <Stack gap="hair">
    <Row wrap spread gap="hair">
      <Text kind="label">{over}</Text>
      <Row wrap gap="hair">
        {children}
      </Row>
    </Row>
    <Text kind="heading">{name}</Text>
  </Stack>
);

export const Fact = ({ icon, tone = 'grey', children }) =>
  children ? (
    <Row top>
      <View style={styles.factIcon}>
        <Icon name={icon ?? tones[tone].icon} size={16} tone={tone} />
      </View>
      <Text kind="aside" tone={tone}>
        {children}
      </Text>
    </Row>
  ) : null;

export const FactRow = ({ label, children }) =>
  children ? (
    <Row top gap="gap">
      <Text kind="aside" style={styles.factLabel}>
        {label}
      </Text>
      <Text style={styles.factValue}>{children}</Text>
    </Row>
  ) : null;

/** `held` is drawn after `value`, as an outline, and is not counted in the figure. */
export function Meter({ label, value, held, of, tone, ...rest }) {
  const widthOf = (part) => ({ width: `${Math.min(100, (100 * part) / (of || 1))}%` });
  return (
    <Row gap="gap" {...rest}>
      {label && <Text kind="caption">{label}</Text>}
      <View style={styles.track}>
        <View style={[widthOf(value), { backgroundColor: tones[tone]?.ink ?? palette.ink }]} />
        {held > 0 && <View style={[widthOf(held), styles.held]} />}
      </View>
      {held > 0 && <Text kind="tiny" tone="blue">{`${held} held`}</Text>}
      <Text kind="mono">{`${value}/${of}`}</Text>
    </Row>
  );
}

/** `figures` has each value under its label. `toneOf` can colour some of them. */
export const Figures = ({ figures, toneOf = {}, inset }) => (
  <View style={styles.figures}>
    {Object.entries(figures).map(([label, value]) => (
      <View
        key={label}
        accessible
        testID={`figure-${label.toLowerCase().replace(/ /g, '-')}`}
        style={[styles.tile, inset && styles.insetTile]}
      >
        <Text kind="figure" tone={toneOf[label]}>
          {value}
        </Text>
        <Text kind="caption" style={styles.badgeText}>
          {label}
        </Text>
      </View>
    ))}
  </View>
);

/** A message in a tone. `children` are its buttons, and `aside` is one at its right. */
export function Callout({
  tone = 'amber',
  icon,
  title,
  detail,
  onPress,
  aside,
  children,
  ...rest
}) {
  const Body = onPress ? Touch : View;
  return (
    <View style={[styles.callout, tinted(tone)]} {...rest}>
      <Row gap="none">
        <Body onPress={onPress} style={styles.calloutBody}>
          <Icon name={icon ?? tones[tone].icon} tone={tone} />
          <Stack grow gap="none">
            {title ? (
              <Text kind="strong" tone={tone}>
                {title}
              </Text>
            ) : null}
            {detail ? (
              <Text kind="aside" tone={tone}>
                {detail}
              </Text>
            ) : null}
          </Stack>
          {onPress && !aside && <Icon name="chevron-forward" tone={tone} />}
        </Body>
        {aside}
      </Row>
      {children ? (
        <Row wrap style={styles.calloutActions}>
          {children}
        </Row>
      ) : null}
    </View>
  );
}

export const LinkRow = ({ icon, label, detail, ...rest }) => (
  <Card {...rest}>
    <Row gap="gap">
      <Icon name={icon} size={22} />
      <Stack grow gap="none">
        <Text kind="strong">{label}</Text>
        {detail ? <Text kind="aside">{detail}</Text> : null}
      </Stack>
      <Icon name="chevron-forward" tone="grey" />
    </Row>
  </Card>
);

const surface = { ...outline(palette.line, corner.card), backgroundColor: palette.card };

const styles = StyleSheet.create({
  card: { ...surface, padding: space.gap, gap: space.tight, minHeight: TARGET },
  section: { marginTop: space.tight },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: corner.badge,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  badgeText: { letterSpacing: 0.3 },
  factIcon: { paddingTop: 2 },
  factLabel: { width: 92, flexShrink: 0 },
  factValue: { flex: 1 },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: 3,
    backgroundColor: palette.line,
    overflow: 'hidden',
  },
  held: { borderWidth: 1, ...tinted('blue') },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    ...surface,
    ...centred,
    flexGrow: 1,
    minWidth: '21%',
    paddingVertical: space.tight,
    paddingHorizontal: space.hair,
  },
  insetTile: { borderWidth: 0, borderRadius: corner.control, backgroundColor: palette.inset },
  callout: { borderWidth: 1, borderRadius: corner.control },
  calloutBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    minHeight: TARGET,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
  },
  calloutActions: { padding: space.gap, paddingTop: 0 },
});
