import { MINUTE, toIso } from '#domain/time.js';
import { inCompanyTransaction } from '#server/http/calls.js';
import { listCompaniesOnOldRules } from '../queries.js';
import { keepLocalTimes } from './keeping.js';

async function applyNewZoneRules(deps) {
  for (const company of await listCompaniesOnOldRules(deps.db)) {
    const changes = [];
    const announce = (topic, payload = {}) => changes.push({ topic, payload });
    try {
      await inCompanyTransaction(
        { deps, company, now: toIso(Date.now()), announce },
        keepLocalTimes,
      );
      deps.live.publish(company.id, changes);
    } catch (err) {
      deps.log.error({ err, companyId: company.id }, 'Could not apply new time zone rules');
    }
  }
}

// An upgrade brings new rules at the start. A restore can bring old plans at any time.
export const jobs = [{ name: 'Apply new time zone rules', every: MINUTE, run: applyNewZoneRules }];
