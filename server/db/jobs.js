import { DAY, MINUTE } from '#domain/time.js';

export const jobs = [
  {
    name: 'Tidy the embedded database, which has no autovacuum or checkpointer',
    every: 10 * MINUTE,
    when: (settings) => !settings.DATABASE_URL,
    async run({ db }) {
      await db.run('vacuum analyze');
      await db.run('checkpoint');
    },
  },
  {
    name: 'Forget what has expired',
    every: DAY,
    run: ({ db }) =>
      db.run(`delete from applied_writes where applied_at < now() - interval '180 days';
              delete from invite_codes where expires_at < now();
              delete from password_resets where expires_at < now();
              delete from guesses where expire < extract(epoch from now()) * 1000`),
  },
];
