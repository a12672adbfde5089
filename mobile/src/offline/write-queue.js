import { createStoredWrites } from './stored-writes';
import { nextBatch, sendTogether } from './write-batches';

const MOST_DOUBLINGS = 4;
const DRAWING_MS = 60;

/** After this many 500s from a healthy server, a write is shown as failing and others go past it. */
export const FAULTS_ALLOWED = 3;

const ignore = () => {};

/**
 * One person's writes: stored first, then sent in order until the server answers. A write is
 * `waiting`, then `refused` until someone dismisses it, or `accepted` until the cache holds it.
 */
export function createWriteQueue({ onAdded = ignore, onAnswers = ignore, ...setup }) {
  const { send, sequence, newId, writeKinds, retryMs } = setup;
  const stored = createStoredWrites({ makeRoom: ignore, ...setup });
  const { state, find } = stored;

  // Both are by Idempotency-Key.
  const faults = new Map();
  const restTimers = new Map();
  let stopped = false;
  let sending;
  let failures = 0;
  let retry;

  /** Gives whether the queue goes on without this write for a while. */
  function setAside({ id, key }, error) {
    if (error.status !== 500) return false;
    faults.set(key, (faults.get(key) ?? 0) + (error.fromHealthyServer ? 1 : 0));
    if (faults.get(key) < FAULTS_ALLOWED) return false;
    const wake = () => restTimers.delete(key) && flush();
    restTimers.set(key, setTimeout(wake, retryMs * 2 ** MOST_DOUBLINGS));
    state.setState(({ failing }) => ({ failing: [...new Set(failing).add(id)] }));
    return true;
  }

  function withAnswer(write, { reply, error }) {
    if (!error) return { ...write, state: 'accepted', reply, acceptedAt: sequence.next() };
    const { status, ...details } = error;
    return { ...write, state: 'refused', refusal: { ...details, message: error.message } };
  }

  /** A refused write takes in the later ones that edit it, and is tried again as that latest draft. */
  function withRevisions(answered) {
    const writes = new Map(
      [...state.getState().writes, ...answered].map((each) => [each.id, each]),
    );
    const remove = new Set();
    const put = answered.map((write) => {
      if (!write.refusal || remove.has(write.id)) return write;
      const isLater = ({ id, order, state: now }) =>
        order > write.order && now !== 'accepted' && !remove.has(id);
      const { args, absorbed } =
        writeKinds.revised(write, [...writes.values()].filter(isLater)) ?? {};
      if (!absorbed) return write;
      for (const id of args ? absorbed : [write.id, ...absorbed]) remove.add(id);
      return args ? fromDraft({ kind: write.kind, args }, write.id) : write;
    });
    return { put: put.filter(({ id }) => !remove.has(id)), remove: [...remove] };
  }

  async function deliver(batch) {
    const results = await sendTogether(
      send,
      batch.map(({ request }) => request),
    ).catch((error) => {
      // Sent one by one, they show which of them is the cause.
      if (error.isFinal || error.fromHealthyServer)
        for (const { write } of batch) faults.set(write.key, 0);
      throw error;
    });
    if (stopped) return;

    const answered = results.flatMap((result, index) =>
      !result.error || result.error.isFinal ? withAnswer(batch[index].write, result) : [],
    );
    // Another tab, or a person, may have dealt with one meanwhile.
    const isAsSent = ({ id, key }) => find(id)?.state === 'waiting' && find(id).key === key;
    if (answered.length) {
      await stored.change(() => withRevisions(answered.filter(isAsSent)));
      onAnswers(answered);
    }
    const { error } = results.at(-1);
    if (error && !error.isFinal && !setAside(batch[results.length - 1].write, error)) throw error;
  }

  async function sendAll() {
    const next = () =>
      nextBatch(state.getState().writes, {
        writeKinds,
        isResting: ({ key }) => restTimers.has(key),
        goesAlone: ({ key }) => faults.has(key),
      });
    clearTimeout(retry);
    try {
      for (let batch = next(); batch.length && !stopped; batch = next()) {
        await deliver(batch);
        failures = 0;
      }
      return true;
    } catch (error) {
      state.setState({ delay: error.message });
      if (!stopped) retry = setTimeout(flush, retryMs * 2 ** Math.min(failures++, MOST_DOUBLINGS));
      return false;
    }
  }

  /** Gives whether all that can be sent has been answered. If not, it tries again by itself. */
  const flush = () => (sending ??= sendAll().finally(() => (sending = undefined)));

  function endRests() {
    restTimers.forEach((timer) => clearTimeout(timer));
    restTimers.clear();
  }

  // Always with a new key, or the server would repeat its refusal of the write that this replaces.
  const fromDraft = ({ kind, args }, id) => ({
    version: writeKinds.version,
    kind,
    args,
    id,
    key: newId(),
    order: find(id)?.order ?? sequence.next(),
    state: 'waiting',
  });

  return {
    state,
    find,
    flush,
    endRests,
    whenSent: () => sending,
    load: stored.load,

    /** With the id of a refused write, this takes its place, so that what was typed is never lost. */
    async add(draft, id = newId()) {
      const write = fromDraft(draft, id);
      await stored.change(() => ({ put: [write] }));
      onAdded();
      // A scan's verdict is drawn before the network is woken for it.
      setTimeout(flush, DRAWING_MS);
      return id;
    },

    /**
     * For a server that has lost its latest work. What it accepted is sent again, and the `lost`
     * drafts, each with an `id`, are listed under `refusal` for a person to save again.
     */
    async reopen(lost, refusal) {
      await stored.change(() => ({
        put: [
          ...state
            .getState()
            .writes.filter((write) => write.state === 'accepted')
            .map(({ reply, acceptedAt, ...write }) => ({ ...write, state: 'waiting' })),
          ...lost
            .filter(({ id }) => !find(id))
            .map((draft) => ({ ...fromDraft(draft, draft.id), state: 'refused', refusal })),
        ],
      }));
      onAdded();
    },

    remove: (...ids) => stored.change(() => ({ remove: ids })),

    stop() {
      stopped = true;
      clearTimeout(retry);
      endRests();
    },
  };
}
