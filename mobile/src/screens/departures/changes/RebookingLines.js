import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { formatWhen } from '#domain/time.js';
import { count } from '#domain/words.js';
import { ExpandableList, Fact, LinkRow, Option, Section, Sheet } from '@/components';
import { useSession } from '@/hooks/device';

/** One line for each party, with the parts of a split one together. */
const linesOf = (bookings) =>
  Object.values(groupBy(bookings, ({ partyId, bookingId }) => partyId ?? bookingId)).map(
    (parts) => ({
      ...parts[0],
      partySize: sumBy(parts, 'partySize'),
      bookingIds: parts.map(({ bookingId }) => bookingId),
    }),
  );

const nameOf = (line) => `${line.guestName} · ${count(line.partySize, 'guest')}`;

function TripPicker({ line, targets, onChoose, onClose }) {
  const { company } = useSession();
  const fitting = targets.filter(
    (trip) => trip.activityId === line.activityId && trip.seatsFree >= line.partySize,
  );
  const render = (trip) => (
    <Option
      key={trip.id}
      label={formatWhen(trip, company)}
      chosen={trip.id === line.departureId}
      onPress={() => onChoose(trip.id)}
    />
  );
  return (
    <Sheet title={nameOf(line)} onClose={onClose}>
      <Option
        label="Do not rebook"
        detail="They get the cancellation"
        chosen={Boolean(line.dropped)}
        onPress={() => onChoose(null)}
      />
      <ExpandableList items={fitting} most={20} render={render} />
      <Fact>
        {fitting.length
          ? 'Other parties are seated around your choice.'
          : 'No trip on these dates has room for them.'}
      </Fact>
    </Sheet>
  );
}

/** Where rebooking puts each party. A tap on a line changes it, which adds to the Owner's `choices`. */
export function RebookingLines({ plan, choices, onChange }) {
  const { company } = useSession();
  const [opened, setOpened] = useState();
  const targets = keyBy(plan.targets, 'id');
  const problems = keyBy(plan.problems, 'bookingId');

  function choose(departureId) {
    const others = choices.filter(({ bookingId }) => !opened.bookingIds.includes(bookingId));
    onChange([...others, ...opened.bookingIds.map((bookingId) => ({ bookingId, departureId }))]);
    setOpened(undefined);
  }

  function section(title, bookings, icon, detailOf) {
    const lines = linesOf(bookings);
    const render = (line) => (
      <LinkRow
        key={line.bookingId}
        testID="rebooking-line"
        icon={icon}
        label={nameOf(line)}
        detail={detailOf(line)}
        onPress={() => setOpened(line)}
      />
    );
    return (
      lines.length > 0 && (
        <Section title={`${title}: ${count(lines.length, 'party', 'parties')}`}>
          <ExpandableList items={lines} most={50} render={render} />
        </Section>
      )
    );
  }

  const whyLeft = ({ bookingId, dropped }) =>
    problems[bookingId]?.message ??
    `${dropped ? 'Not rebooked' : 'No room'}: they get the cancellation`;
  const whereTo = ({ was, departureId }) =>
    `${formatWhen(was, company)}${was.private ? ' (private)' : ''} → ${formatWhen(targets[departureId], company)}`;

  return (
    <>
      {section('Without a seat', plan.unseated, 'close-circle-outline', whyLeft)}
      {section('Moved', plan.moves, 'arrow-redo-outline', whereTo)}
      {opened && (
        <TripPicker
          line={opened}
          targets={plan.targets}
          onChoose={choose}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
