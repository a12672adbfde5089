import maxBy from 'lodash/maxBy.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { hasLeft } from '#domain/boarding/sailings.js';
import { newHoldSeries } from '#domain/bookings/schemas.js';
import { boatOn, freeSeats, suggestBoat } from '#domain/bookings/seats.js';
import { LIMITS } from '#domain/fields.js';
import { addMinutes, formatTime } from '#domain/time.js';
import { count, tripName } from '#domain/words.js';
import { CheckField, ChipsField, FormPage, StepperField } from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { BOAT_FULL } from '@/hooks/booking-checks';
import { useSuggestions } from '@/hooks/bookings';
import { useNow, useSession } from '@/hooks/device';
import { toast } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';
import { createHold, createHoldSeries } from '@/hooks/holds';
import { SuggestingField } from './party-fields';
import { SeatPicker } from './SeatPicker';
import { useUntilItFits } from './use-until-it-fits';

const schema = newHoldSeries
  .omit({ departureId: true, boatId: true })
  .extend({ later: z.boolean() });

const RELEASES = [
  { value: 60, label: '1 hour before' },
  { value: 3 * 60, label: '3 hours before' },
  { value: 12 * 60, label: '12 hours before' },
  { value: 24 * 60, label: '1 day before' },
  { value: 48 * 60, label: '2 days before' },
  { value: 7 * 24 * 60, label: '1 week before' },
];

function describeSeries({ holds, skipped }) {
  const held = `Seats held on ${count(holds.length, 'trip')}`;
  return skipped.length ? `${held}. ${count(skipped.length, 'trip')} had no room.` : held;
}

function HoldForm({ departure, navigation }) {
  const { company } = useSession();
  const now = useNow();
  const [chosenBoatId, setBoatId] = useState();
  const releaseAt = (minutes) => minutes && addMinutes(departure.startAt, -minutes);
  const releases = RELEASES.filter(({ value }) => releaseAt(value) > now);
  const atJetty = departure.boats.filter((boat) => !hasLeft(boat));

  const form = useSchemaForm({
    schema,
    values: {
      label: '',
      seats: 2,
      releaseMinutesBefore: releases[0]?.value ?? null,
      later: false,
    },
    dependsOn: chosenBoatId,
    async save({ later, releaseMinutesBefore, ...typed }) {
      if (freeSeats(boat) < typed.seats) throw new Error(BOAT_FULL);
      const hold = { ...typed, departureId: departure.id, boatId: boat.boatId };
      if (later) toast(describeSeries(await createHoldSeries({ ...hold, releaseMinutesBefore })));
      else await createHold({ ...hold, releaseAt: releaseAt(releaseMinutesBefore) });
      navigation.goBack();
    },
  });
  const seats = Number(useWatch({ control: form.control, name: 'seats' })) || 1;
  const boat =
    boatOn(departure, chosenBoatId) ??
    suggestBoat(atJetty, seats) ??
    maxBy(departure.boats, freeSeats);

  return (
    <FormPage
      form={useUntilItFits(form, freeSeats(boat) >= seats)}
      title="Hold seats"
      subtitle={tripName(departure, company)}
      saveLabel="Hold them"
    >
      <SuggestingField
        autoFocus
        form={form}
        name="label"
        label="Held for"
        hint="A hotel or an agent. Bookings from these seats get it as their source."
        earlier={useSuggestions()?.source}
      />
      <StepperField form={form} name="seats" label="Seats" most={LIMITS.capacity} />
      <SeatPicker
        departure={{ ...departure, boats: atJetty }}
        partySize={seats}
        value={boat.boatId}
        onChange={({ boatId }) => setBoatId(boatId)}
      />
      <ChipsField
        form={form}
        name="releaseMinutesBefore"
        label="Free what is left"
        options={[...releases, { value: null, label: 'Only when I say' }]}
      />
      <CheckField
        form={form}
        name="later"
        label="Later trips too"
        detail={`Each ${departure.activityName} at ${formatTime(departure.time, company)} that is in the calendar, for a year`}
      />
    </FormPage>
  );
}

export const HoldFormScreen = departureScreen('Hold seats', HoldForm);
