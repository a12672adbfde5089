import { use, useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { signalVerdict, standByForScans } from '@/platform/scan-signals';
import { manifest } from '@/services/departures';
import { InView } from './behaviours';
import { admit, linkVoucher, scan } from './boarding';
import { device, useWorkspace } from './device';

/**
 * @typedef {object} Scan
 * @property {number} number In order of showing.
 * @property {'green'|'amber'|'red'} [result] Missing while the server is being asked.
 * @property {string} [reason]
 * @property {object} [booking] As it was before the scan.
 * @property {object} [departure]
 * @property {boolean} [settled] It has been drawn, and any check-in that it made is in the queue.
 */

// A code that the camera has not seen for this long was taken away, not just blurred by a wave.
const OUT_OF_SIGHT_MS = 2000;
const SCANS_KEPT = 6;

const nextPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** A cached manifest whose changes are drawn a frame late, so that they never hold up a verdict. */
export function useManifestAfterPaint(departureId) {
  const { cache, queue, view } = useWorkspace();
  const following = use(InView) && Boolean(departureId);
  const subscribe = useCallback(
    (redraw) => {
      const later = () => nextPaint().then(redraw);
      const sources = following ? [queue.state, cache.client.getQueryCache()] : [];
      const endings = sources.map((source) => source.subscribe(later));
      return () => endings.forEach((end) => end());
    },
    [cache, queue, following],
  );
  return useSyncExternalStore(subscribe, () => departureId && view(manifest(departureId)));
}

/** The ways to board a party, and the latest scans, newest first, in a store so that only they redraw. */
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
    try {
      await outcome.stored;
      await nextPaint();
      setScans((shown) =>
        shown.map((each) => (each === outcome ? { ...each, settled: true } : each)),
      );
    } catch {
      show({ ...outcome, result: 'red', reason: 'not_stored' });
    }
  }

  /** Takes the place of an earlier scan that could not tell whose ticket it was. */
  function resolve(earlier, ticket) {
    setScans((shown) => shown.filter(({ number }) => number !== earlier.number));
    present(admit(ticket, target));
  }

  return {
    scans,
    resolve,
    type: (text) => void present(scan(text, target)),
    choose: (ticket) => void present(admit(ticket, target)),
    clear: () => setScans(() => []),

    async link(unknown, ticket) {
      await linkVoucher(ticket.booking, unknown.code);
      resolve(unknown, ticket);
    },

    showWalkUp: (ticket) =>
      void present({ ...ticket, result: 'green', reason: 'valid', at: device.now() }),

    /** For the camera, which reports a code again and again while it is in view. True if it is new. */
    isNew(text) {
      const held = Date.now() - lastSeen.current.get(text) < OUT_OF_SIGHT_MS;
      lastSeen.current.set(text, Date.now());
      return !held;
    },
  };
}
