import capitalize from 'lodash/capitalize.js';
import { BOAT_TYPES, boatState } from '#domain/fleet/boats.js';
import { count } from '#domain/words.js';
import { Badge, Headline } from '@/components';

export const TYPE_OPTIONS = BOAT_TYPES.map((value) => ({ value, label: capitalize(value) }));

export const BOAT_BADGES = {
  overdue: { tone: 'red', label: 'Overdue' },
  ready: { tone: 'green', label: 'Ready' },
  at_sea: { tone: 'blue', label: 'At sea' },
  cannot_sail: { tone: 'red', label: 'Cannot sail' },
  paper_lapsed: { tone: 'amber', label: 'Out of date' },
  boat_busy: { tone: 'blue', label: 'On a trip' },
  boat_out_of_service: { tone: 'red', label: 'Out of service' },
  boat_inactive: { tone: 'grey', label: 'Inactive' },
};

export const BoatHeadline = ({ boat, fleet }) => (
  <Headline over={`${capitalize(boat.type)} · ${count(boat.capacity, 'seat')}`} name={boat.name}>
    <Badge {...BOAT_BADGES[boatState(boat.id, fleet)]} />
  </Headline>
);
