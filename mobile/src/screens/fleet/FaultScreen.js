import { newFault } from '#domain/fleet/schemas.js';
import { ChipsField, FormPage, TextField } from '@/components';
import { useSession } from '@/hooks/device';
import { toast } from '@/hooks/feedback';
import { reportFault, useBoat } from '@/hooks/fleet';
import { useSchemaForm } from '@/hooks/form';

const CAN_SAIL = [
  { value: true, label: 'Can sail' },
  { value: false, label: 'Cannot sail' },
];

export function FaultScreen({ route, navigation }) {
  const { boatId } = route.params;
  const { member } = useSession();
  const form = useSchemaForm({
    schema: newFault,
    values: { boatId, description: '', canSail: null },
    async save(fault) {
      const { state } = await reportFault(fault, member);
      if (state === 'waiting')
        toast('Kept on this device. If it is urgent, call the Owner.', { duration: 6000 });
      navigation.goBack();
    },
  });
  return (
    <FormPage
      form={form}
      title="Report a fault"
      subtitle={useBoat(boatId).data?.name}
      saveLabel="Report"
    >
      <TextField form={form} name="description" label="What is wrong?" kind="notes" />
      <ChipsField form={form} name="canSail" label="Can the boat sail?" options={CAN_SAIL} />
    </FormPage>
  );
}
