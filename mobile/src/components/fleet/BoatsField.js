import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy.js';
import xor from 'lodash/xor.js';
import { boatObstacles } from '#domain/fleet/obstacles.js';
import { count } from '#domain/words.js';
import { Button, Field, Option } from '@/components';
import { ask } from '@/hooks/feedback';
import { useBoats, useFleetFor } from '@/hooks/fleet';

function describe(boat, obstacles, fleet) {
  if (obstacles.length > 0) {
    const text = uniqBy(obstacles, 'code')
      .map(({ message }) => message)
      .join('\n');
    return { text, tone: obstacles[0].blocks ? 'red' : 'amber' };
  }
  const out = fleet.atSea.some(({ boatId }) => boatId === boat.id);
  return { text: out ? 'At sea now, due back in time' : 'Free', tone: 'green' };
}

/** A boat to choose for a trip, with what speaks against it. One with a warning asks first. */
export function BoatOption({ boat, trip, fleet, chosen, onPress, ...option }) {
  const judged = trip && fleet;
  const obstacles = judged ? boatObstacles(boat.id, trip, fleet) : [];
  const { text, tone } = judged ? describe(boat, obstacles, fleet) : {};

  async function press() {
    const warned = !chosen && obstacles.some(({ blocks }) => !blocks);
    const question = { title: `Use ${boat.name}?`, body: text, yes: 'Use it anyway', danger: true };
    if (!warned || (await ask(question))) onPress();
  }

  return (
    <Option
      label={boat.name}
      detail={[count(boat.capacity, 'seat'), text].filter(Boolean).join(' · ')}
      {...{ tone, chosen, ...option }}
      onPress={press}
    />
  );
}

export function BoatsField({ trip, ...field }) {
  const navigation = useNavigation();
  const boats = useBoats().data ?? [];
  const fleet = useFleetFor(trip).data;
  return (
    <Field {...field}>
      {({ value, onChange }) => (
        <>
          {boats
            .filter((boat) => boat.active || value.includes(boat.id))
            .map((boat) => (
              <BoatOption
                key={boat.id}
                several
                {...{ boat, trip, fleet }}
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
