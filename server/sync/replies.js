import { z } from 'zod';

const answer = z.object({ status: z.int(), body: z.unknown() });

export const writeAnswers = z.object({ answers: z.array(answer) });

export const readAnswers = z.object({
  restoredAt: z.iso.datetime().nullable(),
  answers: z.array(
    z.object({
      status: z.int().meta({ description: '304 if the caller’s version is the present one' }),
      version: z.string().optional(),
      body: z.unknown().optional(),
      patch: z
        .object({
          stale: z.array(z.int()),
          steps: z.array(z.union([z.string(), z.int()])),
          check: z.int(),
        })
        .optional(),
    }),
  ),
});

export const manifestVersions = z.array(z.object({ id: z.guid(), version: z.string() }));

export const missingBookings = z.array(z.guid());

export const handoverOutcome = z.object({
  outcome: z.enum(['handed_over', 'too_late', 'company_deleted', 'signed_out']),
  restoredAt: z.iso.datetime().nullable(),
});

export const handedOverWrite = z
  .object({
    id: z.guid(),
    memberId: z.guid(),
    memberName: z.string(),
    description: z.string().meta({ description: 'In the words of the removed member’s device' }),
    summary: z.string().meta({ description: 'What its call does' }),
    receivedAt: z.iso.datetime(),
    refusal: z.string().nullable().meta({ description: 'Why it failed when last accepted' }),
  })
  .meta({ id: 'HandedOverWrite' });
