import { DETAILS, detailText } from '#domain/bookings/details.js';
import { formatInstant } from '#domain/time.js';
import { Card, Loaded, Stack, Text } from '@/components';
import { useHistory } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';

const LABELS = { partySize: 'Party size', boatId: 'Boat', departureId: 'Departure' };

function describe([field, { from, to }]) {
  if (field === 'status') return to === 'cancelled' ? 'Cancelled' : 'Restored';
  if (field === 'noShow') return to ? 'Marked as a no-show' : 'Expected again';
  const label = LABELS[field] ?? DETAILS[field].label;
  return `${label}: ${detailText(from) || 'none'} → ${detailText(to) || 'none'}`;
}

export function History({ booking }) {
  const { company } = useSession();
  const boarded = booking.checkins.map(({ checkedInAt, memberName, guests }) => ({
    changedAt: checkedInAt,
    memberName,
    text: `Checked in, ${guests} aboard`,
  }));
  const withText = (entry) => ({
    ...entry,
    text: entry.changes ? Object.entries(entry.changes).map(describe).join('\n') : 'Booked',
  });
  return (
    <Loaded of={useHistory(booking)}>
      {(changes) => (
        <Card testID="history">
          {[...changes.map(withText), ...boarded]
            .sort((a, b) => b.changedAt.localeCompare(a.changedAt))
            .map(({ changedAt, memberName, text }, index) => (
              <Stack key={index} gap="none">
                <Text>{text}</Text>
                <Text kind="aside">{`${memberName} · ${formatInstant(changedAt, company)}`}</Text>
              </Stack>
            ))}
        </Card>
      )}
    </Loaded>
  );
}
