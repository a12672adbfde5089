import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { count } from '#domain/words.js';
import { digest } from './digest.js';
import { Refusal } from './refusals.js';

const VISITOR_REQUESTS_PER_MINUTE = 1200;
const GUESS_WINDOW_SECONDS = 15 * 60;

async function spend(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (outcome instanceof Error) throw outcome;
    const retryAfter = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
    const wait = count(Math.ceil(retryAfter / 60), 'minute');
    throw new Refusal(429, 'rate_limited', `Too many tries. Try again in ${wait}.`, { retryAfter });
  }
}

export function createLimits({ db, settings }) {
  const perMinute = (points) => new RateLimiterMemory({ points, duration: 60 });
  const members = perMinute(settings.RATE_LIMIT_PER_MINUTE);
  const visitors = perMinute(VISITOR_REQUESTS_PER_MINUTE);

  // In the database, so that neither a restart nor a second server gives more guesses.
  const guesses = (keyPrefix, points) =>
    new RateLimiterPostgres({
      storeClient: db.pool,
      storeType: 'pool',
      tableName: 'guesses',
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration: GUESS_WINDOW_SECONDS,
      keyPrefix,
      points,
    });
  const [byPair, byAddress, byTarget] = [
    guesses('pair', 10),
    guesses('address', 50),
    guesses('target', 100),
  ];
  const resetMails = guesses('reset', 3);

  return {
    member: (id) => spend(members, id),
    visitor: (address) => spend(visitors, address),
    resetMail: (email) => spend(resetMails, digest(email)),

    /** Runs `check`, which throws on a wrong secret. Paying first stops guesses made in parallel. */
    async guess(address, email, check) {
      const accounts = [
        [byPair, digest(`${address} ${email}`)],
        [byAddress, digest(address)],
        ...(email ? [[byTarget, digest(email)]] : []),
      ];
      for (const [limiter, key] of accounts) await spend(limiter, key);
      const result = await check();
      for (const [limiter, key] of accounts) await limiter.reward(key);
      return result;
    },
  };
}
