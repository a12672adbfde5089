import { passwordChange } from '#domain/accounts/schemas.js';
import { FormPage, Text, TextField } from '@/components';
import { changePassword } from '@/hooks/account';
import { toast } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';
import { NewPasswordField } from './login-fields';

export function PasswordScreen({ navigation }) {
  const form = useSchemaForm({
    schema: passwordChange,
    values: { currentPassword: '', password: '' },
    guarded: false,
    async save(values) {
      await changePassword(values);
      toast('Password changed');
      navigation.goBack();
    },
  });
  return (
    <FormPage form={form} title="Change password">
      <TextField
        form={form}
        name="currentPassword"
        label="Current password"
        kind="password"
        autoComplete="current-password"
      />
      <NewPasswordField form={form} />
      <Text kind="aside">Your other devices will be signed out.</Text>
    </FormPage>
  );
}
