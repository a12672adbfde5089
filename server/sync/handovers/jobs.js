import { DAY } from '#domain/time.js';
import { forgetExpired } from './queries.js';

export const jobs = [
  { name: 'Forget handovers that are over', every: DAY, run: ({ db }) => forgetExpired(db) },
];
