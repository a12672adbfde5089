import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { newDeparture } from '#domain/departures/schemas.js';
import { formatTime, tripSpan } from '#domain/time.js';
import { CheckField, ClockField, Row } from '@/components';
import { useSession } from '@/hooks/device';

const start = newDeparture.pick({ date: true, time: true });

/** The times of a trip as typed so far, if they make sense. */
export function useTypedSpan(draft, durationMin) {
  const { timeZone } = useSession();
  const { data } = start.safeParse(draft);
  return (data && durationMin && tripSpan({ ...data, durationMin }, timeZone)) || undefined;
}

/** Short fields in one line, as far as they fit. */
export const SideBySide = ({ children }) => (
  <Row wrap top gap="gap">
    {Children.map(children, (field) => (
      <View style={styles.share}>{field}</View>
    ))}
  </Row>
);

export function StartFields({ form, span }) {
  const { company } = useSession();
  const hint = span && `Back at ${formatTime(span.endTime, company)}`;
  return (
    <SideBySide>
      <ClockField form={form} name="date" label="Date" mode="date" />
      <ClockField form={form} name="time" label="Time" mode="time" hint={hint} />
    </SideBySide>
  );
}

export const PrivateField = ({ form }) => (
  <CheckField
    form={form}
    name="private"
    label="Private trip"
    detail="For one party. Hotels do not see it"
  />
);

const styles = StyleSheet.create({ share: { flexGrow: 1, flexBasis: 170 } });
