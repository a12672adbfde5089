import { memo, useEffect, useRef } from 'react';
import { Button, Row, Stack, Text } from '@/components';
import { useBoarding } from '@/components/boarding/use-boarding';

// Most parties get the same buttons as the one before, and then these are not drawn again.
const Buttons = memo(function Buttons({ aboard, partySize, actions }) {
  return (
    <Row>
      {partySize > 1 && (
        <Button
          iconOnly
          repeatable
          icon="remove"
          label="One fewer aboard"
          disabled={aboard < 2}
          onPress={() => actions.current?.board(aboard - 1)}
        />
      )}
      <Stack grow>
        {aboard < partySize ? (
          <Button
            kind="main"
            label={`Board the other ${partySize - aboard}`}
            onPress={() => actions.current?.board(partySize)}
          />
        ) : (
          partySize > 1 && <Text kind="aside">Someone missing?</Text>
        )}
      </Stack>
      <Button label="Undo" onPress={() => actions.current?.undo()} />
    </Row>
  );
});

/** For a party that a scan has let aboard. Each button keeps its place as the count changes. */
export function AboardControls({ party, departure }) {
  const { guestsAboard, partySize } = party;
  const boarding = useBoarding(party, departure);
  const actions = useRef();
  // The card is drawn a frame before its check-in is on the manifest.
  useEffect(() => {
    actions.current = guestsAboard > 0 ? boarding : undefined;
  });
  return <Buttons aboard={guestsAboard || partySize} partySize={partySize} actions={actions} />;
}
