import { signIn } from '#domain/accounts/schemas.js';
import { Button, Callout, TextField } from '@/components';
import { WelcomePage } from '@/components/WelcomePage';
import { enter } from '@/hooks/account';
import { useSessionExpired } from '@/hooks/device';
import { useSchemaForm } from '@/hooks/form';

export function SignInScreen({ navigation }) {
  const expired = useSessionExpired();
  const form = useSchemaForm({
    schema: signIn,
    values: { email: '', password: '' },
    save: (values) => enter('login', values),
    guarded: false,
  });
  const links = (
    <>
      <Button label="Create a company" onPress={() => navigation.navigate('SignUp')} />
      <Button label="Join with an invite code" onPress={() => navigation.navigate('Join')} />
      <Button
        kind="bare"
        label="Forgot password"
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </>
  );
  return (
    <WelcomePage title="Sign in" submitLabel="Sign in" form={form} links={links}>
      {expired && (
        <Callout
          title="You were signed out"
          detail="Any unsent work is kept, and goes out when you sign in again."
        />
      )}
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
