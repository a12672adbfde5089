import difference from 'lodash/difference.js';
import sortBy from 'lodash/sortBy.js';
import { createStore } from 'zustand/vanilla';
import { reportError } from '@/platform/report-error';

export const STORAGE_FULL = 'This device could not store that. Free some space and try again.';

/**
 * @typedef {object} Write
 * @property {number} version
 * @property {string} kind
 * @property {object} args
 * @property {string} id
 * @property {string} key Its Idempotency-Key.
 * @property {number} order
 * @property {'waiting' | 'refused' | 'accepted'} state "Being sent" is never stored, so a crash
 *   cannot strand a write.
 * @property {{code: string, message: string}} [refusal]
 * @property {*} [reply]
 * @property {number} [acceptedAt]
 * @property {{topic: string, departureId?: string}[]} changes In memory only.
 */

/** The queue's writes, in memory and in storage. `makeRoom` frees space, and gives whether it could. */
export function createStoredWrites({ storage, makeRoom, sequence, writeKinds }) {
  const state = createStore(() => ({
    writes: [],
    unreadable: [],
    failing: [],
    delay: null,
    storageFailed: false,
  }));
  let inOrder = new Map();
  const show = (more) =>
    state.setState({ writes: [...inOrder.values()], storageFailed: false, ...more });
  const withChanges = (write) => ({ ...write, changes: writeKinds.invalidates(write) });

  let mutex = Promise.resolve();
  /** One storage operation runs at a time, so that memory and storage change in the same order. */
  function withMutex(work) {
    const result = mutex.then(work).catch((cause) => {
      show({ storageFailed: true });
      throw new Error(STORAGE_FULL, { cause });
    });
    mutex = result.catch(() => {});
    return result;
  }

  async function save({ changes, ...write }) {
    try {
      await storage.put(write.id, JSON.stringify(write));
    } catch (error) {
      if (!(await makeRoom())) throw error;
      await save(write);
    }
  }

  async function open([, json]) {
    const stored = JSON.parse(json);
    if (stored.version === writeKinds.version) return withChanges(stored);
    const write = withChanges(writeKinds.upgrade(stored));
    await save(write).catch(reportError);
    return write;
  }

  return {
    state,
    find: (id) => inOrder.get(id),

    /** A row that cannot be read is listed by name until a person removes it. */
    load: () =>
      withMutex(async () => {
        const rows = await storage.readAll();
        const opened = await Promise.all(rows.map((row) => open(row).catch(reportError)));
        const writes = sortBy(opened.filter(Boolean), 'order', 'id');
        for (const write of writes) sequence.passed(write.acceptedAt ?? write.order);
        inOrder = new Map(writes.map((write) => [write.id, write]));
        show({ unreadable: rows.flatMap(([name], index) => (opened[index] ? [] : name)) });
      }),

    /** `plan` runs once earlier changes are stored, and gives writes to `put` and ids to `remove`. */
    change: (plan) =>
      withMutex(async () => {
        const { put = [], remove = [] } = plan();
        for (const write of put) {
          await save(write);
          inOrder.set(write.id, withChanges(write));
        }
        await Promise.all(remove.map(storage.remove));
        for (const id of remove) inOrder.delete(id);
        const { unreadable } = state.getState();
        show(unreadable.length > 0 && { unreadable: difference(unreadable, remove) });
      }),
  };
}
