import { crewWarnings } from '#domain/crew/warnings.js';
import { crewOf } from '#domain/crew/roster.js';
import { Fact } from '@/components';
import { useNames } from '@/hooks/crew';

/** Who is on a boat for a trip and, given a roster, what is wrong with that. */
export function CrewFacts({ trip, boat, roster }) {
  const nameOf = useNames();
  const names = crewOf(boat).map((id) => nameOf(id) + (id === boat.captainId ? ' (captain)' : ''));
  return (
    <>
      <Fact icon="people-outline">{names.join(', ') || 'No crew assigned'}</Fact>
      {roster &&
        crewWarnings(roster, trip, boat).map(({ message }, index) => (
          <Fact key={index} tone="amber">
            {message}
          </Fact>
        ))}
    </>
  );
}
