import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { SIGNUP_CLOSED, signUp } from '#domain/accounts/schemas.js';
import { Callout } from '@/components';
import { WelcomePage } from '@/components/WelcomePage';
import { enter, useServerOffers } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/form';
import { phoneHabits } from '@/platform/locale';
import { CompanyFields } from './CompanyFields';
import { BackToSignIn, BLANK_LOGIN, NewLoginFields } from './login-fields';

const REPLY_TO = 'company.replyEmail';

export function SignUpScreen() {
  const { signupOpen } = useServerOffers();
  const form = useSchemaForm({
    schema: signUp,
    values: { ...BLANK_LOGIN, company: { name: '', replyEmail: '', ...phoneHabits() } },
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
      {signupOpen === false && <Callout title={SIGNUP_CLOSED} />}
      <NewLoginFields form={form} />
      <CompanyFields form={form} prefix="company." />
    </WelcomePage>
  );
}
