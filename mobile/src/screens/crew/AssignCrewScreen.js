import { personWarnings } from '#domain/crew/warnings.js';
import { activePeople } from '#domain/crew/roster.js';
import { boatCrew } from '#domain/crew/schemas.js';
import { tripName } from '#domain/words.js';
import { Fact, FormPage, LoadedPage } from '@/components';
import { setCrew, useRotaFor } from '@/hooks/crew';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';
import { tripBoatScreen } from '@/components/departures/with-manifest';
import { CrewPicker } from './CrewPicker';

function Assigning({ departure: trip, boat, roster, params, navigation }) {
  const { company } = useSession();
  const stillCrew = (id) => roster.get(id)?.active;
  const form = useSchemaForm({
    schema: boatCrew,
    values: {
      captainId: stillCrew(boat.captainId) ? boat.captainId : null,
      deckhandIds: boat.deckhandIds.filter(stillCrew),
    },
    async save(crew) {
      try {
        await setCrew(params, crew);
      } catch (error) {
        if (!error.warnings?.length) throw error;
        const body = error.warnings.map(({ message }) => `${message}.`).join('\n');
        if (!(await ask({ title: 'Crew warning', body, yes: 'Assign anyway' }))) return;
        await setCrew(params, { ...crew, confirm: true });
      }
      navigation.goBack();
    },
  });
  return (
    <FormPage form={form} title={`Crew for ${boat.name}`} subtitle={tripName(trip, company)}>
      <Fact icon="people-outline">{`Needs at least ${boat.minCrew}, the captain included.`}</Fact>
      <CrewPicker
        form={form}
        people={activePeople(roster)}
        warningsFor={(person, post) => personWarnings(person, { trip, boat, post }, company)}
      />
    </FormPage>
  );
}

const AssignCrew = (props) => (
  <LoadedPage loaded={useRotaFor(props.departure)} title="Assign crew">
    {({ roster }) => <Assigning {...props} roster={roster} />}
  </LoadedPage>
);

export const AssignCrewScreen = tripBoatScreen('Assign crew', AssignCrew);
