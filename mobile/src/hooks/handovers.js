import * as handovers from '@/services/handovers';
import { online, useRead, workspace } from './behaviours';
import { device, useSession } from './device';

export const useHandovers = () => useRead(handovers.list(), { enabled: useSession().owner });

export const dismissHandover = online(handovers.dismiss);

/** Accepts the writes in order, and gives how many of them the server refused. */
export async function acceptHandovers(writes) {
  let refused = 0;
  for (const { id } of writes) {
    await device.send(handovers.accept(id)).catch((error) => {
      if (!error.isFinal) throw error;
      refused++;
    });
  }
  await workspace()?.cache.refresh([{ topic: 'handover' }]);
  return refused;
}
