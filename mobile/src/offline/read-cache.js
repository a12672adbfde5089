import { QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { concerns } from './overlaid';
import { createStoredReads } from './stored-reads';
import { coalesce } from './coalesce';

// A phone opens five or six connections to a server. The rest stay free for writes and screens.
const BACKGROUND_REQUESTS = 3;

/**
 * Answers from the server, in memory and in storage. A read is `{ path, topics }`, perhaps with a
 * `departureId` that narrows its topics, an `overlay`, and `memoryOnly` if it is not worth storing.
 */
export function createReadCache({ companyId, storage, send, sequence, now, pauseMs, onStored }) {
  const client = new QueryClient({
    // Changes, not age, make an answer stale, and "offline" is for the connection to say.
    defaultOptions: {
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
    },
  });
  const queries = client.getQueryCache();
  const keyOf = (path) => [companyId, path];
  let kept = new Map();
  const stored = createStoredReads({ storage, isNeeded: (path) => kept.has(path) });
  const storedAsOf = new Map();
  const inBackground = pLimit(BACKGROUND_REQUESTS);

  async function ask({ path }) {
    const askedAt = sequence.next();
    return { path, askedAt, body: await send({ call: `GET ${path}` }), fetchedAt: now() };
  }

  const optionsFor = (read) => ({
    queryKey: keyOf(read.path),
    queryFn: () => ask(read),
    meta: read,
    ...(read.memoryOnly && { gcTime: 60_000 }),
  });

  const stopStoring = queries.subscribe(async ({ action, query }) => {
    if (action?.type !== 'success' || action.manual || query.meta.memoryOnly) return;
    const answer = query.state.data;
    if (await stored.save(answer)) storedAsOf.set(answer.path, answer.askedAt);
    onStored(answer);
  });

  // Fetches nothing if a screen has asked meanwhile. A failure stays with its query.
  const fetchKept = (read) => kept.has(read.path) && client.query(optionsFor(read)).catch(() => {});
  // Manifests are too many to ask for at once on a weak signal.
  const keepFresh = (read) => (read.departureId ? inBackground(fetchKept, read) : fetchKept(read));

  const keptRead = ({ queryKey: [, path] }) => kept.get(path);

  /** The only place that invalidates. */
  const refetch = coalesce(pauseMs, async (query) => {
    const only = { predicate: (each) => each === query };
    // An answer that is on its way may be from before the change.
    await client.cancelQueries(only);
    const unseen = !query.isActive() && keptRead(query);
    await client.invalidateQueries(only);
    if (unseen) await keepFresh(unseen);
  });

  const refetchWhere = (predicate) => Promise.all(queries.findAll({ predicate }).map(refetch));

  return {
    client,
    state: stored.state,
    optionsFor,
    answerTo: (read) => client.getQueryData(keyOf(read.path)),
    alwaysCached: () => [...kept.values()],

    refreshAll: () => refetchWhere(() => true),

    retryFailed: () =>
      refetchWhere(
        ({ state: { error, fetchStatus } }) => error && !error.isFinal && fetchStatus === 'idle',
      ),

    /** Refetches what the changes concern. It does not wait for manifests that no screen shows. */
    refresh: (changes) =>
      Promise.all(
        queries.getAll().map((query) => {
          const read = query.meta ?? keptRead(query);
          if (!read || !concerns(read, changes)) return;
          const fresh = refetch(query);
          return query.isActive() || !read.departureId ? fresh : undefined;
        }),
      ),

    /** Keeps these reads fresh and stored, whether or not a screen shows them. */
    keep(reads) {
      const added = reads.filter(({ path }) => !kept.has(path));
      kept = new Map(reads.map((read) => [read.path, read]));
      added.forEach(keepFresh);
    },

    /** Whether storage holds what an accepted write did, so that the write itself can go. */
    hasCaughtUp: (write) =>
      [...kept.values()].every(
        (read) =>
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
      kept.clear();
      client.clear();
    },
  };
}
