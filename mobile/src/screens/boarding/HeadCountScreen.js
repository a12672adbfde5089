import findKey from 'lodash/findKey.js';
import mapValues from 'lodash/mapValues.js';
import range from 'lodash/range.js';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { tally } from '#domain/boarding/aboard.js';
import { peopleCounted } from '#domain/boarding/lists/passengers.js';
import { countProblems } from '#domain/boarding/problems.js';
import { LEG_NAMES, sailingOf } from '#domain/boarding/sailings.js';
import { headCount } from '#domain/boarding/schemas.js';
import { crewOf } from '#domain/crew/roster.js';
import { formatTime, formatTimeOf } from '#domain/time.js';
import {
  Callout,
  Chips,
  Empty,
  Fact,
  Field,
  Figures,
  FormPage,
  Page,
  StepperField,
} from '@/components';
import { NumberKeys } from '@/components/boarding/NumberKeys';
import { departureScreen } from '@/components/departures/with-manifest';
import { countHeads, recount } from '@/hooks/boarding';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';
import { boatsOf } from './manifest-rows';
import { useShort } from './use-short';

const PROBLEM_TITLES = {
  over_capacity: 'Above capacity',
  count_differs: 'The counts differ',
  checkins_differ: 'Not the number checked in',
};
const KEYPAD = { keys: [...range(1, 10), 'Clear', 0], columns: 3 };
const SHORT_KEYPAD = { keys: [...range(1, 10), 0, 'Clear'], columns: 4 };
const CREW = [...range(1, 21), 0].map((value) => ({ value, label: String(value) }));

// A blank is refused at the foot of the form. Beside its field, the message would shift the keypad.
const countOrBlank = z.object(mapValues(headCount.shape, (field) => field.or(z.literal(''))));

const confirmProblems = (problems) =>
  problems.length === 0 ||
  ask({
    title: PROBLEM_TITLES[problems[0].kind],
    body: `${problems.map(({ detail }) => detail).join('. ')}. The Owner will be told.`,
    yes: 'Record it',
    no: 'Count again',
    danger: true,
  });

/** Spares wet hands the phone's own keyboard. A number that was not keyed here is typed over. */
function Keypad({ form }) {
  const keyed = useRef();
  const layout = useShort() ? SHORT_KEYPAD : KEYPAD;
  function press(key) {
    const digits = form.getValues('guests') === keyed.current ? keyed.current : '';
    keyed.current = key === 'Clear' ? '' : Number(`${digits}${key}`.slice(0, 3));
    form.setValue('guests', keyed.current, { shouldDirty: true });
    form.clearErrors('guests');
  }
  const spoken = (key) => (key === 'Clear' ? key : `Key ${key}`);
  return <NumberKeys inset repeatable {...layout} spoken={spoken} onPress={press} />;
}

/** With an `earlier` figure it is a recount. */
function CountForm({ manifest, departure, boat, sailing, leg, earlier, navigation }) {
  const { company } = useSession();
  const { boatId } = boat;
  const { aboard, toCome } = tally(manifest, boatId);
  const problemsWith = (values) => countProblems(manifest, boatId, { ...values, leg }, sailing);

  const form = useSchemaForm({
    schema: countOrBlank,
    guarded: false,
    // People accept a filled-in figure without counting, so only a first cast-off gets one.
    values: sailing
      ? { guests: '', crew: '' }
      : { guests: aboard || '', crew: crewOf(boat).length || boat.minCrew },
    async save(values) {
      const blank = findKey(values, (value) => value === '');
      if (blank) throw new Error(`Enter how many ${blank} you counted.`);
      if (!(await confirmProblems(problemsWith(values)))) return;
      if (earlier) await recount(sailing, { ...values, leg });
      else await countHeads({ departure, boatId }, { ...values, leg });
      navigation.goBack();
    },
  });
  const counted = headCount.safeParse(useWatch({ control: form.control })).data;

  let figures = { 'Checked in': aboard, 'To come': toCome, Seats: boat.capacity };
  if (earlier) figures = { 'Checked in': sailing.checkedIn };
  if (leg === 'back' && sailing.out)
    figures = { 'Guests out': sailing.out.guests, 'Crew out': sailing.out.crew };

  return (
    <FormPage
      form={form}
      title={earlier ? `Recount ${leg}` : LEG_NAMES[leg]}
      subtitle={`${boat.name}, ${formatTime(departure.time, company)}`}
      saveLabel="Record the count"
    >
      <Figures figures={figures} />
      {earlier && earlier.guests !== null && (
        <Fact icon="time-outline">
          {`Earlier: ${peopleCounted(earlier)} (${earlier.memberName}, ${formatTimeOf(earlier.countedAt, company)}). It stays in the log.`}
        </Fact>
      )}
      <Field form={form} name="crew" label="Crew counted">
        {({ value, onChange }) => (
          <Chips scroll label="Crew counted" options={CREW} {...{ value, onChange }} />
        )}
      </Field>
      <StepperField form={form} name="guests" label="Guests counted" least={0} most={999} />
      <Keypad form={form} />
      {counted &&
        problemsWith(counted).map(({ kind, tone, detail }) => (
          <Callout key={kind} tone={tone} title={PROBLEM_TITLES[kind]} detail={detail} />
        ))}
    </FormPage>
  );
}

function HeadCount({ params: { boatId, leg, sailingId }, ...props }) {
  const { manifest } = props;
  const boat = boatsOf(manifest).find((each) => each.boatId === boatId);
  const recounted = manifest.sailings.find(({ id }) => id === sailingId);
  const sailing = recounted ?? sailingOf(manifest, boatId);
  if (sailing || (leg === 'out' && boat && !boat.takenOff))
    return <CountForm {...props} {...{ boat, sailing, leg }} earlier={recounted?.[leg]} />;
  return (
    <Page title="Head count">
      <Empty
        icon="boat-outline"
        title={
          leg === 'out' ? 'That boat is no longer on this departure' : 'That boat has not cast off'
        }
        detail="Go back to see the departure as it is now."
      />
    </Page>
  );
}

export const HeadCountScreen = departureScreen('Head count', HeadCount);
