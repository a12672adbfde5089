import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import mergeWith from 'lodash/mergeWith.js';
import range from 'lodash/range.js';

const A_DAY = 4000;
// Each lane keeps its devices, two servers and a database busy.
const LANES = Math.ceil(availableParallelism() / 2);

const { values: options } = parseArgs({
  options: {
    operations: { type: 'string', default: '100000' },
    seed: { type: 'string', default: '1' },
    'without-idempotency': { type: 'boolean' },
    'with-old-log': { type: 'boolean' },
  },
});

const days = range(0, Number(options.operations), A_DAY).map((done, index) => ({
  seed: [options.seed, index + 1],
  operations: Math.min(options.operations - done, A_DAY),
  idempotency: !options['without-idempotency'],
}));

const totals = {};

function report({ seed: [, day], faults, counts }) {
  mergeWith(totals, counts, (sum = 0, count) => sum + count);
  const examples = [...new Set(faults)].slice(0, 5);
  console.log([`Day ${day}: ${faults.length} broken promises`, ...examples].join('\n  '));
  if (faults.length) process.exitCode = 1;
}

async function runLane(lane) {
  const work = {
    days: days.filter((_day, index) => index % LANES === lane),
    oldLog: options['with-old-log'],
  };
  const child = fork(new URL('lane.js', import.meta.url), [JSON.stringify(work)]);
  const [code] = await once(child.on('message', report), 'close');
  if (code !== 0) process.exitCode = 1;
}

await Promise.all(range(Math.min(LANES, days.length)).map(runLane));
console.table(Object.fromEntries(Object.entries(totals).sort()));
