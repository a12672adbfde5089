import path from 'node:path';
import { EXPO_ENV, MOBILE, ROOT, run } from './run.js';

const output = path.join(ROOT, 'web');

// Progress goes to stderr, so that `npm pack` prints only the name of its file.
run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', output], {
  cwd: MOBILE,
  env: EXPO_ENV,
  stdio: ['ignore', 2, 2],
});
