import { Button, Row, Stack, Text } from '@/components';
import { useBoarding } from '@/components/boarding/use-boarding';

/** For a party that a scan has let aboard. Each button keeps its place as the count changes. */
export function AboardControls({ party, departure }) {
  const { guestsAboard, partySize } = party;
  const { board, undo } = useBoarding(party, departure);
  // The card is drawn a moment before its check-in is on the manifest.
  const recorded = guestsAboard > 0;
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
        {recorded && guestsAboard < partySize ? (
          <Button
            kind="main"
            label={`Board the other ${partySize - guestsAboard}`}
            onPress={() => board(partySize)}
          />
        ) : (
          partySize > 1 && <Text kind="aside">Someone missing?</Text>
        )}
      </Stack>
      <Button label="Undo" disabled={!recorded} onPress={undo} />
    </Row>
  );
}
