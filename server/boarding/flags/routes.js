import { deleteRecord } from '#server/db/records.js';
import { listFlags } from './queries.js';

export const routes = [
  {
    call: 'GET /flags',
    summary: 'What went wrong at boarding, latest first',
    access: 'owner',
    handle: listFlags,
  },
  {
    call: 'DELETE /flags/:id',
    summary: 'Clear a flag',
    access: 'owner',
    async handle(ctx) {
      await deleteRecord(ctx, 'flags', ctx.params.id);
      ctx.announce('flag');
    },
  },
];
