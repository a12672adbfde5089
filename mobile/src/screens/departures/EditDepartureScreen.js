import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { departureChanges } from '#domain/departures/schemas.js';
import { minutesOf } from '#domain/time.js';
import { FormPage, TextField } from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { BoatsField } from '@/components/fleet/BoatsField';
import { editDeparture } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { useSchemaForm } from '@/hooks/form';
import { agreeToEdits, EditChecks } from './changes/one-trip';
import { finishChange } from './changes/outcome';
import { PrivateField, StartFields, useTypedSpan } from './form-parts';

function EditDeparture({ departure, navigation }) {
  const { server } = useSession();
  // Only what differs from these is sent, so that another Owner's edit meanwhile survives.
  const [opened] = useState({
    ...pick(departure, 'date', 'time', 'meetingPoint'),
    private: Boolean(departure.private),
    boatIds: departure.boats.map(({ boatId }) => boatId),
  });
  function editsIn(values) {
    const edits = pickBy(values, (value, name) => !isEqual(value, opened[name]));
    return isEmpty(edits) ? undefined : edits;
  }

  const form = useSchemaForm({
    schema: departureChanges,
    values: opened,
    async save(values) {
      const edits = editsIn(values);
      if (!edits) return navigation.goBack();
      if (await agreeToEdits(departure, edits, { title: 'Change this departure?', server }))
        finishChange(navigation, await editDeparture(departure.id, edits), 'Departure saved');
    },
  });
  const draft = useWatch({ control: form.control });
  const span = useTypedSpan(draft, minutesOf(departure));

  return (
    <FormPage form={form} title="Edit departure" subtitle={departure.activityName}>
      <StartFields form={form} span={span} />
      <BoatsField
        form={form}
        name="boatIds"
        label="Boats"
        trip={span && { ...span, id: departure.id }}
      />
      <TextField form={form} name="meetingPoint" label="Meeting point" />
      <PrivateField form={form} />
      <EditChecks
        form={form}
        departure={departure}
        edits={editsIn(departureChanges.safeParse(draft).data)}
      />
    </FormPage>
  );
}

export const EditDepartureScreen = departureScreen('Edit departure', EditDeparture);
