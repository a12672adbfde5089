import { crewOf } from '#domain/crew/roster.js';
import { crewWarnings } from '#domain/crew/warnings.js';
import { Fact } from '@/components';
import { useNames, useWorksAlone } from '@/hooks/crew';
import { useSession } from '@/hooks/device';

/** Who is on a boat for a trip and, given a roster, what is wrong with that. */
export function CrewFacts({ trip, boat, roster }) {
  const { company } = useSession();
  const nameOf = useNames();
  const nobody = useWorksAlone() ? null : 'No crew assigned';
  const names = crewOf(boat).map((id) => nameOf(id) + (id === boat.captainId ? ' (captain)' : ''));
  return (
    <>
      <Fact icon="people-outline">{names.join(', ') || nobody}</Fact>
      {roster &&
        crewWarnings(roster, trip, boat, company).map(({ message }, index) => (
          <Fact key={index} tone="amber">
            {message}
          </Fact>
        ))}
    </>
  );
}
