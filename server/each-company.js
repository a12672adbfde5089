import { toIso } from '#domain/time.js';
import { inCompanyTransaction } from './http/calls.js';

/**
 * Runs a job's `work(ctx)` for each company as a request's write would run: under the company's lock,
 * with its events sent after the commit. One company's failure does not hold up the others.
 */
export async function forEachCompany(deps, companies, work) {
  for (const company of companies) {
    const changes = [];
    const announce = (topic, payload = {}) => changes.push({ topic, payload });
    try {
      await inCompanyTransaction({ deps, company, now: toIso(Date.now()), announce }, work);
      deps.live.publish(company.id, changes);
    } catch (err) {
      // On a full disk they all fail, which the scheduler knows not to log.
      if (!deps.db.hasRoom()) throw err;
      deps.log.error(
        { err, job: work.name, companyId: company.id },
        'A job failed for one company',
      );
    }
  }
}
