import { signUp } from '#domain/schemas/accounts.js';
import { WelcomePage } from '@/components/WelcomePage';
import { enter } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/form';
import { CompanyFields } from '../settings/CompanyFields';
import { BackToSignIn, BLANK_LOGIN, NewLoginFields } from './login-parts';

export function SignUpScreen() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const form = useSchemaForm({
    schema: signUp,
    values: { ...BLANK_LOGIN, company: { name: '', replyEmail: '', timeZone } },
    save: (values) => enter('signup', values),
  });
  return (
    <WelcomePage
      title="Create a company"
      submitLabel="Create company"
      form={form}
      links={<BackToSignIn />}
    >
      <NewLoginFields form={form} />
      <CompanyFields form={form} prefix="company." />
    </WelcomePage>
  );
}
