import { useState } from 'react';
import { fold } from '#domain/bookings/search.js';
import { LIMITS } from '#domain/fields.js';
import { newBoat } from '#domain/fleet/schemas.js';
import { count, tripName } from '#domain/words.js';
import {
  Button,
  Callout,
  CheckField,
  ChipsField,
  ExpandableList,
  FormPage,
  Sheet,
  StepperField,
  Text,
  TextField,
} from '@/components';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { countComingTrips, deleteBoat, saveBoat, useBoat, useBoats } from '@/hooks/fleet';
import { useSchemaForm } from '@/hooks/form';
import { recordForm } from '@/components/record-form';
import { TYPE_OPTIONS } from './BoatHeadline';

const BLANK = {
  name: '',
  type: 'catamaran',
  capacity: 12,
  minCrew: 1,
  active: true,
  registration: '',
  notes: '',
};

const TAKEN = { seatsBooked: 'booked', seatsHeld: 'held', guestsUnseated: 'aboard with no seat' };

/** Every trip that keeps a boat from losing seats. */
function OverfullTrips({ trips, navigation, onClose }) {
  const { company } = useSession();
  const line = (trip) => (
    <Callout
      key={trip.id}
      title={tripName(trip, company)}
      detail={Object.entries(TAKEN)
        .filter(([field]) => trip[field] > 0)
        .map(([field, word]) => `${trip[field]} ${word}`)
        .join(', ')}
      onPress={() => {
        onClose();
        navigation.navigate('Departure', { id: trip.id });
      }}
    />
  );
  return (
    <Sheet title={`Seats are taken on ${count(trips.length, 'trip')}`} onClose={onClose}>
      <Text kind="aside">Nothing was saved. Move their guests or release their holds first.</Text>
      <ExpandableList items={trips} render={line} />
    </Sheet>
  );
}

function BoatForm({ record: boat, navigation }) {
  const others = useBoats().data?.filter(({ id }) => id !== boat?.id) ?? [];
  const [overfull, setOverfull] = useState();

  async function agrees({ name, active }) {
    const twin = name && others.find((other) => fold(other.name) === fold(name));
    const sameName = {
      title: `There is already a boat called ${twin?.name}`,
      body: 'Crew and guests will not be able to tell the two apart.',
      yes: 'Use the name anyway',
    };
    if (twin && !(await ask(sameName))) return false;
    const coming = boat && active === false ? await countComingTrips(boat.id) : 0;
    return (
      coming === 0 ||
      ask({
        title: `${boat.name} has ${count(coming, 'coming trip')}`,
        body: 'They stay on the calendar, with no seats on this boat.',
        yes: 'Make it inactive',
        danger: true,
      })
    );
  }

  const form = useSchemaForm({
    schema: newBoat,
    values: boat ?? BLANK,
    async save(values, changed) {
      const wanted = boat ? changed : values;
      if (!(await agrees(wanted))) return;
      try {
        await saveBoat(boat?.id, wanted);
        navigation.goBack();
      } catch (error) {
        if (error.code !== 'has_bookings') throw error;
        setOverfull(error.departures);
      }
    },
  });
  return (
    <FormPage form={form} title={boat ? 'Edit boat' : 'New boat'}>
      <TextField form={form} name="name" label="Name" kind="name" />
      <ChipsField form={form} name="type" label="Type" options={TYPE_OPTIONS} />
      <StepperField
        form={form}
        name="capacity"
        label="Capacity"
        hint="Seats for guests"
        most={LIMITS.capacity}
      />
      <StepperField
        form={form}
        name="minCrew"
        label="Minimum crew"
        hint="The captain included"
        most={10}
      />
      <TextField form={form} name="registration" label="Registration" kind="code" />
      <TextField form={form} name="notes" label="Notes" kind="notes" />
      <CheckField
        form={form}
        name="active"
        label="Active"
        detail="An inactive boat gives no seats, and keeps its history"
      />
      {boat && (
        <Button
          kind="danger"
          label="Delete boat"
          confirm={{
            title: `Delete ${boat.name}?`,
            body: 'Only a boat with no history can be deleted.',
          }}
          onPress={() => deleteBoat(boat.id).then(() => navigation.popToTop())}
        />
      )}
      {overfull && (
        <OverfullTrips
          trips={overfull}
          navigation={navigation}
          onClose={() => setOverfull(undefined)}
        />
      )}
    </FormPage>
  );
}

export const BoatFormScreen = recordForm('Edit boat', useBoat, BoatForm);
