import { useState } from 'react';
import { withServerChoice } from './accounts/device/server-routes';
import { JoinScreen } from './accounts/JoinScreen';
import { ResetPasswordScreen } from './accounts/ResetPasswordScreen';
import { SignInScreen } from './accounts/SignInScreen';
import { SignUpScreen } from './accounts/SignUpScreen';
import { StackNavigator } from './navigation';

const routes = {
  SignIn: { load: () => SignInScreen, path: 'sign-in' },
  SignUp: { load: () => SignUpScreen, path: 'sign-up' },
  Join: { load: () => JoinScreen, path: 'join' },
  ResetPassword: { load: () => ResetPasswordScreen, path: 'reset-password' },
};

export function SignedOutNavigator(props) {
  const [all] = useState(() => withServerChoice(routes));
  return <StackNavigator routes={all} {...props} />;
}
