import pick from 'lodash/pick.js';
import { z } from 'zod';
import { nextDueOn } from '#domain/fleet/dated-items.js';
import { datedItemChanges, newDatedItem } from '#domain/fleet/schemas.js';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '#server/db/records.js';
import { today } from '#server/departures/view.js';
import { datedItem } from '../replies.js';
import { listDoneItems, listOpenItems } from './queries.js';

const announcing = (write) => (ctx) => {
  ctx.announce('upkeep');
  return write(ctx);
};

async function markDone(ctx) {
  const item = await getRecord(ctx, 'dated_items', ctx.params.id);
  if (item.doneOn) return item;
  const doneOn = today(ctx);
  const dueOn = nextDueOn(item, doneOn);
  if (dueOn) {
    await insertRecord(ctx, 'dated_items', {
      ...pick(item, 'boatId', 'memberId', 'title', 'repeatMonths'),
      dueOn,
    });
  }
  return updateRecord(ctx, 'dated_items', item.id, { doneOn });
}

export const routes = [
  {
    call: 'GET /dated-items',
    operation: 'listDatedItems',
    summary: 'Services, papers and certificates that are not done',
    access: 'member',
    reply: z.array(datedItem),
    handle: listOpenItems,
  },
  ...Object.entries({ boats: 'listBoatDoneItems', members: 'listMemberDoneItems' }).map(
    ([table, operation]) => ({
      call: `GET /${table}/:id/done-items`,
      operation,
      summary: 'The dated items that were marked done',
      access: 'member',
      reply: z.array(datedItem),
      handle: async (ctx) => listDoneItems(ctx, (await getRecord(ctx, table, ctx.params.id)).id),
    }),
  ),
  {
    call: 'POST /dated-items',
    operation: 'createDatedItem',
    summary: 'Add a dated item to a boat or a member',
    access: 'owner',
    body: newDatedItem,
    status: 201,
    reply: datedItem,
    handle: announcing((ctx) => insertRecord(ctx, 'dated_items', ctx.body)),
  },
  {
    call: 'PATCH /dated-items/:id',
    operation: 'editDatedItem',
    summary: 'Edit a dated item',
    access: 'owner',
    body: datedItemChanges,
    reply: datedItem,
    handle: announcing((ctx) => updateRecord(ctx, 'dated_items', ctx.params.id, ctx.body)),
  },
  {
    call: 'POST /dated-items/:id/done',
    operation: 'markDatedItemDone',
    summary: 'Mark an item done today and, if it recurs, set the next',
    access: 'owner',
    reply: datedItem,
    handle: announcing(markDone),
  },
  {
    call: 'DELETE /dated-items/:id',
    operation: 'deleteDatedItem',
    summary: 'Delete a dated item',
    access: 'owner',
    reply: z.object({}),
    handle: announcing((ctx) => deleteRecord(ctx, 'dated_items', ctx.params.id)),
  },
];
