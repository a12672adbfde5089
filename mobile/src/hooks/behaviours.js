// Every action has one of three offline behaviours: it reads from the cache, it is queued, or it
// needs a connection and says so.
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';
import { overlaid } from '@/offline/overlaid';
import { device, useWorkspace } from './device';

/** Screens under the one in view neither refetch nor redraw until they are in view again. */
export const InView = createContext(true);

const NO_WRITES = [];
const noSubscription = () => () => {};

export function useWrites(wanted = true) {
  const { state } = useWorkspace().queue;
  const subscribe = use(InView) && wanted ? state.subscribe : noSubscription;
  return useSyncExternalStore(subscribe, () => (wanted ? state.getState().writes : NO_WRITES));
}

/** Reads from the cache. A failed refresh leaves `data` as it was. */
export function useRead(read, options) {
  const { cache } = useWorkspace();
  const {
    data: answer,
    error,
    refetch,
  } = useQuery({ ...cache.optionsFor(read), subscribed: use(InView), ...options }, cache.client);
  const writes = useWrites(Boolean(read.overlay));
  const data = answer && overlaid(read, answer, writes);
  return { data, error, fetchedAt: answer?.fetchedAt, retry: refetch };
}

/** A read's result with other data, worked out from its own once that is there. */
export const derived = (result, derive) => ({
  ...result,
  data: result.data && derive(result.data),
});

/** One record of a list. An id that is not in it is an error, not an endless wait. */
export function recordIn(result, id) {
  const data = result.data?.find((record) => record.id === id);
  const missing = result.data && !data ? new Error('That record does not exist.') : null;
  return { ...result, data, error: result.error ?? missing };
}

/** Several results as one, whose data has theirs under the same names once all are there. */
export function together(results) {
  const entries = Object.entries(results);
  const all = Object.values(results);
  return {
    data: all.every(({ data }) => data)
      ? Object.fromEntries(entries.map(([name, { data }]) => [name, data]))
      : undefined,
    error: all.find(({ error }) => error)?.error,
    fetchedAt: all.map(({ fetchedAt }) => fetchedAt).sort()[0],
    retry: () => Promise.all(all.map(({ retry }) => retry())),
  };
}

export const workspace = () => device.state.getState().workspace;

/** Queued. Gives the write, whose `state` says how far it has come. */
export const submit = (draft, replacesId) => workspace().submit(draft, replacesId);
export const queued = (kind) => (args) => submit({ kind, args });

/** Needs a connection. Gives the reply once this device's lists show the change. */
export const online =
  (requestFor) =>
  async (...args) => {
    const request = requestFor(...args);
    if (request.changes.length === 0 || !workspace()) return device.send(request);
    const reply = await workspace().sendChange(request);
    await workspace()?.cache.refresh(request.changes);
    return reply;
  };
