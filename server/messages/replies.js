import { z } from 'zod';
import { MAIL_PROBLEMS } from '#domain/messages/problems.js';

const id = z.guid();
const kind = z.enum(['ticket', 'reminder', 'postpone', 'cancel']);
const result = z.enum(['sent', 'failed']);
const failure = {
  problem: z.enum(Object.keys(MAIL_PROBLEMS)).nullable(),
  answer: z.string().nullable().meta({ description: 'What the mail server said' }),
};
const guest = { guestName: z.string(), guestPhone: z.string().nullable(), partySize: z.int() };

export const messageLog = z
  .object({
    id,
    bookingId: id,
    guestName: z.string(),
    kind,
    sentAt: z.iso.datetime(),
    result,
    ...failure,
    retrying: z.boolean(),
    withdrawn: z.boolean().meta({ description: 'A later message took its place' }),
  })
  .meta({ id: 'MessageLog' });

export const reminders = z
  .object({ recipients: z.int(), skipped: z.int(), toCall: z.array(z.object({ id, ...guest })) })
  .meta({ id: 'Reminders' });

const guestToTell = z
  .object({
    id,
    changeId: id,
    bookingId: id,
    departureId: id,
    fromDepartureId: id.nullable(),
    kind,
    ...guest,
    activityName: z.string(),
    date: z.iso.date(),
    time: z.string(),
    heading: z.string(),
    text: z.string(),
    ticketCode: z.string().nullable(),
    email: z.enum(['none', 'waiting', 'sent', 'failed']),
    told: z.boolean(),
    toldBy: z.string().nullable().meta({ description: 'The name of whoever ticked them' }),
  })
  .meta({ id: 'GuestToTell' });

export const guestsToTell = z.object({
  total: z.int(),
  untold: z.int(),
  guests: z.array(guestToTell),
});

const explained = z.object({ ...failure, message: z.string().nullable() });
export const mailStatus = explained.extend({ waiting: z.int() });
export const testResult = explained.extend({ to: z.string(), result });

export const notice = z
  .object({
    id,
    title: z.string(),
    body: z.string(),
    departureId: id.nullable(),
    boatId: id.nullable(),
    createdAt: z.iso.datetime(),
    delivered: z.boolean(),
    read: z.boolean(),
  })
  .meta({ id: 'Notice' });
