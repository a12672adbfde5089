import { register } from 'node:module';
import { parseArgs } from 'node:util';
import { startDeployment } from './deployment.js';
import { PLANS_REWRITE_THE_LOG } from './old-log.js';

register('#testing/app-modules.js', import.meta.url);
const { simulateDay } = await import('./day.js');

const A_DAY = 2000;

const { values } = parseArgs({
  options: {
    operations: { type: 'string', default: '100000' },
    seed: { type: 'string', default: '1' },
    'without-idempotency': { type: 'boolean' },
    'with-old-log': { type: 'boolean' },
  },
});

const deployment = await startDeployment();
const counts = {};
try {
  if (values['with-old-log']) await deployment.sql(PLANS_REWRITE_THE_LOG);
  for (let day = 1, left = Number(values.operations); left > 0; day++, left -= A_DAY) {
    const faults = await simulateDay(deployment, {
      seed: [values.seed, day],
      operations: Math.min(left, A_DAY),
      idempotency: !values['without-idempotency'],
      counts,
    });
    console.log(
      [`Day ${day}: ${faults.length} broken promises`, ...faults.slice(0, 5)].join('\n  '),
    );
    if (faults.length) process.exitCode = 1;
  }
  console.table(counts);
} finally {
  await deployment.close();
}
