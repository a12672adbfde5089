import difference from 'lodash/difference.js';
import { count } from '#domain/words.js';
import { Badge, Button, Callout, Card, Empty, Fact, Page, Row, Rows, Text } from '@/components';
import { useDeparturesOn, useManifest } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { showPaywall, toast } from '@/hooks/feedback';
import { notSaved, useQueueDelay, useSync } from '@/hooks/sync';

/** A trip that a restore has taken away cannot open the form, so another of its day does. */
function RebookButton({ departure, parts, navigation }) {
  const { today } = useSession();
  const gone = useManifest(departure.id).error?.status === 404;
  const other = useDeparturesOn(departure.date ?? today).data?.[0];
  const departureId = gone ? other?.id : departure.id;
  if (!departureId) return <Fact>Its trip no longer exists. Add one on that day first.</Fact>;
  return (
    <>
      {gone && <Fact>Its trip no longer exists.</Fact>}
      <Button
        label="Choose another boat or trip"
        onPress={() => navigation.navigate('BookingForm', { departureId, retry: parts[0].id })}
      />
    </>
  );
}

const DismissButton = ({ write, sync, label = 'Dismiss' }) => (
  <Button
    grow
    kind="danger"
    label={label}
    confirm={{
      title: 'Dismiss this change for good?',
      body: `${sync.describe(write)}\n\nIt will never be saved.`,
    }}
    onPress={() => sync.dismiss(write.id)}
  />
);

const isLost = ({ refusal }) => refusal.code === 'server_restored';

function Remedies({ write, sync, navigation }) {
  const { owner } = useSession();
  const { code, message, limit = 'bookings' } = write.refusal;
  const limited = code === 'plan_limit';
  const { booking } = write.args;

  async function retry() {
    const { refusal } = await sync.retry(write);
    if (refusal) toast(notSaved(refusal), { type: 'danger' });
  }

  return (
    <>
      <Fact tone="red">
        {message + (limited && !owner ? ' Ask the Owner to subscribe, then try again.' : '')}
      </Fact>
      {limited && owner && (
        <Button
          kind="main"
          label="See the subscription"
          onPress={() => showPaywall(limit, retry)}
        />
      )}
      {write.kind === 'book' && !limited && (
        <RebookButton {...write.args} navigation={navigation} />
      )}
      {booking && (
        <Button
          label="Open the booking"
          onPress={() =>
            navigation.navigate('Booking', { id: booking.id, departureId: booking.departureId })
          }
        />
      )}
      <Row>
        <Button grow label={isLost(write) ? 'Save again' : 'Try again'} onPress={retry} />
        <DismissButton {...{ write, sync }} />
      </Row>
    </>
  );
}

function WriteCard({ write, sync, navigation }) {
  const failing = sync.failing.includes(write);
  const trouble = write.refusal ? notSaved(write.refusal) : failing && 'Not saved — server fault';
  return (
    <Card testID="waiting-write">
      <Row>
        <Badge tone={trouble ? 'red' : 'blue'} label={trouble || 'Pending'} />
      </Row>
      <Text kind="strong">{sync.describe(write)}</Text>
      {write.refusal && <Remedies {...{ write, sync, navigation }} />}
      {failing && (
        <>
          <Fact tone="red">
            The server fails on this change. It is still tried, and only changes to the same booking
            or sailing wait for it. Tell whoever runs the server.
          </Fact>
          <DismissButton label="Stop trying" {...{ write, sync }} />
        </>
      )}
    </Card>
  );
}

function Summary({ sync }) {
  const delay = useQueueDelay();
  const { unreadable } = sync;
  const lost = sync.refused.filter(isLost);
  return (
    <>
      {!sync.reachable && sync.waiting.length > 0 && <Fact>{delay}</Fact>}
      {lost.length > 1 && (
        <Callout
          title={`The server no longer has ${count(lost.length, 'booking')}`}
          detail="It was put back to a backup. Saved again, they keep their tickets."
        >
          <Button
            kind="main"
            label="Save them all again"
            onPress={() => Promise.all(lost.map(sync.retry))}
          />
        </Callout>
      )}
      {unreadable.length > 0 && (
        <Callout
          tone="red"
          title={`${count(unreadable.length, 'change')} cannot be read`}
          detail="This device’s storage was damaged. Check your latest bookings and check-ins."
        >
          <Button label="I have checked" onPress={() => sync.dismiss(...unreadable)} />
        </Callout>
      )}
    </>
  );
}

export function WaitingWritesScreen({ navigation }) {
  const sync = useSync();
  return (
    <Page
      list
      title="Waiting changes"
      subtitle="Kept on this device"
      footer={<Button icon="sync" label="Sync now" onPress={sync.syncNow} />}
    >
      <Rows
        header={<Summary sync={sync} />}
        items={[...sync.refused, ...sync.failing, ...difference(sync.waiting, sync.failing)]}
        render={(write) => <WriteCard {...{ write, sync, navigation }} />}
        empty={
          sync.unreadable.length > 0 ? null : (
            <Empty
              icon="cloud-done-outline"
              title="Nothing is waiting"
              detail="The server has every change made on this device."
            />
          )
        }
      />
    </Page>
  );
}
