import { afterAll, expect, test, vi } from 'vitest';
import { removeScratchFolders } from '#testing/scratch.js';
import { KINDS } from '@/writes';
import { simulateDay } from './day.js';
import { startDeployment } from './deployment.js';
import { PLANS_REWRITE_THE_LOG } from './old-log.js';

const deployment = await startDeployment();
afterAll(() => deployment.close().then(removeScratchFolders));

// Devices report each request that an outage fails.
vi.spyOn(console, 'info').mockImplementation(() => {});

test('a day of faults and of every kind of write breaks no promise', async () => {
  const counts = {};
  const events = [
    ...Object.keys(KINDS).map((kind) => `queued: ${kind}`),
    ...['postpone', 'cancel', 'reseat'].map((change) => `office: ${change} made`),
    ...['lost replies', 'device crashes', 'database restarts'],
  ];
  const unseen = () => events.filter((event) => !counts[event]);
  const day = { seed: 1, operations: 300, counts, goesOn: () => unseen().length > 0 };
  expect(await simulateDay(deployment, day)).toEqual([]);
  expect(unseen()).toEqual([]);
  expect(Math.min(counts['accepted writes'], counts['refused writes'])).toBeGreaterThan(0);
}, 180_000);

test('control: without idempotency, writes are doubled', async () => {
  const day = { seed: 1, operations: 300, idempotency: false, outages: false };
  expect(await simulateDay(deployment, day)).toContain('A write (book) was doubled');
}, 180_000);

test('control: where plans rewrite the log, guests, sailings and flags go missing', async () => {
  await deployment.sql(PLANS_REWRITE_THE_LOG);
  const faults = await simulateDay(deployment, { seed: 1, operations: 20, outages: false });
  expect(faults).toEqual(
    expect.arrayContaining([
      'A boat has fewer aboard than crossed',
      'A boat is at sea unseen',
      'A boat is overloaded and not flagged',
      'A boat came back short and is not flagged',
    ]),
  );
}, 180_000);
