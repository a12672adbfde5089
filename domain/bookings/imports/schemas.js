import { z } from 'zod';
import { explained, id, LIMITS, text } from '../../fields.js';
import { IMPORT_FIELDS, IMPORT_LIMITS } from './fields.js';

const name = text(LIMITS.notes);

const choices = z.object({
  sheet: name.optional(),
  fields: z
    .array(z.enum(Object.keys(IMPORT_FIELDS)).nullable())
    .max(IMPORT_LIMITS.columns)
    .optional(),
  activities: z.record(name, id.or(z.literal('skip'))).optional(),
  statuses: z.record(name, z.enum(['confirmed', 'cancelled'])).optional(),
});

function fromJson(json, { issues }) {
  try {
    return JSON.parse(json);
  } catch {
    issues.push({ code: 'custom', message: 'Must be JSON', input: json });
    return z.NEVER;
  }
}

export const importOptions = z.object({
  preview: explained(z.stringbool(), 'Save nothing'),
  source: explained(text(LIMITS.name), 'The source of the rows that name none'),
  dateOrder: explained(z.enum(['dmy', 'mdy']), 'For dates that could be either way round'),
  createTrips: explained(z.stringbool(), 'Add the departures that are missing'),
  email: explained(z.stringbool(), 'Email tickets and cancellations'),
  choices: explained(
    z.string().transform(fromJson).pipe(choices),
    'JSON with any of: sheet; fields, one or null for each column; activities, an id or "skip" ' +
      'for each key; statuses, "confirmed" or "cancelled" for each key',
  ),
});
