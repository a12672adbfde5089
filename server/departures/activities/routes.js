import { activityChanges, newActivity } from '#domain/departures/schemas.js';
import { getRecord, getRecords, insertRecord, updateRecord } from '#server/db/records.js';
import { requirePlan } from '#server/accounts/plan/allowance.js';
import { listActivities } from './queries.js';
import * as replies from './replies.js';

export const routes = [
  {
    call: 'GET /activities',
    operation: 'listActivities',
    summary: 'List activities',
    access: 'member',
    reply: replies.activities,
    handle: listActivities,
  },
  {
    call: 'POST /activities',
    operation: 'createActivity',
    summary: 'Add an activity',
    access: 'owner',
    body: newActivity,
    reply: replies.activity,
    status: 201,
    async handle(ctx) {
      await getRecords(ctx, 'boats', ctx.body.defaultBoatIds ?? []);
      const activity = await insertRecord(ctx, 'activities', ctx.body);
      await requirePlan(ctx, 'activities');
      ctx.announce('activity', { id: activity.id });
      return activity;
    },
  },
  {
    call: 'PATCH /activities/:id',
    operation: 'editActivity',
    summary: 'Edit or retire an activity, leaving its departures as they are',
    access: 'owner',
    body: activityChanges,
    reply: replies.activity,
    async handle(ctx) {
      const { id, retired } = await getRecord(ctx, 'activities', ctx.params.id);
      await getRecords(ctx, 'boats', ctx.body.defaultBoatIds ?? []);
      const activity = await updateRecord(ctx, 'activities', id, ctx.body);
      if (retired && !activity.retired) await requirePlan(ctx, 'activities');
      ctx.announce('activity', { id });
      return activity;
    },
  },
];
