import os from 'node:os';
import path from 'node:path';
import { defineConfig } from 'vitest/config';
import { QUICK_START } from './testing/server-process.js';

const folder = (name) => path.join(import.meta.dirname, name);
const project = (name, test) => ({ extends: true, test: { name, ...test } });

export default defineConfig({
  resolve: {
    alias: {
      '@': folder('mobile/src'),
      '#domain': folder('domain'),
      '#testing': folder('testing'),
    },
  },
  test: {
    // These tests wait a lot, so no core is kept free as it is by default.
    maxWorkers: os.availableParallelism(),
    // Loading the server and the embedded database afresh for each file would take most of the time.
    isolate: false,
    execArgv: QUICK_START,
    // The long forms of the kill and property tests.
    provide: { soak: Boolean(process.env.SOAK) },
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 10_000 } },
    projects: [
      project('unit', {
        include: ['domain/**/*.test.js', 'mobile/src/**/*.test.js'],
        exclude: ['**/*.phone.test.js', '**/*.postgres.test.js'],
      }),
      project('embedded', {
        include: ['{server,releases}/**/*.test.js'],
        exclude: ['**/*.postgres.test.js'],
        setupFiles: 'testing/each-file.js',
        globalSetup: 'testing/embedded-setup.js',
      }),
      project('postgres', {
        include: ['server/**/*.test.js', '{mobile/src,simulation}/**/*.postgres.test.js'],
        exclude: ['**/*.embedded.test.js'],
        setupFiles: 'testing/each-file.js',
        globalSetup: 'testing/postgres-setup.js',
      }),
    ],
  },
});
