import clamp from 'lodash/clamp.js';
import { Button, Callout, ExpandableList, Section } from '@/components';

const renderAlert = ({ id, onClear, ...alert }) => (
  <Callout
    key={id}
    {...alert}
    aside={
      onClear && (
        <Button
          kind="bare"
          iconOnly
          icon="checkmark"
          label={`Clear: ${alert.title}`}
          onPress={onClear}
        />
      )
    }
  />
);

export function NeedsAttention({ alerts }) {
  if (alerts.length === 0) return null;
  // Only what is urgent may push the day's trips down.
  const shown = clamp(alerts.filter(({ tone }) => tone === 'red').length, 1, 3);
  return (
    <Section title="Needs attention" testID="needs-attention">
      <ExpandableList items={alerts} most={shown} render={renderAlert} />
    </Section>
  );
}
