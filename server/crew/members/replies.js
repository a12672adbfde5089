import { z } from 'zod';
import { ROLES } from '#domain/crew/roster.js';

export const member = z
  .object({
    id: z.guid(),
    uid: z.guid().meta({ description: 'The same as id' }),
    companyId: z.guid(),
    name: z.string(),
    role: z.enum(ROLES),
    email: z.string().nullable().meta({ description: 'Null for casual and removed crew' }),
    phone: z.string().nullable(),
    weeklyDaysOff: z.array(z.int()),
    active: z.boolean(),
    pushToken: z.string().nullable(),
  })
  .meta({ id: 'Member' });
