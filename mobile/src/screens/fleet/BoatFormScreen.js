import { LIMITS } from '#domain/fields.js';
import { newBoat } from '#domain/fleet/schemas.js';
import { Button, CheckField, ChipsField, FormPage, StepperField, TextField } from '@/components';
import { deleteBoat, saveBoat, useBoat } from '@/hooks/fleet';
import { useSchemaForm } from '@/hooks/form';
import { recordForm } from '@/components/record-form';
import { TYPE_OPTIONS } from './BoatHeadline';

const BLANK = {
  name: '',
  type: 'catamaran',
  capacity: 12,
  minCrew: 1,
  active: true,
  registration: '',
  notes: '',
};

function BoatForm({ record: boat, navigation }) {
  const form = useSchemaForm({
    schema: newBoat,
    values: boat ?? BLANK,
    save: (values, changed) => saveBoat(boat?.id, boat ? changed : values).then(navigation.goBack),
  });
  return (
    <FormPage form={form} title={boat ? 'Edit boat' : 'New boat'}>
      <TextField form={form} name="name" label="Name" kind="name" />
      <ChipsField form={form} name="type" label="Type" options={TYPE_OPTIONS} />
      <StepperField
        form={form}
        name="capacity"
        label="Capacity"
        hint="Seats for guests"
        most={LIMITS.capacity}
      />
      <StepperField
        form={form}
        name="minCrew"
        label="Minimum crew"
        hint="The captain included"
        most={10}
      />
      <TextField form={form} name="registration" label="Registration" kind="code" />
      <TextField form={form} name="notes" label="Notes" kind="notes" />
      <CheckField
        form={form}
        name="active"
        label="Active"
        detail="An inactive boat gives no seats, and keeps its history"
      />
      {boat && (
        <Button
          kind="danger"
          label="Delete boat"
          confirm={{
            title: `Delete ${boat.name}?`,
            body: 'Only a boat with no history can be deleted.',
          }}
          onPress={() => deleteBoat(boat.id).then(() => navigation.popToTop())}
        />
      )}
    </FormPage>
  );
}

export const BoatFormScreen = recordForm('Edit boat', useBoat, BoatForm);
