import { forEachCompany } from '#server/each-company.js';
import { listCompaniesWithDueHolds, releaseDueHolds } from './queries.js';

export const expireHolds = async (deps) =>
  forEachCompany(deps, await listCompaniesWithDueHolds(deps.db), releaseDueHolds);

export const jobs = [{ name: 'Release holds that are due', every: 15_000, run: expireHolds }];
