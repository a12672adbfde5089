import capitalize from 'lodash/capitalize.js';
import { BOAT_TYPES, boatState } from '#domain/fleet/boats.js';
import { count } from '#domain/words.js';
import { Badge, Headline } from '@/components';
import { useNow } from '@/hooks/device';

export const TYPE_OPTIONS = BOAT_TYPES.map((value) => ({ value, label: capitalize(value) }));

const STATES = {
  ready: { tone: 'green', label: 'Ready' },
  on_trip: { tone: 'blue', label: 'On a trip' },
  out_of_service: { tone: 'red', label: 'Out of service' },
  inactive: { tone: 'grey', label: 'Inactive' },
};

export const BoatHeadline = ({ boat, fleet }) => (
  <Headline over={`${capitalize(boat.type)} · ${count(boat.capacity, 'seat')}`} name={boat.name}>
    <Badge {...STATES[boatState(boat, fleet, useNow())]} />
  </Headline>
);
