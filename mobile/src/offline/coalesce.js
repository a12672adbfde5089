/**
 * Runs `work(subject)` one call at a time for each subject. The first call runs at once. All calls
 * made while it runs, or in the pause after it, share one further run.
 */
export function coalesce(pauseMs, work) {
  const nextRun = new WeakMap();
  const idle = new WeakMap();
  const pause = () => new Promise((resolve) => setTimeout(resolve, pauseMs));

  async function runWhenIdle(subject) {
    await idle.get(subject);
    nextRun.delete(subject);
    await work(subject);
  }

  return (subject) => {
    if (!nextRun.has(subject)) {
      const run = runWhenIdle(subject);
      nextRun.set(subject, run);
      idle.set(subject, run.then(pause));
    }
    return nextRun.get(subject);
  };
}
