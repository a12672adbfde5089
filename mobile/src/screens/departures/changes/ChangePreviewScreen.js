import difference from 'lodash/difference.js';
import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { count } from '#domain/words.js';
import { Awaiting, Button, Callout, Empty, Fact, Figures, Page, Text } from '@/components';
import { chooseTrips, confirmChange, useChosenTrips, usePreview } from '@/hooks/departure-changes';
import { useSession } from '@/hooks/device';
import { messageOf } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';
import { KINDS } from './kinds';
import { finishChange, losingHolds, steppingOff, whoIsTold } from './outcome';
import { Problems, ShiftOffer, Warnings } from './Problems';
import { RebookingLines } from './RebookingLines';

function confirmLabel({ verb = 'Change' }, { trips, moves }) {
  const moved = count(sumBy(moves, 'partySize'), 'guest');
  if (trips === 0) return moves.length ? `Move ${moved}` : 'Nothing to change';
  return `${verb} ${count(trips, 'trip')}${moves.length ? ` and move ${moved}` : ''}`;
}

function Summary({ plan, kind }) {
  const { server } = useSession();
  return (
    <>
      <Figures figures={{ Trips: plan.trips, Guests: plan.guests, Crew: plan.crew }} />
      <Fact tone="amber">{steppingOff(plan.guestsAboard)}</Fact>
      <Fact tone="amber">{losingHolds(plan.holds)}</Fact>
      {plan.tellsGuests && <Fact icon="mail-outline">{whoIsTold(server)}</Fact>}
      {kind.danger && plan.trips > 0 && <Fact>A cancelled trip cannot be brought back.</Fact>}
    </>
  );
}

function ChangePreview({ kind, departureIds, params, navigation }) {
  const [choices, setChoices] = useState([]);
  const form = useSchemaForm({
    schema: kind.schema,
    values: kind.values(params),
    guarded: false,
    save,
  });
  const typed = kind.schema.safeParse(useWatch({ control: form.control }));
  const change = typed.data && { ...kind.change(typed.data, params), departureIds, choices };
  const preview = usePreview(change);
  const { data: plan } = preview;
  const stopped = plan?.problems.length > 0;
  const ready = preview.current && !stopped && plan.trips + plan.moves.length > 0;

  async function save() {
    // The Enter key saves too, and can be quicker than the preview.
    if (!ready) return;
    const made = await confirmChange(change, plan.fingerprint).catch((error) => {
      if (error.status === 409) preview.retry();
      throw error;
    });
    finishChange(
      navigation,
      made,
      made.trips ? `${count(made.trips, 'trip')} ${kind.done ?? 'changed'}` : 'Guests moved',
    );
  }

  const footer = (
    <>
      {form.problem && <Callout tone="red" role="alert" title={form.problem} />}
      {stopped && (
        <Fact tone="red">{`Settle ${count(plan.problems.length, 'problem')} first.`}</Fact>
      )}
      <Button
        kind={kind.danger ? 'danger' : 'main'}
        label={plan && !stopped ? confirmLabel(kind, plan) : 'Confirm'}
        disabled={!ready}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Page title={kind.label} subtitle={count(departureIds.length, 'trip')} footer={footer}>
      <kind.Fields form={form} />
      <Text kind="caption" role="heading" aria-level={2}>
        Preview
      </Text>
      {typed.error && <Fact>{typed.error.issues[0].message}</Fact>}
      {change && !plan && !preview.error && <Awaiting of={preview} />}
      {preview.error && (
        <Callout tone="red" role="alert" title="No preview yet" detail={messageOf(preview.error)}>
          <Button label="Try again" onPress={() => preview.retry()} />
        </Callout>
      )}
      {plan && (
        <>
          {change.byMinutes && (
            <ShiftOffer
              plan={plan}
              minutes={change.byMinutes}
              onPress={() => chooseTrips([...new Set([...departureIds, ...plan.following])])}
            />
          )}
          <Problems plan={plan} onLeaveOut={(ids) => chooseTrips(difference(departureIds, ids))} />
          <Summary plan={plan} kind={kind} />
          <Warnings plan={plan} named />
          <RebookingLines plan={plan} choices={choices} onChange={setChoices} />
        </>
      )}
    </Page>
  );
}

export function ChangePreviewScreen({ route: { params }, navigation }) {
  const { today } = useSession();
  const { departureIds } = useChosenTrips();
  const kind = KINDS[params.kind];
  if (kind && departureIds.length)
    return (
      <ChangePreview params={{ date: today, ...params }} {...{ kind, departureIds, navigation }} />
    );
  return (
    <Page title="Change trips">
      <Empty icon="calendar-outline" title="No trips are chosen" detail="Go back and tick some." />
    </Page>
  );
}
