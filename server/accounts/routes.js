import * as schemas from '#domain/accounts/schemas.js';
import { insertRecord } from '#server/db/records.js';
import { invalid, unauthenticated } from '#server/http/refusals.js';
import { describeSession, signInAs } from './identity.js';
import { claimMember, findLogin, insertCompany, redeemInvite } from './queries.js';
import { hashPassword, passwordMatches } from './secrets.js';
import { endSession } from './sessions.js';
import { TIME_ZONES } from './company/time-zones.js';

const newLogin = async ({ name, email, password }) => ({
  name,
  email,
  passwordHash: await hashPassword(password),
});

async function joinCompany(db, code, login) {
  const invite = await redeemInvite(db, code);
  if (invite && !invite.memberId) {
    const company = { id: invite.companyId };
    return insertRecord({ db, company }, 'members', { ...login, role: invite.role });
  }
  const claimed = invite && (await claimMember(db, invite.memberId, login));
  if (!claimed) throw invalid({ code: 'That code is wrong, used or expired. Ask for a new one' });
  return claimed;
}

export const routes = [
  {
    call: 'POST /auth/signup',
    summary: 'Create a company and its first Owner',
    access: 'anyone',
    body: schemas.signUp,
    status: 201,
    async handle(ctx) {
      const login = await newLogin(ctx.body);
      const owner = await ctx.db.transaction(async (db) => {
        const company = await insertCompany(db, ctx.body.company);
        return insertRecord({ db, company }, 'members', { ...login, role: 'owner' });
      });
      return signInAs(ctx, owner);
    },
  },
  {
    call: 'POST /auth/login',
    summary: 'Sign in',
    access: 'anyone',
    body: schemas.signIn,
    handle: (ctx) =>
      ctx.deps.limits.guess(ctx.req.ip, ctx.body.email, async () => {
        const login = await findLogin(ctx.db, ctx.body.email);
        if (await passwordMatches(ctx.body.password, login?.passwordHash))
          return signInAs(ctx, login);
        throw unauthenticated('Wrong email or password.');
      }),
  },
  {
    call: 'POST /auth/join',
    summary: 'Join a company with an invite code',
    access: 'anyone',
    body: schemas.join,
    status: 201,
    handle: (ctx) =>
      ctx.deps.limits.guess(ctx.req.ip, null, async () => {
        const login = await newLogin(ctx.body);
        const member = await ctx.db.transaction((db) => joinCompany(db, ctx.body.code, login));
        ctx.announce('member', { id: member.id });
        return signInAs(ctx, member);
      }),
  },
  {
    call: 'POST /auth/logout',
    summary: 'End this sign-in',
    access: 'member',
    async handle(ctx) {
      await endSession(ctx.db, ctx.req.session.tokenHash);
      ctx.announce('access');
    },
  },
  {
    call: 'GET /session',
    summary: 'The signed-in member and their company',
    access: 'member',
    handle: describeSession,
  },
  {
    call: 'GET /time-zones',
    summary: 'The time zones that a company can choose',
    access: 'anyone',
    handle: () => TIME_ZONES,
  },
];
