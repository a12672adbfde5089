import { use, useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';
import { signalVerdict, standByForScans } from '@/platform/scan-signals';
import { InView } from './behaviours';
import { admit, scan } from './boarding';

// A code that the camera has not seen for this long was taken away, not just blurred by a wave.
const OUT_OF_SIGHT_MS = 2000;
const SCANS_KEPT = 6;

/** Three ways to scan, and the latest scans, newest first, in a store so that only they redraw. */
export function useScanner(target) {
  const [scans] = useState(() => createStore(() => []));
  const setScans = (change) => scans.setState(change, true);
  const lastSeen = useRef(new Map());
  const scanCount = useRef(0);

  const inView = use(InView);
  useEffect(() => (inView ? standByForScans() : undefined), [inView]);

  // In order of showing, so that a slow answer about one guest cannot cover the next one's card.
  function show(outcome) {
    setScans((earlier) =>
      [outcome, ...earlier.filter(({ number }) => number !== outcome.number)]
        .sort((a, b) => b.number - a.number)
        .slice(0, SCANS_KEPT),
    );
    if (outcome.result) signalVerdict(outcome.result);
  }

  async function present(judging) {
    const number = ++scanCount.current;
    // While the server is asked, the last guest's green must not pass for this one's.
    const waiting = setTimeout(() => show({ number }));
    const outcome = { ...(await judging), number };
    clearTimeout(waiting);
    show(outcome);
    outcome.stored.then(
      () =>
        setScans((shown) =>
          shown.map((each) => (each === outcome ? { ...each, settled: true } : each)),
        ),
      () => show({ ...outcome, result: 'red', reason: 'not_stored' }),
    );
  }

  return {
    scans,
    type: (text) => present(scan(text, target)),
    choose: (ticket, at = target) => present(admit(ticket, at)),
    /** For the camera, which reports a code again and again while it is in view. True if it is new. */
    see(text) {
      const held = Date.now() - lastSeen.current.get(text) < OUT_OF_SIGHT_MS;
      lastSeen.current.set(text, Date.now());
      if (!held) present(scan(text, target));
      return !held;
    },
  };
}
