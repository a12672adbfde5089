import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { createStore } from 'zustand/vanilla';
import { DAY } from '#domain/time.js';
import { reportError } from '@/platform/report-error';

// Android's AsyncStorage holds 6 MB, and cannot read back a row of over 2 MB. These bytes leave
// room for the write queue.
const MOST_IN_ALL = 3_500_000;
const MOST_IN_A_ROW = 1_500_000;
const KEPT_MS = 3 * DAY;

const bytesOf = (text) => new TextEncoder().encode(text).length;

/**
 * The cache's copy in storage, a row for each answer. When space is short, the answers that nobody
 * `isNeeded` give way first, and then those whose subject is furthest from now.
 */
export function createStoredReads({ storage, policy, isNeeded, now }) {
  const state = createStore(() => ({ unstored: [] }));
  const rows = new Map();

  const rowFor = (answer, size) => ({
    path: answer.path,
    fetchedAt: answer.fetchedAt,
    about: policy.instantOf(answer),
    size,
  });

  function firstToGo(candidates) {
    const time = Date.parse(now());
    const distance = ({ path, about, fetchedAt }) =>
      about || !isNeeded(path) ? Math.abs(Date.parse(about ?? fetchedAt) - time) : 0;
    return sortBy(candidates, [({ path }) => isNeeded(path), (row) => -distance(row)]);
  }

  function setStored(path, stored) {
    const others = state.getState().unstored.filter((other) => other !== path);
    state.setState({ unstored: (stored ? others : [...others, path]).filter(isNeeded) });
  }

  const remove = (path) => rows.delete(path) && storage.remove(path).catch(reportError);

  function evict({ path }) {
    setStored(path, false);
    return remove(path);
  }

  async function write(answer) {
    const json = JSON.stringify(answer);
    const row = rowFor(answer, bytesOf(json));
    if (row.size > MOST_IN_A_ROW) return false;
    rows.set(row.path, row);

    const all = firstToGo([...rows.values()]);
    const oldest = new Date(Date.parse(now()) - KEPT_MS).toISOString();
    let excess = sumBy(all, 'size') - MOST_IN_ALL;
    const evictions = [];
    for (const other of all) {
      if (excess <= 0 && (isNeeded(other.path) || other.fetchedAt > oldest)) continue;
      excess -= other.size;
      evictions.push(evict(other));
    }

    // A browser may give less space than that. Only what matters less then gives way.
    while (rows.get(row.path) === row) {
      try {
        await Promise.all([...evictions, storage.put(row.path, json)]);
        return true;
      } catch (error) {
        const [next] = firstToGo([...rows.values()]);
        if (next === row) throw error;
        await evict(next);
      }
    }
    return false;
  }

  function open([path, json]) {
    try {
      const opened = policy.open({ ...JSON.parse(json), path });
      rows.set(path, rowFor(opened, json.length));
      return opened;
    } catch (error) {
      reportError(error);
      storage.remove(path).catch(reportError);
      return [];
    }
  }

  return {
    state,
    remove,
    has: (path) => rows.has(path),

    /** An answer that cannot be read is dropped. */
    load: async () => (await storage.readAll()).flatMap(open),

    /** Gives whether it was stored. A needed answer that was not stays listed in `unstored`. */
    async save(answer) {
      const saved = await write(answer).catch(reportError);
      setStored(answer.path, saved);
      return Boolean(saved);
    },

    /** Gives up one answer's space for the write queue, if there is any left to give. */
    async giveWay() {
      const [row] = firstToGo([...rows.values()]);
      if (row) await evict(row);
      return Boolean(row);
    },

    stop: () => rows.clear(),
  };
}
