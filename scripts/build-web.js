import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { EXPO_ENV, MOBILE, QUIET, ROOT, run } from './run.js';
import { copyFonts } from './web-fonts.js';

const output = path.join(ROOT, 'web');

run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', '../web'], {
  cwd: MOBILE,
  env: { ...EXPO_ENV, WEB_BASE_URL: '/app' },
  ...QUIET,
});

copyFonts(path.join(output, 'fonts'));

// Only the app's own files are listed, so no reply of the API is ever cached.
await generateSW({
  globDirectory: output,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  // Stored under their own addresses, scripts are compiled by Chromium then, and not at the first start.
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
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

// Brotli at its best is too slow to run for each request.
async function compress(file) {
  await fs.writeFile(`${file}.br`, await promisify(brotliCompress)(await fs.readFile(file)));
}
const names = await fs.readdir(output, { recursive: true });
await Promise.all(
  names
    .filter((name) => /\.(js|css|wasm|ttf)$/.test(name))
    .map((name) => compress(path.join(output, name))),
);
