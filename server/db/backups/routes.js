import { z } from 'zod';

export const routes = [
  {
    call: 'GET /backups',
    operation: 'getBackupStatus',
    summary: 'When the last good automatic backup was made, and why a later one failed',
    access: 'owner',
    reply: z.object({
      automatic: z.boolean(),
      lastAt: z.iso.datetime().nullable(),
      problem: z.string().nullable(),
    }),
    handle: ({ deps }) => deps.backups.status(),
  },
];
