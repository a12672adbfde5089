import os from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './e2e/support/phone.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(4, os.availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 15_000 },
});
