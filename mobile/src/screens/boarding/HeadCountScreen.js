import { useWatch } from 'react-hook-form';
import { countProblem, latestCount, tally } from '#domain/boarding/aboard.js';
import { LEG_NAMES } from '#domain/boarding/manifest-text.js';
import { crewOf } from '#domain/crew/roster.js';
import { headCount } from '#domain/boarding/schemas.js';
import { count } from '#domain/words.js';
import { Callout, Figures, FormPage, StepperField } from '@/components';
import { countHeads } from '@/hooks/boarding';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';
import { tripBoatScreen } from '@/components/departures/with-manifest';

const PROBLEMS = { over_capacity: 'Above capacity', count_differs: 'The counts differ' };

const recordsAnyway = ({ kind, detail }) =>
  ask({
    title: PROBLEMS[kind],
    body: `${detail}. The Owner will be told.`,
    yes: 'Record it',
    no: 'Count again',
    danger: true,
  });

function HeadCount({ manifest, departure, boat, params: { leg }, navigation }) {
  const { member } = useSession();
  const { aboard, toCome } = tally(manifest, boat.boatId);
  const castOff = latestCount(manifest.headCounts, boat.boatId, 'out');
  const returning = leg === 'back' && castOff;
  const problemWith = (values) => countProblem({ ...values, leg }, boat, castOff);

  const form = useSchemaForm({
    schema: headCount,
    values: returning
      ? { guests: castOff.guests, crew: castOff.crew }
      : { guests: aboard, crew: crewOf(boat).length || boat.minCrew },
    async save(values) {
      const doubt = problemWith(values);
      if (doubt && !(await recordsAnyway(doubt))) return;
      await countHeads({ departure, boat, member }, { ...values, leg });
      navigation.goBack();
    },
  });
  const counted = useWatch({ control: form.control });
  const problem = problemWith(counted);

  return (
    <FormPage
      form={form}
      title={LEG_NAMES[leg]}
      subtitle={`${boat.name}, ${departure.time}`}
      saveLabel="Record the count"
    >
      <Figures
        figures={
          returning
            ? { 'Guests out': castOff.guests, 'Crew out': castOff.crew }
            : { 'Checked in': aboard, 'To come': toCome, Seats: boat.capacity }
        }
      />
      <StepperField form={form} name="guests" label="Guests counted" least={0} most={999} />
      <StepperField form={form} name="crew" label="Crew counted" least={0} most={99} />
      {problem && <Callout tone="red" title={PROBLEMS[problem.kind]} detail={problem.detail} />}
      {!returning && counted.guests !== aboard && (
        <Callout detail={`The manifest has ${count(aboard, 'guest')} checked in.`} />
      )}
    </FormPage>
  );
}

export const HeadCountScreen = tripBoatScreen('Head count', HeadCount);
