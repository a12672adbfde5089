// Every check, or those that are named: `npm test -- lint browser`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { EXPO_ENV, MOBILE, ROOT } from './run.js';

const CHECKS = {
  lint: { command: 'npm run lint' },
  node: { command: 'npx vitest run' },
  phone: { command: 'npx jest', cwd: MOBILE },
  // Without bytecode, which cannot be compiled on Linux on Arm.
  bundles: { command: 'npx expo export -p ios -p android --no-bytecode --no-minify', cwd: MOBILE },
  browser: { command: 'npx playwright test' },
};

// The lanes run side by side, so that one uses the cores while another waits.
const LANES = [['browser'], ['node'], ['lint', 'bundles', 'phone']];

const named = process.argv.slice(2);
if (named.some((name) => !CHECKS[name]))
  throw new Error(`Choose from: ${Object.keys(CHECKS).join(', ')}.`);

const results = [];

async function check(name) {
  const { command, cwd = ROOT } = CHECKS[name];
  const startedAt = Date.now();
  const child = spawn(`${command} 2>&1`, {
    cwd,
    env: EXPO_ENV,
    shell: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [output, [status]] = await Promise.all([child.stdout.toArray(), once(child, 'close')]);
  process.stdout.write(Buffer.concat(output));
  if (status !== 0) process.exitCode = 1;
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  results.push(`${status === 0 ? 'Passed' : 'FAILED'} ${name} in ${seconds} s`);
}

await Promise.all(
  LANES.map(async (lane) => {
    for (const name of lane) if (named.length === 0 || named.includes(name)) await check(name);
  }),
);
console.log(results.join('\n'));
