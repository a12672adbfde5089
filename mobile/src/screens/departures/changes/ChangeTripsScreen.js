import sumBy from 'lodash/sumBy.js';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { formatDay, formatTime, formatWhen } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, Chips, EmptyList, Option, Page, Row, Rows, Text } from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { useTripChoices } from '@/hooks/departure-changes';
import { useSession } from '@/hooks/device';
import { ChangeButtons } from './ChangeButtons';

/** Each of the `scopes` has a `label`, the `selection` to ask for, and perhaps what it `keeps` of that. */
function Choosing({ subtitle, scopes, ...actions }) {
  const { company } = useSession();
  const [{ scope, unticked }, setChoice] = useState({ scope: 0, unticked: [] });
  const { selection, keeps = () => true } = scopes[scope];
  const listed = useTripChoices(selection);
  const trips = listed.data?.filter(keeps) ?? [];
  const left = new Set(unticked);
  const ticked = trips.filter(({ id }) => !left.has(id));
  const allTicked = ticked.length === trips.length;

  const render = (trip) => (
    <Option
      several
      repeatable
      testID="trip-choice"
      label={`${formatWhen(trip, company)} · ${count(trip.seatsBooked, 'guest')}`}
      detail={`${trip.activityName} · ${trip.boatNames.join(', ')}`}
      chosen={!left.has(trip.id)}
      onPress={() => setChoice({ scope, unticked: xor(unticked, [trip.id]) })}
    />
  );
  const header = trips.length > 1 && (
    <Row spread>
      <Text kind="strong" testID="ticked">
        {`${ticked.length} of ${trips.length} trips · ${count(sumBy(ticked, 'seatsBooked'), 'guest')}`}
      </Text>
      <Button
        kind="bare"
        label={allTicked ? 'Untick all' : 'Tick all'}
        onPress={() => setChoice({ scope, unticked: allTicked ? trips.map(({ id }) => id) : [] })}
      />
    </Row>
  );
  const empty = (
    <EmptyList
      of={listed}
      icon="calendar-outline"
      title="No trips to change"
      detail="Completed and cancelled trips are not listed."
    />
  );

  return (
    <Page
      list
      title="Change trips"
      subtitle={subtitle}
      pinned={
        scopes.length > 1 && (
          <Chips
            fill
            label="Which trips"
            options={scopes.map(({ label }, value) => ({ label, value }))}
            value={scope}
            onChange={(next) => setChoice({ scope: next, unticked: [] })}
          />
        )
      }
      footer={trips.length > 0 && <ChangeButtons trips={ticked} {...actions} />}
    >
      <Rows items={trips} initialNumToRender={12} {...{ render, header, empty }} />
    </Page>
  );
}

function FromTrip({ departure, navigation }) {
  const { company } = useSession();
  const { id, activityId, activityName, seriesId, date, time } = departure;
  const scopes = [
    {
      label: 'This and later',
      selection: { activityId, time, from: date },
      keeps: (trip) => trip.date >= date,
    },
    {
      label: 'This trip',
      selection: { activityId, time, from: date, to: date },
      keeps: (trip) => trip.id === id,
    },
    ...(seriesId ? [{ label: 'Whole series', selection: { seriesId } }] : []),
  ];
  return (
    <Choosing
      subtitle={`${activityName}, ${formatTime(time, company)}`}
      {...{ scopes, navigation }}
    />
  );
}

function FromDay({ route, navigation }) {
  const { today } = useSession();
  const { date = today } = route.params ?? {};
  const selection = { from: date, to: date };
  const rest = { label: 'Rest of the day', selection, keeps: (trip) => trip.ahead };
  const scopes = [...(date === today ? [rest] : []), { label: 'All day', selection }];
  return <Choosing key={today} subtitle={formatDay(date)} {...{ scopes, navigation }} />;
}

const FromDowntime = ({ route: { params }, navigation }) => (
  <Choosing
    subtitle="While the boat is out of service"
    scopes={[{ selection: { downtimeId: params.downtimeId } }]}
    reseating={params}
    navigation={navigation}
  />
);

const FromTripScreen = departureScreen('Change trips', FromTrip);

/** Starts from a `departureId`, a `downtimeId` with its `boatId`, or a `date`. */
export function ChangeTripsScreen(props) {
  const { departureId, downtimeId } = props.route.params ?? {};
  if (departureId) return <FromTripScreen {...props} />;
  return downtimeId ? <FromDowntime {...props} /> : <FromDay {...props} />;
}
