import { z } from 'zod';
import { code, email, instant, newPassword, password, requiredText } from '../fields.js';
import { newCompany } from './company.js';

const newLogin = z.object({ name: requiredText('Enter your name'), email, password: newPassword });

export const SIGNUP_CLOSED = 'This server takes no new companies. Ask your Owner for an invite.';

export const signUp = newLogin.extend({ company: newCompany });
export const signIn = z.object({ email, password });
export const join = newLogin.extend({ code });

export const passwordChange = z.object({ currentPassword: password, password: newPassword });
export const resetRequest = z.object({ email });
export const passwordReset = z.object({ email, code, password: newPassword });

export const accountDeletion = z.object({ companyName: requiredText('Type the company’s name') });
export const entitlement = z.object({
  active: z.boolean(),
  expiresAt: instant.nullable().default(null),
});
export const publicLink = z.object({ enabled: z.boolean() });
