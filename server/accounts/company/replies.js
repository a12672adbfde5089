import { z } from 'zod';

const zoneRules = z.object({
  version: z.string(),
  changes: z.array(z.number()).meta({ description: 'Clock changes, in minutes since 1970' }),
  offsets: z
    .array(z.number())
    .meta({ description: 'Minutes ahead of UTC before each change, and after the last' }),
});

export const company = z
  .object({
    id: z.guid(),
    name: z.string(),
    timeZone: z.string(),
    zoneRules: zoneRules.nullable(),
    clockHours: z.literal([24, 12]),
    weekStartsOn: z.int(),
    replyEmail: z.string(),
    publicSlug: z.string().nullable(),
    publicEnabled: z.boolean(),
    createdAt: z.iso.datetime(),
    entitlement: z.object({ active: z.boolean(), expiresAt: z.iso.datetime().nullable() }),
  })
  .meta({ id: 'Company' });
