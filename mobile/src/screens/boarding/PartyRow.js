import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canBoard, partyStatus } from '#domain/boarding/aboard.js';
import { youngGuests } from '#domain/boarding/lists/passengers.js';
import { hasLeft } from '#domain/boarding/sailings.js';
import { boatOn } from '#domain/bookings/seats.js';
import { formatTimeOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import {
  Badge,
  Button,
  CallButton,
  Fact,
  Icon,
  Row,
  Sheet,
  Stack,
  Text,
  Touch,
} from '@/components';
import { BoardingControls } from '@/components/boarding/BoardingControls';
import { bookingMark } from '@/components/boarding/PartyBadges';
import { RebookButton } from '@/components/boarding/RebookButton';
import { useBoarding } from '@/components/boarding/use-boarding';
import { corner, outline, palette, space, TARGET, tinted } from '@/components/theme';
import { useSession } from '@/hooks/device';

function PartySheet({ party, departure, onAction, onClose }) {
  return (
    <Sheet title={party.guestName} onClose={onClose}>
      <Row>
        <Stack grow gap="hair">
          <Fact icon="people-outline">
            {[count(party.partySize, 'guest'), ...youngGuests(party)].join(' · ')}
          </Fact>
          <Fact icon="document-text-outline">{party.notes}</Fact>
        </Stack>
        <CallButton name={party.guestName} phone={party.guestPhone} />
      </Row>
      <BoardingControls {...{ party, departure, onAction }} />
    </Sheet>
  );
}

/** Undo is never where Check in was, so tapping again to be sure takes nothing back. */
function RowButtons({ party, departure, onTap, onMore }) {
  const { id, guestName, guestsAboard, partySize, checkedInAt } = party;
  const { company, today } = useSession();
  const { board, undo } = useBoarding(party, departure);
  const missing = partySize - guestsAboard;
  const boat = boatOn(departure, party.boatId);
  const tapping = (action) => () => {
    onTap?.(id);
    return action(partySize);
  };

  if (missing <= 0)
    return (
      <>
        <Row gap="hair" style={styles.step}>
          <Icon name="checkmark-circle" tone="green" />
          <Text kind="label" tone="green">
            {formatTimeOf(checkedInAt, company)}
          </Text>
        </Row>
        <Button
          kind="bare"
          iconOnly
          icon="arrow-undo-outline"
          label={`Undo check-in of ${guestName}`}
          onPress={tapping(undo)}
        />
      </>
    );
  return (
    <>
      <View style={styles.step}>
        {canBoard(party, departure, today) && (
          <Button
            kind={party.noShow || (boat && hasLeft(boat)) ? 'plain' : 'main'}
            label={guestsAboard ? `Board ${missing}` : 'Check in'}
            spoken={
              guestsAboard ? `Board ${missing} more of ${guestName}` : `Check in ${guestName}`
            }
            onPress={tapping(board)}
          />
        )}
      </View>
      <Button
        kind="bare"
        iconOnly
        icon="ellipsis-vertical"
        label={`More for ${guestName}`}
        onPress={onMore}
      />
    </>
  );
}

/** The boats that a party is on or booked on, unless that is just the one it is listed `under`. */
function boatNames({ aboard, boatId }, departure, under) {
  const ids = aboard.length ? aboard.map((place) => place.boatId) : [boatId];
  if (departure.boats.length === 1 || ids.every((id) => id === under)) return null;
  return ids.map((id) => boatOn(departure, id)?.name ?? 'Another boat').join(' and ');
}

/** Boarding changes a row's words and colour, and never its height or the place of its buttons. */
export const PartyRow = memo(function PartyRow({ party, departure, under, onTap }) {
  const { id, guestName, guestsAboard, partySize, refusal } = party;
  const { navigate } = useNavigation();
  // An id, because a row of search results is given one party after another.
  const [openId, setOpenId] = useState();
  const status = partyStatus(party, departure);
  const mark = bookingMark(party);
  const state = [
    status.key !== 'partly_aboard' && count(partySize, 'guest'),
    status.key !== 'not_saved' && status.label,
  ];
  const details = [boatNames(party, departure, under), ...youngGuests(party), party.notes].filter(
    Boolean,
  );
  // Someone aboard with no booking has no page to open.
  const Summary = party.status ? Touch : View;

  function act() {
    onTap?.(id);
    setOpenId(undefined);
  }

  return (
    <View testID="party" style={[styles.card, guestsAboard > 0 && styles[status.tone]]}>
      <View style={styles.line}>
        <Summary
          style={styles.summary}
          onPress={party.status && (() => navigate('Booking', { id, departureId: departure.id }))}
        >
          <Text kind="strong" numberOfLines={2}>
            {guestName}
          </Text>
          <Text kind="aside" tone={status.tone} numberOfLines={1}>
            {mark && !refusal && <Text kind="aside" tone={mark.tone}>{`${mark.label} · `}</Text>}
            {state.filter(Boolean).join(' · ')}
          </Text>
        </Summary>
        <RowButtons {...{ party, departure, onTap }} onMore={() => setOpenId(id)} />
      </View>
      {details.length > 0 && (
        <Text kind="aside" numberOfLines={2} style={styles.below}>
          {details.join(' · ')}
        </Text>
      )}
      {refusal && (
        <Row wrap spread style={styles.below}>
          <Badge {...mark} />
          <RebookButton party={party} />
        </Row>
      )}
      {openId === id && (
        <PartySheet {...{ party, departure }} onAction={act} onClose={() => setOpenId(undefined)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    ...outline(palette.line, corner.card),
    backgroundColor: palette.card,
    paddingVertical: 6,
    paddingLeft: space.gap,
  },
  green: tinted('green'),
  amber: tinted('amber'),
  line: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingRight: space.hair,
  },
  step: { minWidth: 92, justifyContent: 'center' },
  below: { marginRight: space.gap },
});
