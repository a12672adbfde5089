import { readNotices } from '#domain/crew/schemas.js';
import { getRecords } from '#server/db/records.js';
import { deliverNotices, listNotices, markRead } from './queries.js';

export const routes = [
  {
    call: 'GET /notices',
    summary: 'One’s last 100 notices',
    access: 'member',
    handle: listNotices,
  },
  {
    call: 'POST /notices/deliver',
    summary: 'Take the notices that no device has shown yet',
    access: 'member',
    handle: deliverNotices,
  },
  {
    call: 'POST /notices/read',
    summary: 'Mark notices as read',
    access: 'member',
    body: readNotices,
    async handle(ctx) {
      await getRecords(ctx, 'notices', ctx.body.ids);
      await markRead(ctx, ctx.body.ids);
      ctx.announce('notice');
    },
  },
];
