import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { formatDate, formatTime } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Badge, Button, Card, Figures, Headline, Rows, Text } from '@/components';
import { useSession } from '@/hooks/device';
import { shareCsv } from '@/platform/share';

// In the order in which they are listed: what needs a look comes first.
const TONES = {
  problem: 'red',
  cancelled: 'amber',
  changed: 'blue',
  new: 'green',
  skipped: 'grey',
  unchanged: 'grey',
};

function factsOf({ activityName, date, time, partySize }, company) {
  const when = date && [formatDate(date), time && formatTime(time, company)];
  return [activityName, when?.filter(Boolean).join(', '), partySize && count(partySize, 'guest')];
}

function ImportRow({ row: { line, outcome, message, guestName, booking } }) {
  const { company } = useSession();
  return (
    <Card testID="import-row">
      <Headline over={`Line ${line}`} name={guestName ?? 'No guest'}>
        <Badge tone={TONES[outcome]} label={outcome} />
      </Headline>
      {booking && <Text kind="aside">{factsOf(booking, company).filter(Boolean).join(' · ')}</Text>}
      {message ? (
        <Text kind="aside" tone={TONES[outcome]}>
          {message.replace(`Line ${line}: `, '')}
        </Text>
      ) : null}
    </Card>
  );
}

export function ImportRows({ report, header }) {
  const rows = useMemo(
    () => sortBy(report?.rows, (row) => Object.keys(TONES).indexOf(row.outcome)),
    [report],
  );
  return (
    <Rows
      items={rows}
      header={header}
      keyExtractor={({ line }) => String(line)}
      render={(row) => <ImportRow row={row} />}
    />
  );
}

export function ImportCounts({ report: { counts } }) {
  const others = {
    Changed: counts.changed,
    Cancelled: counts.cancelled,
    Unchanged: counts.unchanged,
    Skipped: counts.skipped,
  };
  const shown = Object.fromEntries(Object.entries(others).filter(([, number]) => number > 0));
  return (
    <Figures
      figures={{ New: counts.new, ...shown, Problems: counts.problem }}
      toneOf={{ Problems: counts.problem > 0 ? 'red' : undefined }}
    />
  );
}

export const SaveProblemsButton = ({ report: { problemsCsv } }) =>
  problemsCsv ? (
    <Button
      icon="download-outline"
      label="Save the problems as a file"
      onPress={() => shareCsv('rows-to-mend.csv', problemsCsv)}
    />
  ) : null;
