import { getCompany } from './company/queries.js';
import { getMember } from '#server/crew/members/queries.js';
import { openSession } from './sessions.js';

/** Who is signed in, and what this server can do for them. */
export const describeSession = async (ctx, { deviceId }) => ({
  member: await getMember(ctx, ctx.member.id),
  company: await getCompany(ctx),
  deviceId,
  server: {
    mailReady: Boolean(ctx.deps.mailer),
    liveForecast: ctx.deps.weather.live,
    publicUrl: ctx.deps.settings.PUBLIC_URL ?? null,
  },
});

/** From here on the request is that member's. */
export async function signInAs(ctx, member) {
  Object.assign(ctx, { member, company: { id: member.companyId } });
  const session = await openSession(ctx.db, member);
  return { token: session.token, ...(await describeSession(ctx, session)) };
}
