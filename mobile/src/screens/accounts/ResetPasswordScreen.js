import { useState } from 'react';
import { passwordReset } from '#domain/accounts/schemas.js';
import { Button, Callout, TextField } from '@/components';
import { WelcomePage } from '@/components/WelcomePage';
import { askForResetCode, enter } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/form';
import { BackToSignIn, NewPasswordField } from './login-fields';

export function ResetPasswordScreen() {
  const [news, setNews] = useState();
  const form = useSchemaForm({
    schema: passwordReset,
    values: { email: '', code: '', password: '' },
    save: (values) => enter('reset', values),
    guarded: false,
  });

  async function sendCode() {
    if (!(await form.trigger('email'))) return;
    try {
      await askForResetCode({ email: form.getValues('email') });
      setNews({ tone: 'blue', detail: 'If that email has an account, a code is on its way.' });
    } catch (error) {
      if (error.code !== 'mail_not_set_up') throw error;
      setNews({
        title: error.message,
        detail: 'Whoever runs it can get you a code with “boat-tours reset-password”.',
      });
    }
  }

  return (
    <WelcomePage
      title="Reset your password"
      submitLabel="Set password"
      form={form}
      links={<BackToSignIn />}
    >
      <TextField form={form} name="email" label="Email" kind="email" autoComplete="email" />
      <Button icon="mail-outline" label="Send me a code" onPress={sendCode} />
      {news && <Callout role="status" {...news} />}
      <TextField
        form={form}
        name="code"
        label="Reset code"
        kind="code"
        autoComplete="one-time-code"
      />
      <NewPasswordField form={form} />
    </WelcomePage>
  );
}
