// Lists as they will be once queued writes have reached the server.
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';

const unrefused = (writes, ...kinds) =>
  writes.filter((write) => kinds.includes(write.kind) && !write.refusal);

export function overlayFaults(faults, writes) {
  const reported = unrefused(writes, 'fault').map(({ fault, state }) => ({
    ...fault,
    pending: state === 'waiting',
  }));
  return unionBy(faults, reported, 'id');
}

const absenceKey = ({ memberId, date, fromTime, toTime }) =>
  [memberId, date, fromTime, toTime].join();

export function overlayDaysOff(daysOff, writes) {
  let absences = daysOff;
  for (const { kind, body } of unrefused(writes, 'mark-days', 'clear-days')) {
    const { dates, ...absence } = body;
    absences =
      kind === 'mark-days'
        ? unionBy(
            dates.map((date) => ({ ...absence, date })),
            absences,
            absenceKey,
          )
        : absences.filter(
            ({ memberId, date }) => memberId !== body.memberId || !dates.includes(date),
          );
  }
  return sortBy(absences, 'date');
}

export function overlayMembers(members, writes) {
  const latest = new Map(
    unrefused(writes, 'weekly-days').map((write) => [write.memberId, write.body.weekdays]),
  );
  return members.map((member) => ({
    ...member,
    weeklyDaysOff: latest.get(member.id) ?? member.weeklyDaysOff,
  }));
}

export const overlayRota = (rota, writes) => ({
  ...rota,
  members: overlayMembers(rota.members, writes),
  unavailability: overlayDaysOff(rota.unavailability, writes),
});
