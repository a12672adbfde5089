import { isSubscribed, PLAN_MESSAGES, planAllows } from '#domain/accounts/plan.js';
import { endOfDay, monthOf, startOfDay, wallClock } from '#domain/time.js';
import { Refusal } from '#server/http/refusals.js';
import { countUsage } from './queries.js';

export const subscribed = ({ company, now }) => isSubscribed(company.entitlement, now);

/** What counts against the free plan, with the bookings that reached the server this month. */
export function usage(ctx) {
  const { timeZone } = ctx.company;
  const { from, to } = monthOf(wallClock(ctx.now, timeZone).date);
  return countUsage(ctx, startOfDay(from, timeZone), endOfDay(to, timeZone));
}

/** Called after a thing is added, in the same transaction, which a refusal undoes. */
export async function requirePlan(ctx, thing) {
  if (subscribed(ctx)) return;
  const total = (await usage(ctx))[thing];
  if (planAllows(ctx.company.entitlement, ctx.now, thing, total)) return;
  throw new Refusal(402, 'plan_limit', PLAN_MESSAGES[thing], { limit: thing });
}
