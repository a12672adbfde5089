// One of run.js's processes. It simulates the days that it is given on a deployment of its own.
import { register } from 'node:module';
import { startDeployment } from './deployment.js';
import { saveEvidence } from './evidence.js';
import { PLANS_REWRITE_THE_LOG } from './old-log.js';

register('#testing/app-modules.js', import.meta.url);
const { simulateDay } = await import('./day.js');

// Devices report each request that an outage fails.
console.info = () => {};

const { days, oldLog } = JSON.parse(process.argv[2]);
const deployment = await startDeployment();
try {
  if (oldLog) await deployment.sql(PLANS_REWRITE_THE_LOG);
  for (const day of days) {
    const counts = {};
    const onFaults = (state) => saveEvidence(`test-results/day-${day.seed.join('-')}.json`, state);
    const faults = await simulateDay(deployment, { ...day, counts, onFaults });
    process.send({ ...day, faults, counts });
  }
} finally {
  await deployment.close();
}
