import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { boatOn } from '#domain/bookings/seats.js';
import { formatInstant } from '#domain/time.js';
import { count, tripName } from '#domain/words.js';
import {
  Badge,
  Button,
  Callout,
  ExpandableList,
  Card,
  Fact,
  Row,
  Section,
  Text,
} from '@/components';
import { useNow, useSession } from '@/hooks/device';
import { endDowntime, resolveFault, useStrandedTrips } from '@/hooks/fleet';

function Downtime({ downtime: { id, reason, startAt, endAt } }) {
  const { owner, company } = useSession();
  const begun = startAt <= useNow();
  const until = endAt ? formatInstant(endAt, company) : 'further notice';
  return (
    <Callout
      tone={begun ? 'red' : 'amber'}
      icon="construct"
      title={reason}
      detail={`Out of service from ${formatInstant(startAt, company)} until ${until}`}
    >
      {owner && (
        <Button
          label={begun ? 'Back in service' : 'Call this off'}
          onPress={() => endDowntime(id)}
        />
      )}
    </Callout>
  );
}

function faultBadge({ resolvedAt, canSail }) {
  if (resolvedAt) return { tone: 'green', label: 'Resolved' };
  return canSail ? { tone: 'amber', label: 'Can sail' } : { tone: 'red', label: 'Cannot sail' };
}

function Fault({ fault, takeOut }) {
  const { owner, company } = useSession();
  return (
    <Card testID="fault">
      <Row>
        <Badge {...faultBadge(fault)} />
        {fault.pending && <Badge tone="blue" label="Pending" />}
      </Row>
      <Text kind="strong">{fault.description}</Text>
      <Fact icon="person-outline">{`${fault.memberName} · ${formatInstant(fault.reportedAt, company)}`}</Fact>
      {owner && !fault.resolvedAt && !fault.pending && (
        <Row wrap>
          <Button grow label="Resolve" onPress={() => resolveFault(fault.id)} />
          <Button
            grow
            kind="danger"
            label="Stop the boat for this"
            onPress={() => takeOut(fault.description)}
          />
        </Row>
      )}
    </Card>
  );
}

/** Whether a boat can sail: its downtime, the trips which that strands, and its faults. */
export function BoatCondition({ boat: { id: boatId }, fleet }) {
  const { navigate } = useNavigation();
  const { owner } = useSession();
  const now = useNow();
  const own = (list) => list.filter((item) => item.boatId === boatId);
  const downtimes = own(fleet.downtimes).filter(({ endAt }) => !endAt || endAt > now);
  const stopped = downtimes.some(({ startAt, endAt }) => startAt <= now && !endAt);
  const faults = sortBy(own(fleet.faults), (fault) => Boolean(fault.resolvedAt));
  const stranded = (useStrandedTrips().data ?? []).filter(
    (trip) => boatOn(trip, boatId)?.outOfService,
  );
  const takeOut = (reason) => navigate('Downtime', { boatId, reason });

  const strandedTrip = (trip) => (
    <Callout
      key={trip.id}
      tone="red"
      title={tripName(trip)}
      detail={`${count(boatOn(trip, boatId).seatsBooked, 'guest')} to reseat`}
      onPress={owner ? () => navigate('Reseat', { departureId: trip.id, boatId }) : undefined}
    />
  );

  return (
    <>
      {downtimes.map((downtime) => (
        <Downtime key={downtime.id} downtime={downtime} />
      ))}
      <Row wrap>
        <Button grow label="Report a fault" onPress={() => navigate('Fault', { boatId })} />
        {owner && !stopped && (
          <Button grow kind="danger" label="Take out of service" onPress={() => takeOut()} />
        )}
      </Row>
      {stranded.length > 0 && (
        <Section title="Trips affected">
          <ExpandableList items={stranded} render={strandedTrip} />
        </Section>
      )}
      {faults.length > 0 && (
        <Section title="Faults">
          <ExpandableList
            items={faults}
            most={3}
            render={(fault) => <Fault key={fault.id} fault={fault} takeOut={takeOut} />}
          />
        </Section>
      )}
    </>
  );
}
