import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor.js';
import { whyNotFree } from '#domain/fleet/boats.js';
import { count } from '#domain/words.js';
import { Button, Field, Option } from '@/components';
import { useSession } from '@/hooks/device';
import { useBoats, useFleet } from '@/hooks/fleet';

/** An Option's words for a boat: its seats and, given a trip and the fleet, whether it is free. */
export function describeBoat(boat, trip, fleet) {
  const seats = count(boat.capacity, 'seat');
  if (!trip || !fleet) return { label: boat.name, detail: seats };
  const why = whyNotFree(boat, trip, fleet);
  return { label: boat.name, detail: `${seats} · ${why ?? 'Free'}`, tone: why ? 'amber' : 'green' };
}

export function BoatsField({ trip, ...field }) {
  const navigation = useNavigation();
  const { today } = useSession();
  const boats = useBoats().data ?? [];
  const fleet = useFleet({ from: trip?.date ?? today, to: trip?.endDate ?? today }).data;
  return (
    <Field {...field}>
      {({ value, onChange }) => (
        <>
          {boats
            .filter((boat) => boat.active || value.includes(boat.id))
            .map((boat) => (
              <Option
                key={boat.id}
                several
                {...describeBoat(boat, trip, fleet)}
                chosen={value.includes(boat.id)}
                onPress={() => onChange(xor(value, [boat.id]))}
              />
            ))}
          {!boats.some(({ active }) => active) && (
            <Button label="Add a boat" onPress={() => navigation.navigate('BoatForm')} />
          )}
        </>
      )}
    </Field>
  );
}
