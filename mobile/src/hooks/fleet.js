import { sailingsFrom } from '#domain/boarding/sailings.js';
import { boatObstacle } from '#domain/fleet/obstacles.js';
import * as fleet from '@/services/fleet';
import { derived, online, recordIn, submit, together, useRead } from './behaviours';
import { useAtSea } from './boarding';
import { useDepartures } from './departures';
import { device, useNow, useSession } from './device';

export const useBoats = () => useRead(fleet.boats());
export const useBoat = (id) => recordIn(useBoats(), id);
export const useBoatUse = (id) => useRead(fleet.boatUse(id));
export const useComingTrips = (id, after) => useRead(fleet.comingTrips(id, after));
export const countComingTrips = async (id) =>
  (await device.send({ call: `GET ${fleet.boatUse(id).path}` })).comingCount;
export const saveBoat = online(fleet.saveBoat);
export const deleteBoat = online(fleet.deleteBoat);
export const setUsualCrew = online(fleet.setUsualCrew);

/** A page that 0.1.0 cached has head counts but no sailings. */
function withSailings(trip, boatId) {
  if (trip.sailings) return trip;
  const headCounts = trip.headCounts
    .filter((count) => count.boatId === boatId)
    .map((count) => ({ ...count, id: count.leg + count.countedAt }));
  const sailings = sailingsFrom({ departure: trip, headCounts, stepsAshore: [] });
  return { ...trip, sailings: sailings.map((sailing) => ({ ...sailing, problems: [] })) };
}

export const useLogbook = (id, before) =>
  derived(useRead(fleet.logbook(id, before)), (trips) =>
    trips.map((trip) => withSailings(trip, id)),
  );

/** Whether there is a boat to swap this one for. */
export const useHasOtherBoats = (boatId) =>
  Boolean(useBoats().data?.some(({ id, active }) => active && id !== boatId));

/** The Fleet that boatObstacle asks, for trips in a range of dates. */
export function useFleet(range) {
  const { company } = useSession();
  const now = useNow();
  const { data: atSea = [] } = useAtSea();
  const reads = together({
    boats: useBoats(),
    departures: useDepartures(range),
    downtimes: useRead(fleet.downtimes()),
    faults: useRead(fleet.faults()),
    datedItems: useDatedItems(),
  });
  return derived(reads, (lists) => ({ ...lists, atSea, company, now }));
}

/** The Fleet around a trip, or today's while there is no trip yet. */
export function useFleetFor(trip) {
  const { today } = useSession();
  return useFleet({ from: trip?.date ?? today, to: trip?.endDate ?? today });
}

/** Gives a function from a boat's id to its gravest Obstacle for the trip, or null. */
export function useBoatObstacles(trip) {
  const { data } = useFleetFor(trip);
  return (boatId) => (trip && data ? boatObstacle(boatId, trip, data) : null);
}

export const useStrandedBoats = () => useRead(fleet.strandedBoats());
export const useStrandedTrips = (boatId) => useRead(fleet.strandedTrips(boatId));
export const addDowntime = online(fleet.addDowntime);
export const endDowntime = online(fleet.endDowntime);

export const useReseating = (place, replacementId) =>
  useRead(fleet.reseating(place, replacementId));
export const reseat = online(fleet.reseat);
export const useBoatReseating = (id) => useRead(fleet.boatReseating(id), { gcTime: 0 });
export const reseatBoat = online(fleet.reseatBoat);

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
