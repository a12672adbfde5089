import { useState } from 'react';
import { passwordReset } from '#domain/accounts/schemas.js';
import { Button, Callout, TextField } from '@/components';
import { WelcomePage } from '@/components/WelcomePage';
import { askForResetCode, enter, useServerOffers } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/form';
import { BackToSignIn, NewPasswordField } from './login-fields';

export function ResetPasswordScreen({ route }) {
  const { mailReady } = useServerOffers();
  const [asked, setAsked] = useState(false);
  const form = useSchemaForm({
    schema: passwordReset,
    values: { email: route.params?.email ?? '', code: '', password: '' },
    save: (values) => enter('reset', values),
    guarded: false,
  });

  async function sendCode() {
    if (!(await form.trigger('email'))) return;
    await askForResetCode({ email: form.getValues('email') });
    setAsked(true);
  }

  return (
    <WelcomePage
      title="Reset your password"
      submitLabel="Set password"
      form={form}
      links={<BackToSignIn />}
    >
      <TextField form={form} name="email" label="Email" kind="email" autoComplete="email" />
      {mailReady === false ? (
        <Callout
          title="This server sends no email"
          detail="An Owner can give you a code from your page under Crew. A sole Owner gets one on the server, with “boat-tours reset-password”."
        />
      ) : (
        <Button icon="mail-outline" label="Send me a code" onPress={sendCode} />
      )}
      {asked && (
        <Callout
          role="status"
          tone="blue"
          detail="If that email has an account, a code is on its way."
        />
      )}
      <TextField
        form={form}
        name="code"
        label="Reset code"
        kind="code"
        autoComplete="one-time-code"
        hint={mailReady === false ? undefined : 'From that email, or from an Owner'}
      />
      <NewPasswordField form={form} />
    </WelcomePage>
  );
}
