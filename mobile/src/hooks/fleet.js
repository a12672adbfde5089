import * as fleet from '@/services/fleet';
import { online, recordIn, submit, together, useRead } from './behaviours';
import { useDepartures } from './departures';
import { device } from './device';

export const useBoats = () => useRead(fleet.boats());
export const useBoat = (id) => recordIn(useBoats(), id);
export const useBoatUse = (id) => useRead(fleet.boatUse(id));
export const useLogbook = (id, before) => useRead(fleet.logbook(id, before));
export const saveBoat = online(fleet.saveBoat);
export const deleteBoat = online(fleet.deleteBoat);
export const setUsualCrew = online(fleet.setUsualCrew);

/** All that says what each boat is doing in a range of dates. */
export const useFleet = (range) =>
  together({
    boats: useBoats(),
    departures: useDepartures(range),
    downtimes: useRead(fleet.downtimes()),
    faults: useFaults(),
    datedItems: useDatedItems(),
  });

export const useStrandedTrips = () => useRead(fleet.strandedTrips());
export const addDowntime = online(fleet.addDowntime);
export const endDowntime = online(fleet.endDowntime);

export const useReseating = (place, replacementId, enabled) =>
  useRead(fleet.reseating(place, replacementId), { enabled });
export const reseat = online(fleet.reseat);

export const useFaults = () => useRead(fleet.faults());
export const resolveFault = online(fleet.resolveFault);
export const reportFault = (fault, member) =>
  submit({
    kind: 'reportFault',
    args: { ...fault, id: device.newId(), reportedAt: device.now(), memberName: member.name },
  });

export const useDatedItems = () => useRead(fleet.datedItems());
export const useDatedItem = (id) => recordIn(useDatedItems(), id);
export const useDoneItems = (holder) => useRead(fleet.doneItems(holder));
export const saveDatedItem = online(fleet.saveDatedItem);
export const markItemDone = online(fleet.markItemDone);
export const deleteDatedItem = online(fleet.deleteDatedItem);
