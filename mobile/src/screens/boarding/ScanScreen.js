import truncate from 'lodash/truncate.js';
import { useEffect, useState } from 'react';
import { byBoardingTime, ridesOf } from '#domain/boarding/lists/rides.js';
import { formatTime } from '#domain/time.js';
import { Button, ExpandableList, Option, Section, Sheet } from '@/components';
import { useDeparturesOn } from '@/hooks/departures';
import { useNow, useSession } from '@/hooks/device';
import { ScanDesk } from './ScanDesk';

const ANY_TRIP = {};

const useRides = () => ridesOf(useDeparturesOn(useSession().today).data ?? []);
const rideName = ({ departure, boat }, company) =>
  `${formatTime(departure.time, company)} ${boat.name}`;
const isTarget =
  (target) =>
  ({ departure, boat }) =>
    departure.id === target.departureId && boat.boatId === target.boatId;

function RideOptions({ title, rides, most, target, onChoose }) {
  const { company } = useSession();
  const option = (ride) => (
    <Option
      key={ride.departure.id + ride.boat.boatId}
      testID="ride"
      label={rideName(ride, company)}
      detail={`${ride.departure.activityName} · ${ride.boat.seatsBooked} booked`}
      chosen={isTarget(target)(ride)}
      onPress={() => onChoose({ departureId: ride.departure.id, boatId: ride.boat.boatId })}
    />
  );
  return (
    rides.length > 0 && (
      <Section title={title} role="radiogroup" aria-label={title}>
        <ExpandableList items={rides} most={most} render={option} />
      </Section>
    )
  );
}

function Rides({ all, ...choice }) {
  const { near, others, gone } = byBoardingTime(useRides(), useNow());
  return (
    <>
      <RideOptions title="Boarding now and next" rides={near} {...choice} />
      {all && <RideOptions title="Also today" rides={others} most={2} {...choice} />}
      {all && <RideOptions title="Gone" rides={gone} most={1} {...choice} />}
    </>
  );
}

const PickerButton = ({ name, ...button }) => (
  <Button
    icon="chevron-down"
    label={truncate(name, { length: 19, omission: '…' })}
    spoken={`Boarding: ${name}`}
    {...button}
  />
);

/** `onGone` is called if its trip is cancelled or moved, or a new day begins. */
function ChosenRide({ target, onPress, onGone }) {
  const { company } = useSession();
  const ride = useRides().find(isTarget(target));
  useEffect(() => {
    if (!ride) onGone();
  });
  return ride && <PickerButton kind="main" name={rideName(ride, company)} onPress={onPress} />;
}

function RidePicker({ target, onChoose }) {
  const [open, setOpen] = useState(false);
  const show = () => setOpen(true);
  function choose(next) {
    setOpen(false);
    onChoose(next);
  }
  const chooseAny = () => choose(ANY_TRIP);

  return (
    <>
      {target === ANY_TRIP ? (
        <PickerButton name="Any trip today" onPress={show} />
      ) : (
        <ChosenRide target={target} onPress={show} onGone={chooseAny} />
      )}
      {open && (
        <Sheet title="Which boat are you boarding?" onClose={() => setOpen(false)}>
          <Option label="Any trip today" chosen={target === ANY_TRIP} onPress={chooseAny} />
          <Rides all target={target} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

export function ScanScreen() {
  const [target, setTarget] = useState(ANY_TRIP);
  return (
    <ScanDesk
      caption="Check-in"
      title="Scan"
      target={target}
      actions={<RidePicker target={target} onChoose={setTarget} />}
      onNextRide={({ id }) => setTarget({ ...target, departureId: id })}
    >
      {target === ANY_TRIP && <Rides target={target} onChoose={setTarget} />}
    </ScanDesk>
  );
}
