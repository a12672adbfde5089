import mapValues from 'lodash/mapValues.js';
import { useController } from 'react-hook-form';
import { detailsOf, detailText, MOST_GUESTS } from '#domain/bookings/details.js';
import { textMatcher } from '#domain/bookings/search.js';
import { Chips, MoreDetails, StepperField, TextField } from '@/components';
import { useSuggestions } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';
import { toast } from '@/hooks/feedback';

const MOST_SUGGESTIONS = 8;
const RARE_FIELDS = ['children', 'infants', 'guestNames', 'source', 'reference', 'pickup'];

export const partyValues = (booking = {}) => ({
  ...mapValues(detailsOf(booking), (value) => value ?? ''),
  partySize: booking.partySize ?? 1,
});

export const toastSaveState = (state) =>
  toast(state === 'accepted' ? 'Booking saved' : 'Kept on this device until the server answers');

export function SuggestingField({ form, name, label, earlier = [], ...input }) {
  const { value, onChange } = useController({ control: form.control, name }).field;
  const options = earlier
    .filter(earlier.includes(value) ? Boolean : textMatcher(value))
    .slice(0, MOST_SUGGESTIONS)
    .map((text) => ({ value: text, label: text }));
  return (
    <>
      <TextField {...{ form, name, label }} kind="name" autoComplete="off" {...input} />
      {options.length > 0 && (
        <Chips scroll label={`${label}: used before`} {...{ options, value, onChange }} />
      )}
    </>
  );
}

function RareFields({ form }) {
  const names = useController({ control: form.control, name: 'guestNames' }).field;
  const earlier = useSuggestions();
  return (
    <>
      <StepperField form={form} name="children" label="Children" least={0} most={MOST_GUESTS} />
      <StepperField
        form={form}
        name="infants"
        label="Infants"
        hint="Both count within the party size."
        least={0}
        most={MOST_GUESTS}
      />
      <TextField
        form={form}
        name="guestNames"
        label="Other guests"
        hint="One name on each line."
        kind="notes"
        autoCapitalize="words"
        autoCorrect={false}
        value={names.value.join('\n')}
        onChangeText={(text) => names.onChange(text.split('\n'))}
      />
      <SuggestingField
        form={form}
        name="source"
        label="Source"
        hint="The hotel or reseller that sent them."
        earlier={earlier?.source}
      />
      <TextField
        form={form}
        name="reference"
        label="Reference"
        hint="That seller’s booking number. A QR code of it scans like the ticket."
        kind="code"
        autoComplete="off"
      />
      <SuggestingField form={form} name="pickup" label="Pickup" earlier={earlier?.pickup} />
    </>
  );
}

/** The name and the party size come first, and `children` after them. */
export function PartyFields({ form, autoFocus, children }) {
  const { mailReady } = useSession().server;
  const { defaultValues } = form.formState;
  return (
    <>
      <TextField
        form={form}
        name="guestName"
        label="Lead guest"
        kind="name"
        autoComplete="off"
        autoFocus={autoFocus}
      />
      <StepperField form={form} name="partySize" label="Party size" most={MOST_GUESTS} />
      {children}
      <TextField
        form={form}
        name="guestEmail"
        label="Email (optional)"
        kind="email"
        autoComplete="off"
        hint={
          mailReady
            ? 'The ticket is sent here.'
            : 'Email is not set up, so show or share the ticket instead.'
        }
      />
      <TextField
        form={form}
        name="guestPhone"
        label="Phone (optional)"
        kind="phone"
        autoComplete="off"
      />
      <MoreDetails open={RARE_FIELDS.some((field) => detailText(defaultValues[field]))}>
        <RareFields form={form} />
      </MoreDetails>
      <TextField form={form} name="notes" label="Notes" kind="notes" />
    </>
  );
}
