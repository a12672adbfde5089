import range from 'lodash/range.js';
import { canBoard, isNoShow } from '#domain/boarding/aboard.js';
import { count } from '#domain/words.js';
import { Button, Fact, Row, Stack, Text } from '@/components';
import { unlinkVoucher } from '@/hooks/boarding';
import { releaseSeats, setNoShow } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { NumberKeys } from './NumberKeys';
import { RebookButton } from './RebookButton';
import { checkinText, useBoarding } from './use-boarding';

function noShowLabel({ noShow, guestsAboard, partySize }) {
  if (noShow) return 'Expect again';
  return guestsAboard ? `Other ${partySize - guestsAboard}: no-show` : 'No-show';
}

async function release(party) {
  const agreed = await ask({
    title: `Release ${count(party.partySize, 'seat')}?`,
    body: `This cancels ${party.guestName}’s booking, without an email.`,
    yes: 'Release seats',
    danger: true,
  });
  if (agreed) await releaseSeats(party);
}

async function unlink(party, code) {
  const agreed = await ask({
    title: 'Remove this voucher?',
    body: `It will no longer scan as ${party.guestName}’s ticket. Any check-in stays.`,
    yes: 'Remove it',
    danger: true,
  });
  if (agreed) await unlinkVoucher(party, code);
}

/** All that can be done with a party at the boat. `onAction` is called before each action. */
export function BoardingControls({ party, departure, onAction }) {
  const { guestName, guestsAboard, partySize } = party;
  const { company, owner, today } = useSession();
  const { board, undo } = useBoarding(party, departure);
  const boardable = canBoard(party, departure, today);
  const action = (run) => (value) => {
    onAction?.();
    return run(value);
  };

  return (
    <>
      {guestsAboard > 0 && (
        <Row>
          <Stack grow>
            <Fact icon="time-outline">{checkinText(party.checkins[0], company)}</Fact>
          </Stack>
          <Button label="Undo" onPress={action(undo)} />
        </Row>
      )}
      {boardable && partySize > 1 && (
        <>
          <Text kind="caption">How many are aboard?</Text>
          <NumberKeys
            keys={range(1, partySize + 1)}
            columns={partySize <= 5 ? partySize : 4}
            chosen={guestsAboard}
            spoken={(guests) => `${guests} of ${partySize} aboard`}
            onPress={action((guests) => guests !== guestsAboard && board(guests))}
          />
        </>
      )}
      {boardable && guestsAboard < partySize && (
        <Row wrap>
          <Button
            grow
            kind="main"
            label={guestsAboard ? `Board the other ${partySize - guestsAboard}` : 'Check in'}
            spoken={guestsAboard ? undefined : `Check in ${guestName}`}
            onPress={action(() => board(partySize))}
          />
          <Button
            grow
            label={noShowLabel(party)}
            spoken={`${noShowLabel(party)}: ${guestName}`}
            onPress={action(() => setNoShow(party, !party.noShow))}
          />
        </Row>
      )}
      {boardable && owner && isNoShow(party) && (
        <Button kind="danger" label="Release seats" onPress={action(() => release(party))} />
      )}
      {party.refusal && <RebookButton party={party} onAction={onAction} />}
      {party.vouchers?.map((code) => (
        <Row key={code}>
          <Stack grow gap="none">
            <Text kind="caption">Linked voucher</Text>
            <Text kind="label" numberOfLines={2}>
              {code}
            </Text>
          </Stack>
          <Button
            label="Remove"
            spoken={`Remove voucher ${code}`}
            onPress={action(() => unlink(party, code))}
          />
        </Row>
      ))}
    </>
  );
}
