import { memo } from 'react';
import { Button, Row, Stack, Text } from '@/components';
import { useBoarding } from '@/components/boarding/use-boarding';

/** For a party of whom some are aboard. Each button keeps its place as the count changes. */
export const AboardControls = memo(function AboardControls({ party, departure }) {
  const { guestsAboard, partySize } = party;
  const { board, undo } = useBoarding(party, departure);
  return (
    <Row>
      {partySize > 1 && (
        <Button
          iconOnly
          repeatable
          icon="remove"
          label="One fewer aboard"
          disabled={guestsAboard < 2}
          onPress={() => board(guestsAboard - 1)}
        />
      )}
      <Stack grow>
        {guestsAboard < partySize ? (
          <Button
            kind="main"
            label={`Board the other ${partySize - guestsAboard}`}
            onPress={() => board(partySize)}
          />
        ) : (
          partySize > 1 && <Text kind="aside">Someone missing?</Text>
        )}
      </Stack>
      <Button label="Undo" onPress={undo} />
    </Row>
  );
});
