import { QueryClient } from '@tanstack/react-query';
import { coalesce } from './coalesce';
import { concerns } from './overlaid';
import { createReadBatches, isFromBefore } from './read-batches';
import { createStoredReads } from './stored-reads';

/**
 * @typedef {object} Read
 * @property {string} path
 * @property {string[]} topics The changes that make it stale.
 * @property {string} [departureId] Narrows its topics to one departure.
 * @property {(body, writes) => *} [overlay] Applies queued writes to it.
 * @property {boolean} [memoryOnly] It is not worth storing.
 */

/** Answers from the server, in memory and in storage. */
export function createReadCache({ companyId, onStored, onRestore, ...setup }) {
  const { policy, send, sequence, now, pauseMs } = setup;
  const client = new QueryClient({
    // Changes, not age, make an answer stale, and "offline" is for the connection to say.
    defaultOptions: {
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
    },
  });
  const queries = client.getQueryCache();
  const keyOf = (path) => [companyId, path];
  const pathOf = (query) => query.queryKey[1];
  const answerAt = (path) => client.getQueryData(keyOf(path));
  const answers = () => queries.getAll().flatMap((query) => query.state.data ?? []);

  let kept = new Map();
  const stored = createStoredReads({ ...setup, isNeeded: (path) => kept.has(path) });
  const storedAsOf = new Map();
  const batches = createReadBatches({ ...setup, answerAt, beforeAnswers: noticeRestore });

  let lastRestore = '';

  /** What the server has lost is known only from the answers held, so none is replaced till then. */
  async function noticeRestore(restoredAt) {
    if (!(restoredAt > lastRestore)) return;
    const outdated = answers().filter(isFromBefore(restoredAt));
    if (outdated.length) await onRestore(outdated);
    lastRestore = restoredAt;
    if (outdated.length) refreshAll();
  }

  async function ask({ path, memoryOnly, departureId }) {
    if (memoryOnly) {
      const askedAt = sequence.next();
      return { path, askedAt, body: await send({ call: `GET ${path}` }), fetchedAt: now() };
    }
    const inView = queries.get(client.defaultQueryOptions({ queryKey: keyOf(path) }).queryHash);
    return batches.ask(path, { background: Boolean(departureId) && !inView?.isActive() });
  }

  const optionsFor = (read) => ({
    queryKey: keyOf(read.path),
    queryFn: () => ask(read),
    meta: read,
    ...(read.memoryOnly && { gcTime: 60_000 }),
  });

  async function store(answer) {
    // With no older copy in storage, nothing there can hide a write that has left the queue.
    if ((await stored.save(answer)) || !stored.has(answer.path))
      storedAsOf.set(answer.path, answer.askedAt);
    onStored(answer);
  }

  function forget(query) {
    query.setState({ data: undefined });
    stored.remove(pathOf(query));
    storedAsOf.set(pathOf(query), sequence.next());
  }

  const stopWatching = queries.subscribe(({ type, action, query }) => {
    if (type === 'observerAdded') batches.hurry(pathOf(query));
    if (!action || action.manual || query.meta?.memoryOnly) return;
    if (action.type === 'success') store(query.state.data);
    if (action.type === 'error' && action.error.status === 404) forget(query);
  });

  // Fetches nothing if a screen has asked meanwhile. A failure stays with its query.
  const fetchKept = (path) =>
    kept.has(path) && client.query(optionsFor(kept.get(path))).catch(() => {});

  const isUnseenManifest = (query) => kept.get(pathOf(query))?.departureId && !query.isActive();

  /** Refetches the manifests whose versions differ from the index's. The rest are as fresh as it. */
  async function compareWith(index) {
    const versions = policy.versionsIn(index.body);
    const { askedAt, fetchedAt, restoredAt } = index;
    await Promise.all(
      queries.findAll({ predicate: isUnseenManifest }).map(async (query) => {
        const path = pathOf(query);
        const held = await fetchKept(path);
        if (!held || held.askedAt >= askedAt) return;
        if (!held.version || held.version !== versions.get(path)) return refetch(query);
        const answer = { ...held, askedAt, fetchedAt, restoredAt };
        client.setQueryData(keyOf(path), answer);
        const isStored = stored.has(path) && storedAsOf.get(path) === held.askedAt;
        if (isStored && held.restoredAt === restoredAt) storedAsOf.set(path, askedAt);
        else await store(answer);
      }),
    );
    onStored(index);
  }

  /** The only place that invalidates. */
  const refetch = coalesce(pauseMs, async (query) => {
    const only = { predicate: (each) => each === query };
    // An answer that is on its way may be from before the change.
    await client.cancelQueries(only);
    const unseen = !query.isActive();
    await client.invalidateQueries(only);
    const answer = unseen && (await fetchKept(pathOf(query)));
    if (answer?.path === policy.versionIndex.path) await compareWith(answer);
  });

  const refetchWhere = (predicate) => Promise.all(queries.findAll({ predicate }).map(refetch));
  const refreshAll = () => refetchWhere((query) => !isUnseenManifest(query));

  return {
    client,
    state: stored.state,
    optionsFor,
    answers,
    answerTo: (read) => answerAt(read.path),
    alwaysCached: () => [...kept.values()],
    giveWay: stored.giveWay,
    refreshAll,

    retryFailed: () =>
      refetchWhere(
        ({ state: { error, fetchStatus } }) => error && !error.isFinal && fetchStatus === 'idle',
      ),

    /** Refetches what the changes concern. It does not wait for manifests that no screen shows. */
    refresh: (changes) =>
      Promise.all(
        queries.getAll().map((query) => {
          const read = query.meta ?? kept.get(pathOf(query));
          if (!read || !concerns(read, changes)) return;
          const fresh = refetch(query);
          return query.isActive() || !read.departureId ? fresh : undefined;
        }),
      ),

    /** Keeps these reads fresh and stored, whether or not a screen shows them. */
    keep(reads) {
      const added = reads.filter(({ path }) => !kept.has(path));
      kept = new Map(reads.map((read) => [read.path, read]));
      added.forEach(({ path }) => fetchKept(path));
      for (const query of lastRestore ? queries.findAll({ type: 'inactive' }) : []) {
        const answer = query.state.data;
        if (answer && !kept.has(answer.path) && isFromBefore(lastRestore)(answer)) forget(query);
      }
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
      const loaded = await stored.load();
      const index = loaded.find(({ path }) => path === policy.versionIndex.path);
      const versions = policy.versionsIn(index?.body ?? []);
      for (const answer of loaded) {
        const { path, version, askedAt } = answer;
        if (version && version === versions.get(path) && index.askedAt > askedAt)
          Object.assign(answer, { askedAt: index.askedAt, fetchedAt: index.fetchedAt });
        sequence.passed(answer.askedAt);
        storedAsOf.set(path, answer.askedAt);
        client.setQueryData(keyOf(path), { restoredAt: null, ...answer });
      }
    },

    stop() {
      stopWatching();
      batches.stop();
      stored.stop();
      kept.clear();
      client.clear();
    },
  };
}
