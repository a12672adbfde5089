import { inCompanyTransaction } from '#server/http/calls.js';
import { listCompaniesWithDueHolds, releaseDueHolds } from './queries.js';

export async function expireHolds(deps) {
  for (const company of await listCompaniesWithDueHolds(deps.db)) {
    const changes = [];
    const announce = (topic, payload) => changes.push({ topic, payload });
    await inCompanyTransaction({ deps, company, announce }, releaseDueHolds);
    deps.live.publish(company.id, changes);
  }
}

export const jobs = [{ name: 'Release holds that are due', every: 15_000, run: expireHolds }];
