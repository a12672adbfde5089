import { Badge, Button, Card, Empty, Fact, Page, Row, Rows, Text } from '@/components';
import { useSession } from '@/hooks/device';
import { showPaywall, toast } from '@/hooks/feedback';
import { notSaved, useSync } from '@/hooks/sync';

function Remedies({ write, sync, navigation }) {
  const { owner } = useSession();
  const limited = write.refusal.code === 'plan_limit';
  const { booking, departure, parts } = write.args;

  async function retry() {
    const { refusal } = await sync.retry(write);
    if (refusal) toast(notSaved(refusal), { type: 'danger' });
  }

  return (
    <>
      <Fact tone="red">
        {write.refusal.message +
          (limited && !owner ? ' Ask the Owner to subscribe, then try again.' : '')}
      </Fact>
      {limited && owner && (
        <Button kind="main" label="See the subscription" onPress={() => showPaywall('bookings')} />
      )}
      {parts && !limited && (
        <Button
          kind="main"
          label="Choose another boat or trip"
          onPress={() =>
            navigation.navigate('BookingForm', {
              departureId: departure.id,
              retry: parts[0].id,
            })
          }
        />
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
        <Button grow label="Try again" onPress={retry} />
        <Button
          grow
          kind="danger"
          label="Dismiss"
          confirm={{ title: 'Dismiss this change for good?', body: sync.describe(write) }}
          onPress={() => sync.dismiss(write.id)}
        />
      </Row>
    </>
  );
}

export function WaitingWritesScreen({ navigation }) {
  const sync = useSync();
  const render = (write) => (
    <Card testID="waiting-write">
      <Row>
        {write.refusal ? (
          <Badge tone="red" label={notSaved(write.refusal)} />
        ) : (
          <Badge tone="blue" label="Pending" />
        )}
      </Row>
      <Text kind="strong">{sync.describe(write)}</Text>
      {write.refusal && <Remedies {...{ write, sync, navigation }} />}
    </Card>
  );
  return (
    <Page
      list
      title="Waiting changes"
      subtitle="Kept on this device"
      footer={<Button icon="sync" label="Sync now" onPress={sync.syncNow} />}
    >
      <Rows
        items={[...sync.refused, ...sync.waiting]}
        render={render}
        empty={
          <Empty
            icon="cloud-done-outline"
            title="Nothing is waiting"
            detail="The server has every change made on this device."
          />
        }
      />
    </Page>
  );
}
