import sortBy from 'lodash/sortBy.js';
import { stillToCome } from '#domain/boarding/aboard.js';
import { runsOn } from '#domain/time.js';
import { Button, Callout, ExpandableList, Stack, Text } from '@/components';
import { GuestHit } from '@/components/bookings/GuestHit';
import { useNow, useSession } from '@/hooks/device';

/** The tickets that match a search, likeliest first, to check in or to link a `voucher` to. */
export function GuestMatches({ tickets, typed, target, voucher, onChoose, onCancel }) {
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
      <ExpandableList
        items={likeliestFirst}
        most={4}
        render={(ticket) => (
          <GuestHit key={ticket.booking.id} {...ticket} onPress={() => onChoose(ticket)} />
        )}
      />
      {typed && tickets.length === 0 ? (
        <Text kind="aside">Nobody on this phone’s lists matches.</Text>
      ) : null}
    </Stack>
  );
}
