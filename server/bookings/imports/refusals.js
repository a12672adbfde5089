import { Refusal } from '#server/http/refusals.js';

/** `field` is the file, or the option that would make it readable. */
export const unreadable = (message, field = 'file', details) =>
  new Refusal(400, 'invalid', message, { fields: { [field]: message }, ...details });

export const tooLarge = (message) =>
  new Refusal(413, 'too_large', `${message} Split it into smaller files.`);
