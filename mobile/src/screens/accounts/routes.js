import { CompanyScreen } from './CompanyScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PasswordScreen } from './PasswordScreen';
import { PaywallScreen } from './PaywallScreen';
import { WaitingWritesScreen } from './WaitingWritesScreen';

export const routes = {
  WaitingWrites: { load: () => WaitingWritesScreen, path: 'waiting' },
  Company: { load: () => CompanyScreen, path: 'company', owner: true },
  Paywall: { load: () => PaywallScreen, path: 'subscription' },
  Password: { load: () => PasswordScreen, path: 'password' },
  DeleteAccount: { load: () => DeleteAccountScreen, path: 'delete-account', owner: true },
};
