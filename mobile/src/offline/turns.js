/**
 * Gives `work` turns, for each subject apart. The first call acts at once, and all that come during
 * its turn, or the pause after it, share the next.
 */
export function inTurns(pauseMs, work) {
  const waiting = new WeakMap();
  const over = new WeakMap();
  const pause = () => new Promise((resolve) => setTimeout(resolve, pauseMs));

  async function take(subject) {
    await over.get(subject);
    waiting.delete(subject);
    await work(subject);
  }

  return (subject) => {
    if (!waiting.has(subject)) {
      const turn = take(subject);
      waiting.set(subject, turn);
      over.set(subject, turn.then(pause));
    }
    return waiting.get(subject);
  };
}
