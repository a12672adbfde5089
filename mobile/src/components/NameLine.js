import { StyleSheet, View } from 'react-native';
import { Row, Text, Touch } from './basics';
import { space, TARGET } from './theme';

/** A name with its buttons beside it, or under it in large text, for lists that must be dense. */
export function NameLine({ name, under, badges, onPress, children }) {
  const Summary = onPress ? Touch : View;
  return (
    <Row wrap>
      <Summary onPress={onPress} style={styles.summary}>
        <Text kind="strong">{name}</Text>
        <Row wrap gap="none" style={styles.under}>
          <Text kind="label">{under}</Text>
          {badges}
        </Row>
      </Summary>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 100, flexShrink: 1, flexBasis: 104, minHeight: TARGET, gap: 2 },
  under: { columnGap: space.tight, rowGap: space.hair },
  // As wide with one button as with two, so that a second tap never lands on the name.
  actions: { flexGrow: 1, minWidth: 3 * TARGET + space.hair, justifyContent: 'flex-end' },
});
