import { activityChanges, newActivity } from '#domain/departures/schemas.js';
import { count } from '#domain/words.js';
import { CheckField, FormPage, StepperField, Text, TextField } from '@/components';
import { saveActivity, useActivity } from '@/hooks/activities';
import { chooseTrips, listTripChoices } from '@/hooks/departure-changes';
import { ask } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';
import { BoatsField } from '@/components/fleet/BoatsField';
import { recordForm } from '@/components/record-form';

/** The scheduled trips that are to move with the activity's meeting point, if the Owner wants that. */
async function tripsToMove({ id, meetingPoint }) {
  const trips = (await listTripChoices({ activityId: id })).filter(
    (trip) => trip.meetingPoint === meetingPoint,
  );
  const wanted =
    trips.length > 0 &&
    (await ask({
      title: `Change the meeting point of ${count(trips.length, 'scheduled trip')} too?`,
      body: 'Their tickets change, and their guests are told. You see a preview first.',
      yes: 'Preview the change',
      no: 'Only new trips',
    }));
  return wanted ? trips.map((trip) => trip.id) : [];
}

function ActivityForm({ record: activity, navigation }) {
  const form = useSchemaForm({
    schema: activity ? activityChanges : newActivity,
    values: activity ?? { name: '', durationMin: 120, meetingPoint: '', defaultBoatIds: [] },
    async save(values, changed) {
      await saveActivity(activity?.id, activity ? changed : values);
      const { meetingPoint } = changed;
      const departureIds =
        activity && meetingPoint ? await tripsToMove(form.formState.defaultValues) : [];
      if (departureIds.length === 0) return navigation.goBack();
      chooseTrips(departureIds);
      navigation.replace('ChangePreview', { kind: 'meeting-point', meetingPoint });
    },
  });
  return (
    <FormPage form={form} title={activity ? 'Edit activity' : 'New activity'}>
      {activity && (
        <Text kind="aside">Scheduled departures keep their name, length and boats.</Text>
      )}
      <TextField form={form} name="name" label="Name" />
      <StepperField
        form={form}
        name="durationMin"
        label="Duration in minutes"
        least={15}
        most={1440}
        step={15}
      />
      <TextField form={form} name="meetingPoint" label="Meeting point" />
      <BoatsField form={form} name="defaultBoatIds" label="Default boats" />
      {activity && (
        <CheckField
          form={form}
          name="retired"
          label="Retired"
          detail="No new departures can be added"
        />
      )}
    </FormPage>
  );
}

export const ActivityFormScreen = recordForm('Edit activity', useActivity, ActivityForm);
