// Every check, or those that are named: `npm test -- lint browser`.
import { EXPO_ENV, MOBILE, run } from './run.js';

const inMobile = { cwd: MOBILE, env: EXPO_ENV };

const CHECKS = {
  lint: () => run('npm', ['run', 'lint']),
  node: () => run('npx', ['vitest', 'run']),
  phone: () => run('npx', ['jest'], inMobile),
  // Without bytecode, which cannot be compiled on Linux on Arm.
  bundles: () =>
    run(
      'npx',
      ['expo', 'export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--no-minify'],
      inMobile,
    ),
  browser: () => run('npx', ['playwright', 'test']),
};

const named = process.argv.slice(2);
for (const name of named.length ? named : Object.keys(CHECKS)) {
  if (!CHECKS[name]) throw new Error(`Choose from: ${Object.keys(CHECKS).join(', ')}.`);
  console.time(`Passed ${name}`);
  CHECKS[name]();
  console.timeEnd(`Passed ${name}`);
}
