import sortBy from 'lodash/sortBy.js';
import { stillToCome } from '#domain/boarding/aboard.js';
import { runsOn } from '#domain/time.js';
import { Button, Callout, ExpandableList, Stack, Text } from '@/components';
import { GuestHit } from '@/components/bookings/GuestHit';
import { useNow, useSession } from '@/hooks/device';

/** Tickets to choose from, likeliest first. */
export function TicketChoices({ tickets, target = {}, onChoose }) {
  const { today } = useSession();
  const now = Date.parse(useNow());
  const likeliestFirst = sortBy(
    tickets,
    ({ departure }) => departure.id !== target.departureId,
    ({ departure }) => !runsOn(departure, today),
    ({ booking }) => !stillToCome(booking),
    ({ departure }) => Math.abs(Date.parse(departure.startAt) - now),
    ({ booking }) => booking.boatId !== target.boatId,
  );
  return (
    <ExpandableList
      items={likeliestFirst}
      most={4}
      render={(ticket) => (
        <GuestHit key={ticket.booking.id} {...ticket} onPress={() => onChoose(ticket)} />
      )}
    />
  );
}

/** The tickets that match a search, to check in or to link a `voucher` to. */
export function GuestMatches({ tickets, typed, target, voucher, onChoose, onCancel }) {
  return (
    <Stack gap="tight">
      {voucher ? (
        <Callout
          tone="blue"
          icon="link"
          title="Whose voucher is it?"
          detail={typed ? 'Tap the guest to check them in.' : 'Type the guest’s name below.'}
          aside={
            <Button kind="bare" iconOnly icon="close" label="Do not link" onPress={onCancel} />
          }
        />
      ) : (
        <Text kind="caption">Tap a guest to check in</Text>
      )}
      <TicketChoices {...{ tickets, target, onChoose }} />
      {typed && tickets.length === 0 ? (
        <Text kind="aside">Nobody on this phone’s lists matches.</Text>
      ) : null}
    </Stack>
  );
}
