import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/** Runs each job now and then after each pause. A job that gives true has more to do at once. */
export function startJobs(jobs, deps) {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(jobs.length, signal);

  async function repeat(job) {
    while (!signal.aborted) {
      const more = await job.run(deps).catch((err) => {
        // On a full disk every job fails, and their logs would only fill it further.
        if (deps.db.hasRoom()) deps.log.error({ err, job: job.name }, 'A job failed');
      });
      if (more !== true) await sleep(job.every, null, { signal }).catch(() => {});
    }
  }

  const running = jobs.filter((job) => job.when?.(deps.settings) ?? true).map(repeat);
  return () => {
    stopping.abort();
    return Promise.all(running);
  };
}
