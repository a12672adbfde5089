import { QueryClient, QueryObserver } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual.js';
import { createStoredReads } from './stored-reads';

/** A change with no departureId concerns every read of its topic. */
export const concerns = (read, changes) =>
  changes.some(
    ({ topic, departureId }) =>
      read.topics.includes(topic) &&
      (!read.departureId || !departureId || read.departureId === departureId),
  );

const lastOverlays = new WeakMap();

/** The server's last word with the writes that it has not heard of laid over it. */
export function overlaid(read, answer, writes) {
  const unheard = writes.filter(
    (write) => !(write.acceptedAt < answer.askedAt) && concerns(read, write.changes),
  );
  if (!read.overlay || unheard.length === 0) return answer.body;
  // A scan on one trip leaves the other trips' manifests as they were.
  if (!isEqual(lastOverlays.get(answer)?.unheard, unheard))
    lastOverlays.set(answer, { unheard, view: read.overlay(answer.body, unheard) });
  return lastOverlays.get(answer).view;
}

/**
 * Answers from the server, in memory and in storage. A read is `{ path, topics }`, perhaps with a
 * `departureId` that narrows its topics, an `overlay`, and `passing` if it is not worth storing.
 */
export function createReadCache({ companyId, shelf, send, sequence, now, pauseMs, onStored }) {
  const client = new QueryClient({
    // Changes, not age, make an answer stale, and "offline" is for the connection to say.
    defaultOptions: {
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
    },
  });
  const keyOf = (path) => [companyId, path];
  const standing = new Map();
  const stored = createStoredReads({ shelf, isNeeded: (path) => standing.has(path) });
  const storedAsOf = new Map();

  const optionsFor = (read) => ({
    queryKey: keyOf(read.path),
    meta: read,
    ...(read.passing && { gcTime: 60_000 }),
    async queryFn() {
      const askedAt = sequence.next();
      const body = await send({ call: `GET ${read.path}` });
      return { path: read.path, body, askedAt, fetchedAt: now() };
    },
  });

  const stopStoring = client.getQueryCache().subscribe(async ({ action, query }) => {
    if (action?.type !== 'success' || action.manual || query.meta.passing) return;
    const answer = query.state.data;
    if (await stored.save(answer)) storedAsOf.set(answer.path, answer.askedAt);
    onStored(answer);
  });

  let pending = null;
  let nextTurn = Promise.resolve();

  async function refetch({ changes, everything }) {
    pending = null;
    const filter = {
      predicate: ({ meta }) => everything || (Boolean(meta) && concerns(meta, changes)),
    };
    // An answer that is on its way may be from before the change.
    await client.cancelQueries(filter);
    await client.invalidateQueries(filter);
  }

  /**
   * The only place that invalidates: what the changes concern, or with none everything. The first
   * call acts at once, and all that come during its turn share the next.
   */
  function refresh(changes) {
    if (!pending) {
      const batch = (pending = { changes: [], everything: false });
      batch.done = nextTurn.then(() => refetch(batch));
      nextTurn = batch.done.then(() => new Promise((resolve) => setTimeout(resolve, pauseMs)));
    }
    if (changes) pending.changes.push(...changes);
    else pending.everything = true;
    return pending.done;
  }

  /** Keeps these reads fresh and stored, whether or not a screen shows them. */
  function keep(reads) {
    const paths = new Set(reads.map(({ path }) => path));
    for (const [path, { release }] of standing) {
      if (paths.has(path)) continue;
      release();
      standing.delete(path);
    }
    for (const read of reads) {
      if (standing.has(read.path)) continue;
      standing.set(read.path, {
        read,
        release: new QueryObserver(client, optionsFor(read)).subscribe(() => {}),
      });
    }
  }

  return {
    client,
    state: stored.state,
    optionsFor,
    refresh,
    keep,
    answerTo: (read) => client.getQueryData(keyOf(read.path)),
    standingReads: () => [...standing.values()].map(({ read }) => read),

    /** Whether storage holds what an accepted write did, so that the write itself can go. */
    hasCaughtUp: (write) =>
      [...standing.values()].every(
        ({ read }) =>
          !read.overlay ||
          !concerns(read, write.changes) ||
          storedAsOf.get(read.path) > write.acceptedAt,
      ),

    async load() {
      for (const answer of await stored.load()) {
        sequence.passed(answer.askedAt);
        storedAsOf.set(answer.path, answer.askedAt);
        client.setQueryData(keyOf(answer.path), answer);
      }
    },

    stop() {
      stopStoring();
      keep([]);
      client.clear();
    },
  };
}
