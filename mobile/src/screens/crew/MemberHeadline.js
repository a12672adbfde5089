import capitalize from 'lodash/capitalize.js';
import { hasLeft, isAtSea } from '#domain/boarding/sailings.js';
import { absenceHours, absencesOn, dutiesOn } from '#domain/crew/roster.js';
import { count } from '#domain/words.js';
import { Badge, Headline } from '@/components';
import { useNow, useSession } from '@/hooks/device';

export const roleOptions = (roles) => roles.map((value) => ({ value, label: capitalize(value) }));

export const asHours = (minutes) => Number((minutes / 60).toFixed(1));

function stateToday(person, { today, company }, now) {
  if (!person.active) return { label: 'Removed' };
  const duties = dutiesOn(person, today);
  if (person.duties.some(({ boat }) => isAtSea(boat))) return { tone: 'blue', label: 'At sea' };
  const [absence] = absencesOn(person, today);
  if (absence) return { tone: 'amber', label: `Off ${absenceHours(absence, company)}` };
  if (duties.some(({ trip, boat }) => !hasLeft(boat) && trip.startAt <= now && now < trip.endAt))
    return { tone: 'blue', label: 'On a trip' };
  return duties.length
    ? { tone: 'blue', label: `${count(duties.length, 'trip')} today` }
    : { tone: 'green', label: 'Free today' };
}

export const MemberHeadline = ({ person }) => (
  <Headline over={capitalize(person.role) + (person.email ? '' : ' · no login')} name={person.name}>
    <Badge {...stateToday(person, useSession(), useNow())} />
  </Headline>
);
