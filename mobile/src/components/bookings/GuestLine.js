import { count } from '#domain/words.js';
import { CallButton, Row, Stack, Text } from '@/components';

/** A party that someone may need to ring. `children` are more buttons. */
export const GuestLine = ({ guest: { guestName, guestPhone, partySize }, children }) => (
  <Row>
    <Stack grow gap="none">
      <Text kind="strong">{guestName}</Text>
      <Text kind="aside">{`${count(partySize, 'guest')} · ${guestPhone ?? 'no phone'}`}</Text>
    </Stack>
    <CallButton name={guestName} phone={guestPhone} />
    {children}
  </Row>
);
