import groupBy from 'lodash/groupBy.js';
import { z } from 'zod';
import { planAllows } from '#domain/accounts/plan.js';
import { publicLink } from '#domain/accounts/schemas.js';
import { text } from '#domain/fields.js';
import { formatDay, formatInstant, formatTime } from '#domain/time.js';
import { randomCode } from '#server/accounts/secrets.js';
import { comingDays } from '#server/departures/view.js';
import { notFound } from '#server/http/refusals.js';
import { sendPage, template } from '#server/http/pages/render.js';
import { requirePlan } from '#server/accounts/plan/allowance.js';
import { findPublishedCompany, listSlots, setPublished, setSlug } from './queries.js';

const DAYS_AHEAD = 60;
const UNAVAILABLE = 'Calendar unavailable';

const page = template(new URL('./page.hbs', import.meta.url));
const newSlug = () => randomCode(26).toLowerCase();

const slotsReply = z.array(
  z
    .object({ date: z.iso.date(), time: z.string(), activityName: z.string(), seatsLeft: z.int() })
    .meta({ id: 'PublicSlot' }),
);
const linkReply = z.object({ publicSlug: z.string(), publicEnabled: z.boolean() });

export const routes = [
  {
    call: 'GET /public/:slug',
    operation: 'getPublicCalendar',
    summary: 'Seats left over the next 60 days: a list, or a page for a browser',
    access: 'anyone',
    params: z.object({ slug: text(2000) }),
    produces: 'text/html',
    reply: slotsReply,
    async handle({ db, params, req, res, now }) {
      const wantsPage = req.accepts('json', 'html') === 'html';
      const company = await findPublishedCompany(db, params.slug);
      if (!company || !planAllows(company, now, 'publicLink')) {
        if (!wantsPage) throw notFound(UNAVAILABLE);
        return sendPage(res.status(404), { title: UNAVAILABLE });
      }

      const slots = await listSlots({ db, company }, comingDays({ now, company }, 1 + DAYS_AHEAD));
      if (!wantsPage) return slots.map(({ onSale, ...slot }) => slot);
      const days = Object.entries(groupBy(slots, 'date')).map(([date, own]) => ({
        label: formatDay(date),
        slots: own.map((slot) => ({ ...slot, time: formatTime(slot.time, company) })),
      }));
      const content = page({ days, asOf: formatInstant(now, company) });
      sendPage(res, { caption: 'Seats left', title: company.name, content });
    },
  },
  {
    call: 'PUT /public-link',
    operation: 'setPublicLink',
    summary: 'Turn the public calendar on or off',
    access: 'owner',
    body: publicLink,
    reply: linkReply,
    async handle(ctx) {
      if (ctx.body.enabled) await requirePlan(ctx, 'publicLink');
      ctx.announce('company');
      return setPublished(ctx, ctx.body.enabled, newSlug());
    },
  },
  {
    call: 'POST /public-link/regenerate',
    operation: 'regeneratePublicLink',
    summary: 'Replace the link. The old one stops working',
    access: 'owner',
    reply: linkReply,
    async handle(ctx) {
      await requirePlan(ctx, 'publicLink');
      ctx.announce('company');
      return setSlug(ctx, newSlug());
    },
  },
];
