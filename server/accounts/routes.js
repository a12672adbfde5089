import { createRequire } from 'node:module';
import { z } from 'zod';
import * as schemas from '#domain/accounts/schemas.js';
import { releaseDeviceHolds } from '#server/bookings/holds/queries.js';
import { insertRecord } from '#server/db/records.js';
import { invalid, Refusal, unauthenticated } from '#server/http/refusals.js';
import { insertCompany } from './company/queries.js';
import { TIME_ZONES } from './company/time-zones.js';
import { describeSession, signInAs } from './identity.js';
import { claimMember, findLogin, hasCompany, lockSignUps, redeemInvite } from './queries.js';
import * as replies from './replies.js';
import { hashPassword, passwordMatches } from './secrets.js';
import { endSession } from './sessions.js';

const { version } = createRequire(import.meta.url)('../../package.json');

const signupOpen = async (db, { SIGNUP }) => SIGNUP === 'open' || !(await hasCompany(db));

async function requireSignupOpen(db, settings) {
  if (await signupOpen(db, settings)) return;
  throw new Refusal(403, 'signup_closed', schemas.SIGNUP_CLOSED);
}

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
    call: 'GET /server',
    operation: 'getServer',
    summary: 'What this server is, and what it offers before signing in',
    access: 'anyone',
    reply: replies.serverFacts,
    handle: async ({ db, deps }) => ({
      product: 'boat-tours',
      version,
      signupOpen: await signupOpen(db, deps.settings),
      mailReady: Boolean(deps.mailer),
    }),
  },
  {
    call: 'POST /auth/signup',
    operation: 'signUp',
    summary: 'Create a company and its first Owner',
    access: 'anyone',
    body: schemas.signUp,
    status: 201,
    reply: replies.signedIn,
    async handle(ctx) {
      const { settings, limits } = ctx.deps;
      await requireSignupOpen(ctx.db, settings);
      await limits.signUp(ctx.req.ip);
      const login = await newLogin(ctx.body);
      const owner = await ctx.db.transaction(async (db) => {
        // Another sign-up may have become the first while the password was being hashed.
        await lockSignUps(db);
        await requireSignupOpen(db, settings);
        const company = await insertCompany(db, ctx.body.company);
        return insertRecord({ db, company }, 'members', { ...login, role: 'owner' });
      });
      return signInAs(ctx, owner);
    },
  },
  {
    call: 'POST /auth/login',
    operation: 'signIn',
    summary: 'Sign in',
    access: 'anyone',
    body: schemas.signIn,
    reply: replies.signedIn,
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
    operation: 'joinCompany',
    summary: 'Join a company with an invite code',
    access: 'anyone',
    body: schemas.join,
    status: 201,
    reply: replies.signedIn,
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
    operation: 'signOut',
    summary: 'End this sign-in, and give back the seats that its device holds',
    access: 'member',
    reply: z.object({}),
    async handle(ctx) {
      await releaseDeviceHolds(ctx);
      await endSession(ctx.db, ctx.session.tokenHash);
      ctx.announce('access');
    },
  },
  {
    call: 'GET /session',
    operation: 'getSession',
    summary: 'The signed-in member and their company',
    access: 'member',
    reply: replies.session,
    handle: (ctx) => describeSession(ctx, ctx.session),
  },
  {
    call: 'GET /time-zones',
    operation: 'listTimeZones',
    summary: 'The time zones that a company can choose',
    access: 'anyone',
    reply: z.array(z.string()),
    handle: () => TIME_ZONES,
  },
];
