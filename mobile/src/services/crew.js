import { applyWrites } from '@/writes';
import { invalidating, read, within } from './requests';

const change = invalidating('member');
const invite = invalidating('invite');
const assign = invalidating('departure');

const overlayMembers = (list, writes) => applyWrites('members', list, writes);
const overlayDaysOff = (list, writes) => applyWrites('daysOff', list, writes);
const overlayRota = (body, writes) => ({
  ...body,
  members: overlayMembers(body.members, writes),
  unavailability: overlayDaysOff(body.unavailability, writes),
});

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
