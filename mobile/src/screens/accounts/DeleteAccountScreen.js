import { accountDeletion } from '#domain/accounts/schemas.js';
import { Callout, FormPage, TextField } from '@/components';
import { deleteAccount } from '@/hooks/account';
import { useSession } from '@/hooks/device';
import { useSchemaForm } from '@/hooks/form';

export function DeleteAccountScreen() {
  const { company } = useSession();
  const form = useSchemaForm({
    schema: accountDeletion,
    values: { companyName: '' },
    guarded: false,
    save: deleteAccount,
  });
  return (
    <FormPage danger form={form} title="Delete account" saveLabel="Delete everything">
      <Callout
        tone="red"
        title="This cannot be undone"
        detail="Every boat, departure, booking and crew login of the company is deleted. Tickets stop working, and guests are not told."
      />
      <TextField
        form={form}
        name="companyName"
        label="Company name"
        kind="name"
        hint={`Type “${company.name}” to confirm.`}
      />
    </FormPage>
  );
}
