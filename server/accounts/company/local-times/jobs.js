import { MINUTE } from '#domain/time.js';
import { forEachCompany } from '#server/each-company.js';
import { listCompaniesOnOldRules } from '../queries.js';
import { keepLocalTimes } from './keeping.js';

const applyNewZoneRules = async (deps) =>
  forEachCompany(deps, await listCompaniesOnOldRules(deps.db), keepLocalTimes);

// An upgrade brings new rules at the start. A restore can bring old plans at any time.
export const jobs = [{ name: 'Apply new time zone rules', every: MINUTE, run: applyNewZoneRules }];
