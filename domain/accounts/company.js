import { z } from 'zod';
import { email, requiredText, whole } from '../fields.js';
import { isTimeZone } from '../zones.js';

export const newCompany = z.object({
  name: requiredText('Enter the company’s name'),
  timeZone: requiredText('Choose a time zone', 64)
    .refine(isTimeZone, 'Choose a time zone from the list')
    .meta({ example: 'Europe/Lisbon' }),
  replyEmail: email,
  clockHours: z.literal([24, 12], 'Choose a 12- or 24-hour clock').optional(),
  weekStartsOn: whole(0, 6).optional().meta({ description: '0 is Sunday' }),
});

export const companyChanges = newCompany.partial();
