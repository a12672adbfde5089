import { boatCrew } from '#domain/crew/schemas.js';
import { FormPage, Loaded, Text } from '@/components';
import { useMembers } from '@/hooks/crew';
import { setUsualCrew, useBoat } from '@/hooks/fleet';
import { useSchemaForm } from '@/hooks/form';
import { recordForm } from '@/components/record-form';
import { CrewPicker } from './CrewPicker';

function UsualCrew({ record: boat, navigation }) {
  const form = useSchemaForm({
    schema: boatCrew,
    values: { captainId: boat.usualCaptainId, deckhandIds: boat.usualDeckhandIds },
    save: (crew) => setUsualCrew(boat.id, crew).then(navigation.goBack),
  });
  return (
    <FormPage form={form} title="Usual crew" subtitle={boat.name}>
      <Text kind="aside">
        They are put on this boat’s new trips when they are free, and come first when gaps are
        filled.
      </Text>
      <Loaded of={useMembers()}>
        {(members) => <CrewPicker form={form} people={members.filter(({ active }) => active)} />}
      </Loaded>
    </FormPage>
  );
}

export const UsualCrewScreen = recordForm('Usual crew', useBoat, UsualCrew);
