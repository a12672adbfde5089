import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { writeKinds } from '@/writes';
import { submit, useWrites } from './behaviours';
import { device, useSession, useWorkspace } from './device';

export const useReachable = () => useStore(device.connection.state, (state) => state.reachable);

/** The one state behind the connection notice and the screen of waiting changes. */
export function useSync() {
  const { queue, catchUp } = useWorkspace();
  const { company } = useSession();
  const writes = useWrites();
  const failingIds = useStore(queue.state, (state) => state.failing);
  const waiting = writes.filter((write) => write.state === 'waiting');
  return {
    reachable: useReachable(),
    storageFailed: useStore(queue.state, (state) => state.storageFailed),
    unreadable: useStore(queue.state, (state) => state.unreadable),
    waiting,
    failing: waiting.filter(({ id }) => failingIds.includes(id)),
    refused: writes.filter((write) => write.state === 'refused'),
    describe: (write) => writeKinds.described(write, company),
    syncNow: catchUp,
    retry: (write) => submit(write, write.id),
    dismiss: queue.remove,
  };
}

/** Why the queue's last try failed. */
export const useQueueDelay = () => useStore(useWorkspace().queue.state, (state) => state.delay);

/** What became of the work of sign-ins that have ended on this device. */
export function useEndedSessions() {
  const { endedSessions, expired } = useStore(device.state);
  const { sessions } = useStore(endedSessions.state);
  return { sessions, expired, dismiss: endedSessions.dismiss };
}

const CAUSES = {
  at_sea: 'boat at sea',
  boat_full: 'boat full',
  boat_out_of_service: 'boat out of service',
  departure_closed: 'trip closed',
  guests_aboard: 'guests aboard',
  plan_limit: 'plan limit',
  server_restored: 'server restored',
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
