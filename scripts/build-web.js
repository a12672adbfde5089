import path from 'node:path';
import { generateSW } from 'workbox-build';
import { EXPO_ENV, MOBILE, QUIET, ROOT, run } from './run.js';

const output = path.join(ROOT, 'web');

run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', '../web'], {
  cwd: MOBILE,
  env: { ...EXPO_ENV, WEB_BASE_URL: '/app' },
  ...QUIET,
});

// Only the app's own files are listed, so no reply of the API is ever cached.
await generateSW({
  globDirectory: output,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  swDest: path.join(output, 'service-worker.js'),
  navigateFallback: 'index.html',
  navigateFallbackAllowlist: [/^\/(app\b|$)/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});
