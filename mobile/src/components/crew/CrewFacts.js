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
  const warnings = roster ? crewWarnings(roster, trip, boat, company) : [];
  if (nobody && names.length === 0 && warnings.length > 0)
    return (
      <Fact tone="amber">{`${nobody}: needs ${boat.minCrew > 1 ? `a captain and ${boat.minCrew - 1} more` : 'a captain'}`}</Fact>
    );
  return (
    <>
      <Fact icon="people-outline">{names.join(', ') || nobody}</Fact>
      {warnings.map(({ message }, index) => (
        <Fact key={index} tone="amber">
          {message}
        </Fact>
      ))}
    </>
  );
}
