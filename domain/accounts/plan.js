/** How many of each thing a company has without a subscription. Bookings are per month. */
export const FREE_PLAN = {
  boats: 1,
  activities: 1,
  bookings: 20,
  publicLink: 0,
  reminders: 0,
  holds: 0,
};

export const PLAN_MESSAGES = {
  boats: `The free plan has room for ${FREE_PLAN.boats} boat.`,
  activities: `The free plan has room for ${FREE_PLAN.activities} activity.`,
  bookings: `The free plan has room for ${FREE_PLAN.bookings} bookings a month.`,
  publicLink: 'The public link needs a subscription.',
  reminders: 'Reminders need a subscription.',
  holds: 'Holding seats needs a subscription.',
};

export const isSubscribed = ({ active, expiresAt }, now) =>
  active && (expiresAt === null || expiresAt > now);

/** Whether a company may have `total` of a thing. */
export const planAllows = (entitlement, now, thing, total = 1) =>
  isSubscribed(entitlement, now) || total <= FREE_PLAN[thing];

const endOf = ({ active, expiresAt }) => (active ? Date.parse(expiresAt) || Infinity : 0);

/** Whether one entitlement runs for longer than another. */
export const outlasts = (one, other) => endOf(one) > endOf(other);
