import { DAY } from '#domain/time.js';

export const jobs = [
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
