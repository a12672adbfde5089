import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { signUp } from '#domain/accounts/schemas.js';
import { WelcomePage } from '@/components/WelcomePage';
import { enter } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/form';
import { CompanyFields } from './CompanyFields';
import { BackToSignIn, BLANK_LOGIN, NewLoginFields } from './login-fields';

const REPLY_TO = 'company.replyEmail';

export function SignUpScreen() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const form = useSchemaForm({
    schema: signUp,
    values: { ...BLANK_LOGIN, company: { name: '', replyEmail: '', timeZone } },
    save: (values) => enter('signup', values),
  });

  // Most Owners want guests' replies at their own address, so it follows until they change it.
  const { control, getFieldState, setValue } = form;
  const email = useWatch({ control, name: 'email' });
  useEffect(() => {
    if (!getFieldState(REPLY_TO).isTouched) setValue(REPLY_TO, email);
  }, [email, getFieldState, setValue]);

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
