/** Numbers that only rise, across restarts and even when the device's clock is put back. */
export function createSequence(clock) {
  let last = 0;
  return {
    next: () => (last = Math.max(last + 1, clock())),
    passed: (number) => (last = Math.max(last, number)),
  };
}
