import capitalize from 'lodash/capitalize.js';
import { absenceHours, absencesOn } from '#domain/crew/roster.js';
import { runsOn } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Badge, Headline } from '@/components';
import { useNow, useSession } from '@/hooks/device';

export const roleOptions = (roles) => roles.map((value) => ({ value, label: capitalize(value) }));

export const asHours = (minutes) => Number((minutes / 60).toFixed(1));

function stateToday(person, today, now) {
  if (!person.active) return { label: 'Removed' };
  const trips = person.duties.map(({ trip }) => trip).filter((trip) => runsOn(trip, today));
  const [absence] = absencesOn(person, today);
  if (absence) return { tone: 'amber', label: `Off ${absenceHours(absence)}` };
  if (trips.some((trip) => trip.startAt <= now && now < trip.endAt))
    return { tone: 'blue', label: 'On a trip' };
  return trips.length
    ? { tone: 'blue', label: `${count(trips.length, 'trip')} today` }
    : { tone: 'green', label: 'Free today' };
}

export const MemberHeadline = ({ person }) => (
  <Headline over={capitalize(person.role) + (person.email ? '' : ' · no login')} name={person.name}>
    <Badge {...stateToday(person, useSession().today, useNow())} />
  </Headline>
);
