import { createStore } from 'zustand/vanilla';
import { MINUTE } from '#domain/time.js';

const LEAST_JUMP_MS = 5000;

/**
 * The server's time, as the device's `clock` plus the last known offset. `uptime` cannot be set, so
 * it shows when the clock has been, and the offset is then dropped.
 */
export function createServerClock({ clock, uptime }) {
  // `readAt` is stored with the offset, to show a clock that was put back while the app was closed.
  const state = createStore(() => ({ offset: 0, readAt: 0 }));
  let startedAt = clock() - uptime();

  function wasSet(jump, offset) {
    // Uptime stops while a phone sleeps, so a jump ahead counts only if it makes the clock right.
    const corrected = Math.abs(jump - offset) < Math.min(offset / 2, 2 * MINUTE);
    return jump < -LEAST_JUMP_MS || corrected;
  }

  function read() {
    const time = clock();
    const jump = time - uptime() - startedAt;
    startedAt += jump;
    const { offset, readAt } = state.getState();
    if (!offset) return time;
    if (wasSet(jump, offset) || time < readAt - LEAST_JUMP_MS) state.setState({ offset: 0 });
    else if (time > readAt + MINUTE) state.setState({ readAt: time });
    return time;
  }

  return {
    state,
    now: () => new Date(read() + state.getState().offset).toISOString(),

    learn(serverTime, askedAt) {
      const readAt = read();
      const roundTrip = readAt - askedAt;
      const offset = Math.round(serverTime - askedAt - roundTrip / 2);
      // A slow answer says little about the time, and a small drift is not worth storing.
      const drift = Math.abs(offset - state.getState().offset);
      if (drift > Math.abs(roundTrip) + 1000) state.setState({ offset, readAt });
    },
  };
}
