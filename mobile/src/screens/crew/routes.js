import { AssignCrewScreen } from './AssignCrewScreen';
import { AvailabilityScreen } from './AvailabilityScreen';
import { InvitesScreen } from './InvitesScreen';
import { MemberFormScreen } from './MemberFormScreen';
import { MemberScreen } from './MemberScreen';
import { ProposalScreen } from './ProposalScreen';
import { UsualCrewScreen } from './UsualCrewScreen';

export const routes = {
  AssignCrew: {
    load: () => AssignCrewScreen,
    path: 'departures/:departureId/boats/:boatId/crew',
    owner: true,
  },
  UsualCrew: { load: () => UsualCrewScreen, path: 'boats/:id/usual-crew', owner: true },
  Member: { load: () => MemberScreen, path: 'crew/:id' },
  MemberForm: { load: () => MemberFormScreen, path: 'member-form' },
  Availability: { load: () => AvailabilityScreen, path: 'crew/:id/availability' },
  Invites: { load: () => InvitesScreen, path: 'invites', owner: true },
  Proposal: { load: () => ProposalScreen, path: 'proposal', owner: true },
};
