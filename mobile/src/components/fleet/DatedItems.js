import { useNavigation } from '@react-navigation/native';
import { dueWarning, nextDueOn } from '#domain/fleet/dated-items.js';
import { formatDate } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, ExpandableList, Card, Fact, Headline, Row, Section, Text } from '@/components';
import { useSession } from '@/hooks/device';
import { markItemDone, useDatedItems, useDoneItems } from '@/hooks/fleet';

function Item({ item }) {
  const { navigate } = useNavigation();
  const { owner, today } = useSession();
  const warning = dueWarning(item, today);
  const next = nextDueOn(item, today);
  return (
    <Card testID="dated-item">
      <Headline over={formatDate(item.dueOn)} name={item.title} />
      {item.repeatMonths && (
        <Fact icon="repeat">{`Every ${count(item.repeatMonths, 'month')}`}</Fact>
      )}
      {warning && <Fact tone={warning.tone}>{warning.text}</Fact>}
      {owner && (
        <Row>
          <Button
            grow
            label="Mark done"
            confirm={{
              title: `${item.title}: done today?`,
              body: next ? `The next is due ${formatDate(next)}.` : 'It does not repeat.',
            }}
            onPress={() => markItemDone(item.id)}
          />
          <Button
            iconOnly
            icon="create-outline"
            label={`Edit ${item.title}`}
            onPress={() => navigate('DatedItemForm', { id: item.id })}
          />
        </Row>
      )}
    </Card>
  );
}

/** `holder` is `{ boatId }` or `{ memberId }`. */
export function DatedItems({ title, holder, addLabel }) {
  const { navigate } = useNavigation();
  const { owner } = useSession();
  const holderId = holder.boatId ?? holder.memberId;
  const open = useDatedItems().data?.filter((item) => (item.boatId ?? item.memberId) === holderId);
  const done = useDoneItems(holder).data ?? [];
  return (
    <Section title={title}>
      {open?.map((item) => (
        <Item key={item.id} item={item} />
      ))}
      {open?.length === 0 && <Text kind="aside">Nothing is due.</Text>}
      <ExpandableList
        items={done}
        most={3}
        render={(item) => (
          <Fact
            key={item.id}
            icon="checkmark-done"
          >{`${item.title}: done ${formatDate(item.doneOn)}`}</Fact>
        )}
      />
      {owner && (
        <Button icon="add" label={addLabel} onPress={() => navigate('DatedItemForm', holder)} />
      )}
    </Section>
  );
}
