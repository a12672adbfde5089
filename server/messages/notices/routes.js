import { z } from 'zod';
import { readNotices } from '#domain/messages/schemas.js';
import { getRecords } from '#server/db/records.js';
import { notice } from '../replies.js';
import { deliverNotices, listNotices, markRead } from './queries.js';

export const routes = [
  {
    call: 'GET /notices',
    operation: 'listNotices',
    summary: 'One’s last 100 notices',
    access: 'member',
    reply: z.array(notice),
    handle: listNotices,
  },
  {
    call: 'POST /notices/deliver',
    operation: 'deliverNotices',
    summary: 'Take the notices that no device has shown yet',
    access: 'member',
    reply: z.array(notice),
    handle: deliverNotices,
  },
  {
    call: 'POST /notices/read',
    operation: 'markNoticesRead',
    summary: 'Mark notices as read',
    access: 'member',
    reply: z.object({}),
    body: readNotices,
    async handle(ctx) {
      await getRecords(ctx, 'notices', ctx.body.ids);
      await markRead(ctx, ctx.body.ids);
      ctx.announce('notice');
    },
  },
];
