import { expect, test } from 'vitest';
import { MINUTE } from '#domain/time.js';
import { createServerClock } from './server-clock';

const NOON = Date.parse('2027-06-01T12:00:00Z');
const HOUR = 60 * MINUTE;

/** A phone whose clock is `wrongBy`, and which has heard the server's time once. */
function phoneAtNoon(wrongBy) {
  const phone = { time: NOON, wrongBy, slept: 0 };
  const sources = {
    clock: () => phone.time + phone.wrongBy,
    uptime: () => phone.time - NOON - phone.slept,
  };
  let serverClock = createServerClock(sources);
  serverClock.learn(NOON, sources.clock());
  return Object.assign(phone, {
    error: () => Date.parse(serverClock.now()) - phone.time,
    restart() {
      const stored = serverClock.state.getState();
      serverClock = createServerClock(sources);
      serverClock.state.setState(stored);
    },
  });
}

test.each([3 * HOUR, -3 * HOUR, 40_000, -40_000])(
  'a clock that is out by %i ms is corrected until someone sets it',
  (wrongBy) => {
    const phone = phoneAtNoon(wrongBy);
    phone.time += HOUR;
    expect(phone.error()).toBe(0);
    phone.wrongBy = 0;
    expect(phone.error()).toBe(0);
  },
);

test.each([3 * HOUR, -3 * HOUR])('sleep and restarts keep an offset of %i ms', (wrongBy) => {
  const phone = phoneAtNoon(wrongBy);
  Object.assign(phone, { time: NOON + 8 * HOUR, slept: 8 * HOUR });
  expect(phone.error()).toBe(0);
  phone.restart();
  expect(phone.error()).toBe(0);
});

test('a clock that is put back while the app is closed loses its offset too', () => {
  const phone = phoneAtNoon(3 * HOUR);
  phone.wrongBy = 0;
  phone.restart();
  expect(phone.error()).toBe(0);
});
