import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { writeKinds } from '@/writes';
import { submit, useWrites } from './behaviours';
import { device, useSession, useWorkspace } from './device';

export const useReachable = () => useStore(device.connection.state, (state) => state.reachable);

/** The one state behind the connection notice and the screen of waiting changes. */
export function useSync() {
  const { queue, cache, catchUp } = useWorkspace();
  const { company } = useSession();
  const writes = useWrites();
  const queueFailed = useStore(queue.state, (state) => state.storageFailed);
  const cacheFailed = useStore(cache.state, (state) => state.unstored.length > 0);
  return {
    reachable: useReachable(),
    storageFailed: queueFailed || cacheFailed,
    waiting: writes.filter((write) => write.state === 'waiting'),
    refused: writes.filter((write) => write.state === 'refused'),
    describe: (write) => writeKinds.described(write, company),
    syncNow: catchUp,
    retry: (write) => submit(write, write.id),
    dismiss: queue.remove,
  };
}

const CAUSES = {
  boat_full: 'boat full',
  boat_out_of_service: 'boat out of service',
  departure_closed: 'trip closed',
  plan_limit: 'plan limit',
};

export const notSaved = ({ code }) => (CAUSES[code] ? `Not saved — ${CAUSES[code]}` : 'Not saved');

/** Whether writes have waited long enough to mention, so that a quick one does not jolt the screen. */
export function useSlowWrites(waiting) {
  const [slow, setSlow] = useState(false);
  const any = waiting.length > 0;
  useEffect(() => {
    const timer = setTimeout(() => setSlow(any), any ? 1500 : 0);
    return () => clearTimeout(timer);
  }, [any]);
  return any && slow;
}
