import { afterAll, expect, test } from 'vitest';
import { removeScratchFolders } from '#testing/scratch.js';
import { simulateDay } from './day.js';
import { startDeployment } from './deployment.js';

const deployment = await startDeployment();
afterAll(() => deployment.close().then(removeScratchFolders));

test('a day of faults breaks no promise', { timeout: 120_000 }, async () => {
  const counts = {};
  expect(await simulateDay(deployment, { seed: 1, operations: 600, counts })).toEqual([]);
  for (const event of [
    'accepted writes',
    'refused writes',
    'lost replies',
    'device crashes',
    'database restarts',
  ])
    expect(counts[event], event).toBeGreaterThan(0);
});

test('control: without idempotency, writes are doubled', { timeout: 120_000 }, async () => {
  const faults = await simulateDay(deployment, { seed: 1, operations: 300, idempotency: false });
  expect(faults).toContain('A write (book) was doubled');
});
