import { count } from '#domain/words.js';
import { overlayDaysOff, overlayMembers, overlayRota } from '@/offline/list-overlays';
import { invalidating, read, within } from './requests';

const change = invalidating('member');
const invite = invalidating('invite');
const assign = invalidating('departure');

export const members = () =>
  read('/members?include=removed', ['member'], { overlay: overlayMembers });
export const saveMember = (id, body) => change(id ? `PATCH /members/${id}` : 'POST /members', body);
export const saveOwnDetails = (body) => change('PATCH /me', body);
export const removeMember = (id) => change(`DELETE /members/${id}`);

export const invites = () => read('/invite-codes', ['invite', 'member'], { memoryOnly: true });
export const addInvite = (body) => invite('POST /invite-codes', body);
export const revokeInvite = (id) => invite(`DELETE /invite-codes/${id}`);

/** With no range, the week ahead that every device keeps. */
export const rota = (range) =>
  read(`/rota${range ? within(range) : ''}`, ['departure', 'member', 'boat', 'upkeep'], {
    overlay: overlayRota,
  });
// No topics: a proposal holds still while the Owner reviews it.
export const proposal = (range) => read(`/rota/proposal${within(range)}`, [], { memoryOnly: true });
export const applyProposal = (assignments) => assign('POST /rota/assignments', { assignments });
export const setCrew = ({ departureId, boatId }, body) =>
  assign(`PUT /departures/${departureId}/boats/${boatId}/crew`, body, departureId);

export const rosteredTrips = (id) => read(`/members/${id}/trips`, ['departure']);
export const daysOff = (id) =>
  read(`/members/${id}/unavailability`, ['member'], {
    overlay: (list, writes) =>
      overlayDaysOff(list, writes).filter(({ memberId }) => memberId === id),
  });

export const markDaysOff = (body) => ({
  ...change('POST /unavailability/mark', body),
  kind: 'mark-days',
  label: `Mark ${count(body.dates.length, 'day')} unavailable`,
});

export const clearDaysOff = (body) => ({
  ...change('POST /unavailability/clear', body),
  kind: 'clear-days',
  label: `Mark ${count(body.dates.length, 'day')} available`,
});

export const setWeeklyDaysOff = (memberId, weekdays) => ({
  ...change(`PUT /members/${memberId}/weekly-days-off`, { weekdays }),
  kind: 'weekly-days',
  label: 'Set regular days off',
  memberId,
});
