import { onTestFinished } from 'vitest';
import { openDevice } from './device.js';

/** A device with a full cache, which stops when the test ends. */
export async function testDevice(person, setup) {
  const phone = await openDevice(person, { retryMs: 10, pauseMs: 5, ...setup });
  onTestFinished(phone.stop);
  await phone.settle();
  return phone;
}
