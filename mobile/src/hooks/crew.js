import { useMemo } from 'react';
import { buildRoster, isOnePerson } from '#domain/crew/roster.js';
import { KEPT_DAYS } from '#domain/time.js';
import * as crew from '@/services/crew';
import { online, queued, recordIn, useRead } from './behaviours';
import { useKeptDays } from './departures';

export const useMembers = () => useRead(crew.members());
export const useMember = (id) => recordIn(useMembers(), id);
export const saveMember = online(crew.saveMember);
export const saveOwnDetails = online(crew.saveOwnDetails);
export const removeMember = online(crew.removeMember);

/** Gives a function from a member's id to their name. */
export function useNames() {
  const { data } = useMembers();
  return (id) => data?.find((member) => member.id === id)?.name ?? '…';
}

export const useWorksAlone = () => isOnePerson(useMembers().data ?? []);

export const useInvites = () => useRead(crew.invites());
export const addInvite = online(crew.addInvite);
export const revokeInvite = online(crew.revokeInvite);

/** A rota that covers at least the range, with its `roster`. */
export function useRota(range) {
  const result = useKeptDays(
    { kept: crew.rota(), days: KEPT_DAYS.rota, ranged: crew.rota(range) },
    range,
  );
  const { data: rota } = result;
  return { ...result, data: useMemo(() => rota && { ...rota, roster: buildRoster(rota) }, [rota]) };
}

export const useRotaFor = (trip) => useRota({ from: trip.date, to: trip.endDate });

export const useProposal = (range) => useRead(crew.proposal(range), { gcTime: 0 });
export const applyProposal = online(crew.applyProposal);
export const setCrew = online(crew.setCrew);

export const useRosteredTrips = (memberId) => useRead(crew.rosteredTrips(memberId));
export const useDaysOff = (memberId) => useRead(crew.daysOff(memberId));
export const markDaysOff = queued('markDaysOff');
export const clearDaysOff = queued('clearDaysOff');
export const setWeeklyDaysOff = queued('weeklyDaysOff');
