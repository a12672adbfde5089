import { datedItem } from '#domain/fleet/schemas.js';
import { addMonths } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, ChipsField, ClockField, FormPage, TextField } from '@/components';
import { useSession } from '@/hooks/device';
import { deleteDatedItem, saveDatedItem, useDatedItem } from '@/hooks/fleet';
import { useSchemaForm } from '@/hooks/form';
import { recordForm } from '@/components/record-form';

const REPEATS = [
  { value: null, label: 'Never' },
  ...[1, 3, 6].map((value) => ({ value, label: count(value, 'month') })),
  ...[1, 2, 3, 5].map((years) => ({ value: 12 * years, label: count(years, 'year') })),
];

function DatedItemForm({ record: item, params, navigation }) {
  const { today } = useSession();
  const form = useSchemaForm({
    schema: datedItem,
    values: item ?? { title: '', dueOn: addMonths(today, 12), repeatMonths: null },
    save: (values, changed) =>
      saveDatedItem(item?.id, item ? changed : { ...values, ...params }).then(navigation.goBack),
  });
  const personal = (item ?? params).memberId;
  return (
    <FormPage form={form} title={personal ? 'Certificate' : 'Service or paper'}>
      <TextField
        form={form}
        name="title"
        label="What is it?"
        hint={
          personal
            ? 'A skipper’s licence, first aid, a medical'
            : 'An engine service, insurance, a survey, a life raft'
        }
      />
      <ClockField
        form={form}
        name="dueOn"
        label="Due or expires"
        mode="date"
        hint="It warns 30 days ahead, and on trips after this date."
      />
      <ChipsField form={form} name="repeatMonths" label="Repeats every" options={REPEATS} />
      {item && (
        <Button
          kind="danger"
          label="Delete"
          confirm={{ title: `Delete ${item.title}?` }}
          onPress={() => deleteDatedItem(item.id).then(navigation.goBack)}
        />
      )}
    </FormPage>
  );
}

export const DatedItemFormScreen = recordForm('Dated item', useDatedItem, DatedItemForm);
