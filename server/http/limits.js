import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { count } from '#domain/words.js';
import { isLoopback, isOpenToStrangers } from '#server/settings.js';
import { digest } from './digest.js';
import { Refusal } from './refusals.js';

const VISITOR_REQUESTS_PER_MINUTE = 1200;
const GUESS_WINDOW_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

async function spend(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (outcome instanceof Error) throw outcome;
    const retryAfter = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
    const minutes = Math.ceil(retryAfter / 60);
    const wait = minutes > 60 ? count(Math.ceil(minutes / 60), 'hour') : count(minutes, 'minute');
    throw new Refusal(429, 'rate_limited', `Too many tries. Try again in ${wait}.`, { retryAfter });
  }
}

/**
 * Lets only so many of a company's requests of each kind be under way, while its others wait in
 * order. However many it sends, another company's request finds a short queue at the database.
 */
function createShares(widths) {
  const lanes = new Map();
  return async (companyId, kind, work) => {
    const key = `${companyId} ${kind}`;
    if (!lanes.has(key)) lanes.set(key, { running: 0, waiting: [] });
    const lane = lanes.get(key);
    if (lane.running < widths[kind]) lane.running++;
    else await new Promise((resolve) => lane.waiting.push(resolve));
    try {
      return await work();
    } finally {
      if (lane.waiting.length) lane.waiting.shift()();
      else if (--lane.running === 0) lanes.delete(key);
    }
  };
}

export function createLimits({ db, settings }) {
  const perMinute = (points) => new RateLimiterMemory({ points, duration: 60 });
  const members = perMinute(settings.RATE_LIMIT_PER_MINUTE);
  const visitors = perMinute(VISITOR_REQUESTS_PER_MINUTE);

  // In the database, so that neither a restart nor a second server gives more tries.
  const stored = (keyPrefix, points, duration = GUESS_WINDOW_SECONDS) =>
    new RateLimiterPostgres({
      storeClient: { query: db.run },
      storeType: 'pool',
      tableName: 'guesses',
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration,
      keyPrefix,
      points,
    });
  const byPair = stored('pair', 10);
  const byAddress = stored('address', 50);
  const byTarget = stored('target', 100);
  const resetMails = stored('reset', 3);
  const testMails = stored('test-mail', 10);
  const signUpsByAddress = stored('signup', 5, DAY_SECONDS);
  const signUps = stored('signups', 50, DAY_SECONDS);

  return {
    member: (id) => spend(members, id),
    visitor: (address) => spend(visitors, address),
    resetMail: (email) => spend(resetMails, digest(email)),
    testMail: (companyId) => spend(testMails, companyId),

    // The embedded database has one connection and PostgreSQL ten. Unlocked writes are mostly
    // bookings, which share a statement.
    share: createShares(
      settings.DATABASE_URL
        ? { read: 4, locked: 2, unlocked: 64 }
        : { read: 2, locked: 1, unlocked: 16 },
    ),

    async signUp(address) {
      if (!isOpenToStrangers(settings)) return;
      // Loopback is the host, or a proxy behind which every visitor has the same address.
      if (!isLoopback(address)) await spend(signUpsByAddress, digest(address));
      await spend(signUps, 'server');
    },

    /** Runs `check`, which throws on a wrong secret. Paying first stops guesses made in parallel. */
    async guess(address, email, check) {
      const accounts = [
        [byPair, `${digest(email ?? '')} ${digest(address)}`],
        [byAddress, digest(address)],
        ...(email ? [[byTarget, digest(email)]] : []),
      ];
      for (const [limiter, key] of accounts) await spend(limiter, key);
      const result = await check();
      for (const [limiter, key] of accounts) await limiter.reward(key);
      return result;
    },

    /** Forgets the wrong guesses at an account, from whichever address they came. */
    unlock: (email) =>
      db.rows('delete from guesses where starts_with(key, $1) or key = $2', [
        byPair.getKey(digest(email)),
        byTarget.getKey(digest(email)),
      ]),
  };
}
