import { z } from 'zod';
import { cleanCode, isStorable, withoutInvisibles } from './codes.js';
import { daysBetween, toIso } from './time.js';

export const LIMITS = {
  name: 120,
  place: 300,
  notes: 2000,
  capacity: 300,
  crew: 20,
  tripBoats: 20,
  rangeDays: 366,
  rotaDays: 62,
};

export const text = (most, missing = 'Must be text') =>
  z
    .string(missing)
    .trim()
    .max(most, `Use at most ${most} characters`)
    .refine(isStorable, 'Remove the unreadable character');

export const requiredText = (missing, most = LIMITS.name) => text(most, missing).min(1, missing);

export function whole(least, most) {
  const message = `Enter a whole number from ${least} to ${most}`;
  return z.int(message).min(least, message).max(most, message);
}

/** An optional field, with its description for the API document. */
export const explained = (schema, description) => schema.optional().meta({ description });

export const choice = (missing) => z.guid(missing).toLowerCase();
export const id = choice('Must be a UUID');

export const ids = (most) =>
  z
    .array(id)
    .max(most, `Choose at most ${most}`)
    .refine((list) => new Set(list).size === list.length, 'Choose each only once');

const blankAsNull = (schema) => schema.nullable().overwrite((value) => value || null);

const EMAIL_HELP = 'Enter an email address, such as name@example.com';
// Wide enough for any script, and narrow enough that it is one recipient in a mail header.
const MAILBOX = /^[^\s\p{Cc}@"<>()[\],;:\\]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;
const STRAY_DOT_OR_HYPHEN = /^\.|\.\.|\.@|@(.*\.)?-|@.*-(\.|$)/;
const isEmail = (value) => MAILBOX.test(value) && !STRAY_DOT_OR_HYPHEN.test(value);
const emailText = text(254, EMAIL_HELP).overwrite(withoutInvisibles).trim().toLowerCase();

export const email = emailText.refine(isEmail, EMAIL_HELP).meta({ example: 'name@example.com' });
export const optionalEmail = blankAsNull(
  emailText.refine((value) => !value || isEmail(value), EMAIL_HELP),
);
export const optionalText = (most) => blankAsNull(text(most));
export const optionalPhone = optionalText(40);

export const password = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(200, 'Use at most 200 characters');
export const newPassword = z
  .string('Choose a password')
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use at most 200 characters');

export const code = requiredText('Enter the code', 64).overwrite(cleanCode);

export const date = z.iso
  .date('Enter a date as YYYY-MM-DD')
  .refine((value) => value >= '2020' && value < '2100', 'Choose a date from 2020 to 2099');

export const time = z.iso
  .time({ precision: -1, error: 'Enter a time as HH:mm' })
  .meta({ example: '09:30' });

export const instant = z.iso
  .datetime({ offset: true, error: 'Must be an ISO date and time with its offset' })
  .refine((value) => value >= '1970' && value < '9999', 'Must be after 1970 and before 9999')
  .transform(toIso);

export const weekdays = z.array(whole(0, 6)).max(7).meta({ description: '0 is Sunday' });

/** Holds two date fields of a schema in order and no more than `most` days apart. */
export const withinDays = (schema, most, first = 'from', last = 'to') =>
  schema
    .refine((value) => !(value[last] < value[first]), {
      path: [last],
      error: 'Must not be before the first date',
    })
    .refine((value) => !(daysBetween(value[first], value[last]) > most), {
      path: [last],
      error: `Must be within ${most} days of the first date`,
    });

export const dateRange = (most) => withinDays(z.object({ from: date, to: date }), most);

/** With neither date, a route gives the days ahead that devices keep. */
export const optionalRange = (most) =>
  withinDays(z.object({ from: date.optional(), to: date.optional() }), most).refine(
    ({ from, to }) => Boolean(from) === Boolean(to),
    { path: ['to'], error: 'Give both from and to, or neither' },
  );
