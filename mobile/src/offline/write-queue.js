import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import { createStore } from 'zustand/vanilla';

const MOST_DOUBLINGS = 4;
const DRAWING_MS = 60;

export const STORAGE_FULL = 'This device could not store that. Free some space and try again.';

/**
 * One person's writes: stored first, then sent one at a time, in order, until the server answers.
 * A write is `waiting`, then `refused` until someone dismisses it, or `accepted` until the cache has
 * caught up with it. "Being sent" is never stored, so a crash cannot strand a write.
 */
export function createWriteQueue({
  storage,
  send,
  sequence,
  newId,
  writeKinds,
  retryMs,
  onAdded,
  onAnswer,
}) {
  const state = createStore(() => ({ writes: [], storageFailed: false }));
  let inOrder = new Map();
  const find = (id) => inOrder.get(id);
  const nextWaiting = () => state.getState().writes.find((write) => write.state === 'waiting');
  const show = () => state.setState({ writes: [...inOrder.values()], storageFailed: false });

  let mutex = Promise.resolve();
  /** One storage operation runs at a time, so that memory and storage change in the same order. */
  function withMutex(work) {
    const result = mutex.then(work).catch((cause) => {
      state.setState({ storageFailed: true });
      throw new Error(STORAGE_FULL, { cause });
    });
    mutex = result.catch(() => {});
    return result;
  }

  const save = (write) => storage.put(write.id, JSON.stringify(omit(write, 'changes')));
  const withChanges = (write) => ({ ...write, changes: writeKinds.invalidates(write) });

  async function store(write) {
    await save(write);
    inOrder.set(write.id, withChanges(write));
    show();
  }

  async function open(json) {
    const stored = JSON.parse(json);
    if (stored.version === writeKinds.version) return withChanges(stored);
    const write = writeKinds.upgrade(stored);
    await save(write);
    return withChanges(write);
  }

  async function deliver(write) {
    const outcome = await send({ ...writeKinds.request(write), key: write.key }).then(
      (reply) => ({ state: 'accepted', reply, acceptedAt: sequence.next() }),
      (error) => {
        if (!error.isFinal) throw error;
        return { state: 'refused', refusal: { code: error.code, message: error.message } };
      },
    );
    if (stopped) return;
    // Another tab may have dealt with it meanwhile.
    await withMutex(() => find(write.id)?.state === 'waiting' && store({ ...write, ...outcome }));
    onAnswer(write);
  }

  let stopped = false;
  let sending = false;
  let failures = 0;
  let retry;

  async function flush() {
    if (sending) return;
    sending = true;
    clearTimeout(retry);
    try {
      while (!stopped && nextWaiting()) {
        await deliver(nextWaiting());
        failures = 0;
      }
    } catch {
      if (!stopped) retry = setTimeout(flush, retryMs * 2 ** Math.min(failures++, MOST_DOUBLINGS));
    } finally {
      sending = false;
    }
  }

  return {
    state,
    find,
    flush,

    load: () =>
      withMutex(async () => {
        const writes = await Promise.all((await storage.readAll()).map(open));
        for (const write of writes) sequence.passed(write.acceptedAt ?? write.order);
        inOrder = new Map(sortBy(writes, 'order', 'id').map((write) => [write.id, write]));
        show();
      }),

    /** With the id of a refused write, this takes its place, so that what was typed is never lost. */
    async add({ kind, args }, id = newId()) {
      const order = find(id)?.order ?? sequence.next();
      // A new key, or the server would repeat its refusal.
      const write = {
        version: writeKinds.version,
        kind,
        args,
        id,
        key: newId(),
        order,
        state: 'waiting',
      };
      await withMutex(() => store(write));
      onAdded();
      // A scan's verdict is drawn before the network is woken for it.
      setTimeout(flush, DRAWING_MS);
      return id;
    },

    remove: (...ids) =>
      withMutex(async () => {
        await Promise.all(ids.map(storage.remove));
        for (const id of ids) inOrder.delete(id);
        show();
      }),

    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
