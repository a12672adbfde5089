import { useState } from 'react';
import { freeSeats, isOpen, seatsLeft } from '#domain/bookings/seats.js';
import { count } from '#domain/words.js';
import { ExpandableList, Loaded, Option, Pager, Section, Text } from '@/components';
import { useDeparturesOn } from '@/hooks/departures';

const room = (seats, partySize) => ({
  detail: `${count(seats, 'seat')} free`,
  tone: seats >= partySize ? 'green' : 'red',
});

/** `ownBoatId` is where the party sits now, if it is on this departure. */
export const SeatPicker = ({ departure, partySize, value, onChange, ownBoatId }) => (
  <Section title="Boat">
    {departure.boats.map((boat) => (
      <Option
        key={boat.boatId}
        label={boat.name}
        chosen={boat.boatId === value}
        onPress={() => onChange(boat.boatId)}
        {...room(freeSeats(boat), partySize)}
        {...(boat.boatId === ownBoatId && { detail: 'Booked on this boat now', tone: 'grey' })}
        {...(boat.outOfService && { detail: `Out of service: ${boat.outOfService}`, tone: 'red' })}
      />
    ))}
  </Section>
);

export function TripPicker({ from, partySize, value, onChange }) {
  const [date, setDate] = useState(from.date);
  const option = (trip) => (
    <Option
      key={trip.id}
      label={`${trip.time} ${trip.activityName}`}
      chosen={trip.id === value}
      onPress={() => onChange(trip.id)}
      {...room(seatsLeft(trip), partySize)}
    />
  );
  return (
    <Section title="Departure">
      <Pager period="day" date={date} onChange={setDate} />
      <Loaded of={useDeparturesOn(date)}>
        {(trips) =>
          trips.some(isOpen) ? (
            <ExpandableList items={trips.filter(isOpen)} most={8} render={option} />
          ) : (
            <Text kind="aside">No open departures on this day.</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
