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

/** The cache's copy in storage, a row for each answer. What `isNeeded` is never pruned. */
export function createStoredReads({ storage, isNeeded }) {
  const state = createStore(() => ({ unstored: [] }));
  const rows = new Map();
  const remember = ({ path, fetchedAt }, size) => rows.set(path, { path, fetchedAt, size });

  async function prune(now) {
    let size = sumBy([...rows.values()], 'size');
    for (const row of sortBy([...rows.values()], 'fetchedAt')) {
      const recent = Date.parse(now) - Date.parse(row.fetchedAt) < KEPT_MS;
      if (isNeeded(row.path) || (recent && size <= MOST_IN_ALL)) continue;
      size -= row.size;
      rows.delete(row.path);
      await storage.remove(row.path);
    }
  }

  async function write(answer) {
    const json = JSON.stringify(answer);
    const size = bytesOf(json);
    if (size > MOST_IN_A_ROW) return false;
    remember(answer, size);
    await Promise.all([
      prune(answer.fetchedAt),
      rows.has(answer.path) && storage.put(answer.path, json),
    ]);
    return true;
  }

  return {
    state,

    async load() {
      return (await storage.readAll()).map((json) => {
        const answer = JSON.parse(json);
        remember(answer, bytesOf(json));
        return answer;
      });
    },

    /** Gives whether it was stored. A needed answer that was not stays listed in `unstored`. */
    async save(answer) {
      const saved = await write(answer).catch(reportError);
      const others = state.getState().unstored.filter((path) => path !== answer.path);
      state.setState({ unstored: (saved ? others : [...others, answer.path]).filter(isNeeded) });
      return saved;
    },
  };
}
