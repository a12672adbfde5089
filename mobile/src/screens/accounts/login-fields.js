import { useNavigation } from '@react-navigation/native';
import { Button, TextField } from '@/components';

export const BLANK_LOGIN = { name: '', email: '', password: '' };

export const NewPasswordField = ({ form, label = 'New password' }) => (
  <TextField
    form={form}
    name="password"
    label={label}
    kind="password"
    autoComplete="new-password"
    hint="At least 8 characters"
  />
);

export const NewLoginFields = ({ form }) => (
  <>
    <TextField form={form} name="name" label="Your name" kind="name" autoComplete="name" />
    <TextField form={form} name="email" label="Email" kind="email" autoComplete="email" />
    <NewPasswordField form={form} label="Password" />
  </>
);

export function BackToSignIn() {
  const navigation = useNavigation();
  return <Button kind="bare" label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />;
}
