import { activityChanges, newActivity } from '#domain/departures/schemas.js';
import { CheckField, FormPage, StepperField, Text, TextField } from '@/components';
import { saveActivity, useActivity } from '@/hooks/activities';
import { useSchemaForm } from '@/hooks/form';
import { BoatsField } from '@/components/fleet/BoatsField';
import { recordForm } from '@/components/record-form';

function ActivityForm({ record: activity, navigation }) {
  const form = useSchemaForm({
    schema: activity ? activityChanges : newActivity,
    values: activity ?? { name: '', durationMin: 120, meetingPoint: '', defaultBoatIds: [] },
    save: (values, changed) =>
      saveActivity(activity?.id, activity ? changed : values).then(navigation.goBack),
  });
  return (
    <FormPage form={form} title={activity ? 'Edit activity' : 'New activity'}>
      {activity && (
        <Text kind="aside">Departures that are already scheduled stay as they are.</Text>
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
