// What Postpone and Edit share: the checks as a change is typed, and the question before it is made.
import { useNavigation } from '@react-navigation/native';
import { startAfter } from '#domain/departures/changes.js';
import { minutesApart } from '#domain/departures/timetable.js';
import { Button, Callout } from '@/components';
import { chooseTrips, previewChange, usePreview } from '@/hooks/departure-changes';
import { useDeparturesOn } from '@/hooks/departures';
import { ask } from '@/hooks/feedback';
import { paragraphs, steppingOff, whoIsTold } from './outcome';
import { ShiftOffer, Warnings } from './Problems';

const changeOf = (departure, edits) => ({ action: 'edit', departureIds: [departure.id], ...edits });

/** Asks first if anyone would be told or anything speaks against it. A problem is the save's to report. */
export async function agreeToEdits(departure, edits, { title, server, always }) {
  const plan = await previewChange(changeOf(departure, edits));
  const body = paragraphs(
    ...plan.warnings.map(({ message }) => message),
    steppingOff(plan.guestsAboard),
    plan.tellsGuests && whoIsTold(server),
  );
  return plan.problems.length > 0 || !(body || always) || ask({ title, body, yes: 'Confirm' });
}

/** What stands in the way of the `edits` typed into a form, and the ways round it. */
export function EditChecks({ form, departure, edits }) {
  const navigation = useNavigation();
  const { data: plan } = usePreview(edits && changeOf(departure, edits));
  const start = startAfter(departure, edits ?? {});
  const thatDay = useDeparturesOn(start.date).data;
  if (!plan) return null;

  const [problem] = plan.problems;
  const other = thatDay?.find(({ id }) => id === problem?.otherDepartureId);
  const canJoin =
    departure.seatsBooked > 0 && other?.activityId === departure.activityId && !other.private;
  const byMinutes = minutesApart(departure, start);

  function goOn(departureIds, params) {
    // What was typed is carried over, so closing this form later need not ask about it.
    form.reset(form.getValues());
    chooseTrips(departureIds);
    navigation.navigate('ChangePreview', {
      ...params,
      time: departure.time,
      reason: edits.reason ?? 'other',
    });
  }

  return (
    <>
      {problem && !problem.field && (
        <Callout testID="problem" tone="red" detail={problem.message} />
      )}
      <ShiftOffer
        plan={plan}
        minutes={byMinutes}
        onPress={() => goOn([departure.id, ...plan.following], { kind: 'retime', byMinutes })}
      />
      {canJoin && (
        <Button
          icon="arrow-redo-outline"
          label="Move the guests onto that trip"
          onPress={() =>
            goOn([departure.id], {
              kind: 'rebook',
              targetId: other.id,
              from: other.date,
              to: other.date,
            })
          }
        />
      )}
      <Warnings plan={plan} />
    </>
  );
}
