import { z } from 'zod';
import { id, text } from '#domain/fields.js';
import * as limits from '#domain/sync/limits.js';
import { MOST_SUMS_LENGTH } from '#domain/sync/patches.js';

const list = (item, most) => z.array(item).max(most, `Send at most ${most} at a time`);
const anyId = id.meta({ example: '00000000-0000-4000-8000-000000000000' });

const write = z.object({
  call: text(300).meta({ example: 'POST /checkins' }),
  body: z.unknown().optional(),
  key: text(200).min(1).meta({ description: 'Its own Idempotency-Key' }),
});

export const writeBatch = z.object({ writes: list(write, limits.MOST_WRITES_IN_A_BATCH) });

const read = z.object({
  path: text(300).meta({ example: '/departures' }),
  version: text(43).optional().meta({ description: 'Of the copy that the caller holds' }),
  sums: text(MOST_SUMS_LENGTH).optional().meta({ description: 'Of that copy, to get a patch' }),
});

export const readBatch = z.object({ reads: list(read, limits.MOST_READS_IN_A_BATCH) });

export const bookingIds = z.object({ ids: list(anyId, limits.MOST_BOOKINGS_CHECKED) });

export const handover = z.object({
  companyId: anyId,
  memberId: anyId,
  writes: list(write.extend({ description: text(300) }), limits.MOST_WRITES_IN_A_BATCH),
});
