import uniqBy from 'lodash/uniqBy.js';
import { count, tripName } from '#domain/words.js';
import { Button, Callout, ExpandableList } from '@/components';
import { useSession } from '@/hooks/device';

/** Each trip that stops a change, with a way to leave it out. */
export function Problems({ plan, onLeaveOut }) {
  const { company } = useSession();
  const problems = uniqBy(
    plan.problems.filter(({ bookingId }) => !bookingId),
    'departureId',
  );
  const render = (problem) => (
    <Callout
      key={problem.departureId}
      testID="problem"
      tone="red"
      title={tripName(problem, company)}
      detail={problem.message}
    >
      <Button
        label="Leave out"
        spoken={`Leave out ${tripName(problem, company)}`}
        onPress={() => onLeaveOut([problem.departureId])}
      />
    </Callout>
  );
  return (
    <>
      {problems.length > 1 && (
        <Button
          label={`Leave out the ${problems.length} trips with a problem`}
          onPress={() => onLeaveOut(problems.map(({ departureId }) => departureId))}
        />
      )}
      <ExpandableList items={problems} most={3} render={render} />
    </>
  );
}

/** What speaks against a change without stopping it. `named` says which trip each is about. */
export function Warnings({ plan, named }) {
  const { company } = useSession();
  const render = (warning, index) => (
    <Callout
      key={index}
      testID="warning"
      title={named && tripName(warning, company)}
      detail={warning.message}
    />
  );
  return <ExpandableList items={plan.warnings} most={3} render={render} />;
}

export function ShiftOffer({ plan: { following }, minutes, onPress }) {
  if (following.length === 0) return null;
  const where = minutes > 0 ? 'later trip' : 'earlier trip';
  return (
    <Button
      kind="main"
      icon="swap-vertical"
      label={`Shift ${count(following.length, where)} too`}
      onPress={onPress}
    />
  );
}
