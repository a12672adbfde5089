import difference from 'lodash/difference.js';
import { z } from 'zod';
import { absentDuring } from '#domain/crew/warnings.js';
import { isOwner } from '#domain/crew/roster.js';
import * as schemas from '#domain/crew/schemas.js';
import { dateRange, LIMITS } from '#domain/fields.js';
import { datesBetween, weekdayOf } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import { deleteRecord, updateRecord } from '#server/db/records.js';
import { comingDays, today } from '#server/departures/view.js';
import { forbidden } from '#server/http/refusals.js';
import { getActiveMember, getMember } from '../members/queries.js';
import { notifyOwners } from '#server/messages/notices/queries.js';
import { member as memberReply } from '../members/replies.js';
import * as replies from '../replies.js';
import * as queries from './queries.js';

/** Staff set their own availability, and an Owner anyone's. */
async function memberToChange(ctx, id) {
  const member = await getActiveMember(ctx, id);
  if (id !== ctx.member.id && !isOwner(ctx.member))
    throw forbidden('You can set only your own availability.');
  ctx.announce('member', { id });
  return member;
}

async function tellOfClashes(ctx, member, absences) {
  const trips = await queries.listRosteredTrips(ctx, member.id);
  const clashes = trips.filter((trip) => absences.some((absence) => absentDuring(trip, absence)));
  if (clashes.length === 0) return;
  await notifyOwners(ctx, {
    title: `${member.name} is unavailable but rostered`,
    body: clashes.map((trip) => tripName(trip, ctx.company)).join('\n'),
    departureId: clashes[0].id,
  });
}

async function markDaysOff(ctx, wanted) {
  const member = await memberToChange(ctx, wanted.memberId);
  const absences = await queries.insertDaysOff(ctx, wanted);
  await tellOfClashes(ctx, member, absences);
  return absences;
}

export const routes = [
  {
    call: 'GET /unavailability',
    operation: 'listDaysOff',
    summary: 'Everyone’s days off in a range of dates',
    access: 'member',
    query: dateRange(LIMITS.rangeDays),
    reply: replies.daysOff,
    handle: (ctx) => queries.listDaysOff(ctx, ctx.query),
  },
  {
    call: 'GET /members/:id/unavailability',
    operation: 'listMemberDaysOff',
    summary: 'One member’s coming days off',
    access: 'member',
    reply: replies.daysOff,
    async handle(ctx) {
      const { id } = await getMember(ctx, ctx.params.id);
      return queries.listDaysOff(ctx, { from: today(ctx), to: 'infinity' }, id);
    },
  },
  {
    call: 'GET /members/:id/trips',
    operation: 'listMemberTrips',
    summary: 'The times and boats of every coming trip that a member is rostered on',
    access: 'member',
    reply: replies.rosteredTrips,
    handle: async (ctx) => queries.listRosteredTrips(ctx, (await getMember(ctx, ctx.params.id)).id),
  },
  {
    call: 'POST /unavailability',
    operation: 'markDayOff',
    summary: 'Mark a day, or part of one, as unavailable',
    access: 'member',
    body: schemas.newDayOff,
    status: 201,
    reply: replies.dayOff,
    handle: async (ctx) => (await markDaysOff(ctx, { ...ctx.body, dates: [ctx.body.date] }))[0],
  },
  {
    call: 'POST /unavailability/mark',
    operation: 'markDaysOff',
    summary: 'Mark several dates as unavailable',
    access: 'member',
    body: schemas.newDaysOff,
    status: 201,
    reply: replies.daysOff,
    handle: (ctx) => markDaysOff(ctx, ctx.body),
  },
  {
    call: 'POST /unavailability/clear',
    operation: 'clearDaysOff',
    summary: 'Make several dates available again',
    access: 'member',
    body: schemas.clearedDays,
    reply: z.object({}),
    async handle(ctx) {
      await memberToChange(ctx, ctx.body.memberId);
      await queries.deleteDaysOff(ctx, ctx.body);
    },
  },
  {
    call: 'DELETE /unavailability/:id',
    operation: 'deleteDayOff',
    summary: 'Take back one day off',
    access: 'member',
    reply: z.object({}),
    async handle(ctx) {
      const { memberId } = await deleteRecord(ctx, 'unavailability', ctx.params.id);
      await memberToChange(ctx, memberId);
    },
  },
  {
    call: 'PUT /members/:id/weekly-days-off',
    operation: 'setWeeklyDaysOff',
    summary: 'Set regular days off',
    access: 'member',
    body: schemas.weeklyDaysOff,
    reply: memberReply,
    async handle(ctx) {
      const member = await memberToChange(ctx, ctx.params.id);
      await updateRecord(ctx, 'members', member.id, { weeklyDaysOff: ctx.body.weekdays });
      const added = difference(ctx.body.weekdays, member.weeklyDaysOff);
      const { from, to } = comingDays(ctx, LIMITS.rangeDays);
      const dates = datesBetween(from, to).filter((date) => added.includes(weekdayOf(date)));
      await tellOfClashes(
        ctx,
        member,
        dates.map((date) => ({ date })),
      );
      return getMember(ctx, member.id);
    },
  },
];
