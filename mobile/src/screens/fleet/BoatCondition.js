import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { boatOn } from '#domain/bookings/seats.js';
import { isOver } from '#domain/fleet/obstacles.js';
import { formatInstant, overlaps } from '#domain/time.js';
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
import { endDowntime, resolveFault, useHasOtherBoats, useStrandedTrips } from '@/hooks/fleet';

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
          {takeOut && (
            <Button
              grow
              kind="danger"
              label="Stop the boat for this"
              onPress={() => takeOut(fault.description)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

function TripsAffected({ boatId, downtimes }) {
  const { navigate } = useNavigation();
  const { owner, company } = useSession();
  const hasOtherBoats = useHasOtherBoats(boatId);
  const trips = useStrandedTrips(boatId).data ?? [];
  const cause = downtimes.find((downtime) => trips.some((trip) => overlaps(downtime, trip)));
  if (!cause) return null;

  const guestsOn = (trip) => boatOn(trip, boatId).seatsBooked;
  const line = (trip) => (
    <Callout
      key={trip.id}
      tone={guestsOn(trip) ? 'red' : 'amber'}
      title={tripName(trip, company)}
      detail={guestsOn(trip) ? `${count(guestsOn(trip), 'guest')} to move` : 'Nobody is booked'}
      onPress={() =>
        owner && hasOtherBoats
          ? navigate('Reseat', { departureId: trip.id, boatId })
          : navigate('Departure', { id: trip.id })
      }
    />
  );
  return (
    <Section title={`${count(trips.length, 'trip')} affected`} testID="trips-affected">
      {owner && (
        <Row wrap>
          {hasOtherBoats && (
            <Button
              grow
              kind="main"
              label="Move to other boats"
              onPress={() => navigate('ReseatTrips', { boatId })}
            />
          )}
          <Button
            grow
            label="Rebook or cancel"
            onPress={() => navigate('ChangeTrips', { downtimeId: cause.id, boatId })}
          />
        </Row>
      )}
      <ExpandableList
        items={sortBy(trips, (trip) => guestsOn(trip) === 0)}
        most={3}
        render={line}
      />
    </Section>
  );
}

/** Whether a boat can sail: its downtime, the trips which that strands, and its faults. */
export function BoatCondition({ boat: { id: boatId }, fleet }) {
  const { navigate } = useNavigation();
  const { owner } = useSession();
  const own = (list) => list.filter((item) => item.boatId === boatId);
  const downtimes = own(fleet.downtimes).filter((downtime) => !isOver(downtime, fleet.now));
  const begun = downtimes.filter(({ startAt }) => startAt <= fleet.now);
  const stopped = begun.length > 0;
  const stoppedForGood = begun.some(({ endAt }) => !endAt);
  const faults = sortBy(own(fleet.faults), (fault) => Boolean(fault.resolvedAt));
  const takeOut = (reason) => navigate('Downtime', { boatId, reason });

  return (
    <>
      {downtimes.map((downtime) => (
        <Downtime key={downtime.id} downtime={downtime} />
      ))}
      {downtimes.length > 0 && <TripsAffected boatId={boatId} downtimes={downtimes} />}
      <Row wrap>
        <Button grow label="Report a fault" onPress={() => navigate('Fault', { boatId })} />
        {owner && !stoppedForGood && (
          <Button grow kind="danger" label="Take out of service" onPress={() => takeOut()} />
        )}
      </Row>
      {faults.length > 0 && (
        <Section title="Faults">
          <ExpandableList
            items={faults}
            most={3}
            render={(fault) => (
              <Fault key={fault.id} fault={fault} takeOut={stopped ? undefined : takeOut} />
            )}
          />
        </Section>
      )}
    </>
  );
}
