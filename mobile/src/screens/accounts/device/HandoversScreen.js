import lowerFirst from 'lodash/lowerFirst.js';
import { formatInstant } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, Card, EmptyList, Fact, Page, Row, Rows, Text } from '@/components';
import { useSession } from '@/hooks/device';
import { toast } from '@/hooks/feedback';
import { acceptHandovers, dismissHandover, useHandovers } from '@/hooks/handovers';

async function accept(writes) {
  const refused = await acceptHandovers(writes);
  if (refused) toast(`${count(refused, 'change')} could not be made`, { type: 'danger' });
  else toast(`${count(writes.length, 'change')} made`);
}

function HandedOverWrite({ write }) {
  const { company } = useSession();
  return (
    <Card testID="handed-over-write">
      <Text kind="strong">{write.description}</Text>
      <Fact icon="person-outline">
        {`From ${write.memberName}’s phone, ${formatInstant(write.receivedAt, company)}`}
      </Fact>
      <Fact icon="arrow-forward">{`Accept it to ${lowerFirst(write.summary)}`}</Fact>
      <Fact tone="red">{write.refusal}</Fact>
      <Row>
        <Button grow label="Accept" onPress={() => accept([write])} />
        <Button
          grow
          kind="danger"
          label="Dismiss"
          confirm={{ title: 'Dismiss this change for good?', body: write.description }}
          onPress={() => dismissHandover(write.id)}
        />
      </Row>
    </Card>
  );
}

export function HandoversScreen() {
  const loaded = useHandovers();
  const writes = loaded.data ?? [];
  return (
    <Page
      list
      title="Left by removed crew"
      subtitle="Nothing changes until you accept it"
      footer={
        writes.length > 1 && (
          <Button
            kind="main"
            label={`Accept all ${writes.length}`}
            onPress={() => accept(writes)}
          />
        )
      }
    >
      <Rows
        items={writes}
        render={(write) => <HandedOverWrite write={write} />}
        empty={
          <EmptyList
            of={loaded}
            icon="checkmark-done-outline"
            title="Nothing to review"
            detail="Unsent work on a removed member’s phone arrives here when it finds signal."
          />
        }
      />
    </Page>
  );
}
