import { signIn } from '#domain/accounts/schemas.js';
import { Button, TextField } from '@/components';
import { WelcomePage } from '@/components/WelcomePage';
import { enter, useServerOffers } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/form';
import { EndedSessionNotice } from './device/EndedSessionNotice';
import { ServerLine } from './device/ServerLine';

export function SignInScreen({ navigation }) {
  const { signupOpen } = useServerOffers();
  const form = useSchemaForm({
    schema: signIn,
    values: { email: '', password: '' },
    save: (values) => enter('login', values),
    guarded: false,
  });
  const links = (
    <>
      <Button
        kind="bare"
        label="Forgot password"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
      <Button label="Join with an invite code" onPress={() => navigation.navigate('Join')} />
      {signupOpen && (
        <Button label="Create a company" onPress={() => navigation.navigate('SignUp')} />
      )}
      <ServerLine />
    </>
  );
  return (
    <WelcomePage title="Sign in" submitLabel="Sign in" form={form} links={links}>
      <EndedSessionNotice />
      <TextField form={form} name="email" label="Email" kind="email" autoComplete="email" />
      <TextField
        form={form}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
    </WelcomePage>
  );
}
