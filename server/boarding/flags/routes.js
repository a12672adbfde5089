import { z } from 'zod';
import { deleteRecord } from '#server/db/records.js';
import { flag } from '../shapes.js';
import { listFlags } from './queries.js';

export const routes = [
  {
    call: 'GET /flags',
    operation: 'listFlags',
    summary: 'What went wrong at boarding, latest first',
    access: 'owner',
    reply: z.array(flag),
    handle: listFlags,
  },
  {
    call: 'DELETE /flags/:id',
    operation: 'clearFlag',
    summary: 'Clear a flag',
    access: 'owner',
    reply: z.object({}),
    async handle(ctx) {
      await deleteRecord(ctx, 'flags', ctx.params.id);
      ctx.announce('flag');
    },
  },
];
