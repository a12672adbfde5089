import { z } from 'zod';
import { member } from '#server/crew/members/replies.js';
import { company } from './company/replies.js';

export const session = z.object({
  member,
  company,
  deviceId: z.guid().meta({ description: 'Names this sign-in in the holds that it makes' }),
  server: z.object({
    mailReady: z.boolean(),
    liveForecast: z.boolean(),
    publicUrl: z.string().nullable(),
  }),
});

export const signedIn = session.extend({ token: z.string() }).meta({ id: 'SignedIn' });

export const serverFacts = z.object({
  product: z.literal('boat-tours'),
  version: z.string(),
  signupOpen: z.boolean(),
  mailReady: z.boolean(),
});

export const resetCode = z.object({
  email: z.string(),
  code: z.string(),
  expiresAt: z.iso.datetime(),
});

export const { entitlement } = company.shape;

export const usage = z.object({ boats: z.int(), activities: z.int(), bookings: z.int() });
