import { MOST_GUESTS } from '#domain/bookings/schemas.js';
import { StepperField, TextField } from '@/components';
import { useSession } from '@/hooks/device';
import { toast } from '@/hooks/feedback';

export const partyValues = (booking = {}) => ({
  guestName: booking.guestName ?? '',
  partySize: booking.partySize ?? 1,
  guestEmail: booking.guestEmail ?? '',
  guestPhone: booking.guestPhone ?? '',
  notes: booking.notes ?? '',
});

export const toastSaveState = (state) =>
  toast(state === 'accepted' ? 'Booking saved' : 'Kept on this device until the server answers');

/** The two fields that a walk-up needs come first, and `children` after them. */
export function PartyFields({ form, autoFocus, children }) {
  const { mailReady } = useSession().server;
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
      <TextField form={form} name="notes" label="Notes" kind="notes" />
    </>
  );
}
