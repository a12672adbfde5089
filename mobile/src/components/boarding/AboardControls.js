import { memo } from 'react';
import { wallClock } from '#domain/time.js';
import { Button, Row, Stack, Text } from '@/components';
import { setAboard } from '@/hooks/boarding';

export const firstCheckin = ({ checkins: [first] }, timeZone) =>
  `Checked in at ${wallClock(first.checkedInAt, timeZone).time} by ${first.memberName}`;

export const BoardRestButton = ({ party }) =>
  party.guestsAboard < party.partySize && (
    <Button
      kind="main"
      label={`Board the other ${party.partySize - party.guestsAboard}`}
      onPress={() => setAboard(party, party.partySize)}
    />
  );

/** For a party of whom some are aboard: lower the count, board the rest, or undo. */
export const AboardControls = memo(function AboardControls({ party }) {
  const { guestsAboard, partySize } = party;
  return (
    <>
      <Row>
        <Stack grow>
          <Text
            kind="heading"
            testID="aboard-count"
          >{`${guestsAboard} of ${partySize} aboard`}</Text>
        </Stack>
        {guestsAboard > 1 && (
          <Button
            iconOnly
            icon="remove"
            label="One fewer aboard"
            onPress={() => setAboard(party, guestsAboard - 1)}
          />
        )}
        <Button label="Undo" onPress={() => setAboard(party, 0)} />
      </Row>
      <BoardRestButton party={party} />
    </>
  );
});
