import { join } from '#domain/accounts/schemas.js';
import { TextField } from '@/components';
import { WelcomePage } from '@/components/WelcomePage';
import { enter } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/form';
import { BackToSignIn, BLANK_LOGIN, NewLoginFields } from './login-fields';

/** An invite's link brings the code, and then it is not asked for. */
function JoinForm({ code }) {
  const form = useSchemaForm({
    schema: join,
    values: { ...BLANK_LOGIN, code },
    save: (values) => enter('join', values),
  });
  return (
    <WelcomePage title="Join your crew" submitLabel="Join" form={form} links={<BackToSignIn />}>
      {!code && (
        <TextField
          form={form}
          name="code"
          label="Invite code"
          kind="code"
          hint="Six characters, from your company’s Owner"
        />
      )}
      <NewLoginFields form={form} />
    </WelcomePage>
  );
}

export function JoinScreen({ route }) {
  const code = route.params?.code ?? '';
  return <JoinForm key={code} code={code} />;
}
