import partition from 'lodash/partition.js';
import { formatDate } from '#domain/time.js';
import { count, firstFew, tripName } from '#domain/words.js';
import { Awaiting, Button, Callout, ExpandableList, Fact, Option } from '@/components';
import { useSession } from '@/hooks/device';
import { showPaywall } from '@/hooks/feedback';

/** What stands in for a preview that the server could not give. */
export function ImportRefusal({ preview, change, openDialog }) {
  const { error } = preview;
  if (!error?.isFinal) return <Awaiting of={preview} />;
  const { unclearDate, layout, message } = error;
  if (unclearDate) {
    return (
      <Callout
        tone="blue"
        title={`Which date is ${unclearDate.cell}?`}
        detail="Does the day or the month come first in this file?"
      >
        {['dmy', 'mdy'].map((dateOrder) => (
          <Button
            grow
            key={dateOrder}
            label={formatDate(unclearDate[dateOrder])}
            onPress={() => change({ dateOrder })}
          />
        ))}
      </Callout>
    );
  }
  return (
    <Callout role="alert" tone={layout ? 'amber' : 'red'} title={message}>
      {layout && <Button grow label="Match the columns" onPress={() => openDialog('Columns')} />}
    </Callout>
  );
}

function MissingTrips({ trips, chosen, onPress }) {
  const { company, today } = useSession();
  const [possible, impossible] = partition(trips, (trip) => !trip.problem);
  const past = possible.filter((trip) => trip.date < today).length;
  const detail = [
    possible[0] && `${possible.length > 1 ? 'Such as ' : ''}${tripName(possible[0], company)}.`,
    past > 0 && `${past} in the past.`,
  ];
  return (
    <>
      {possible.length > 0 && (
        <Option
          several
          label={`Add ${count(possible.length, 'missing trip')}`}
          detail={detail.filter(Boolean).join(' ')}
          {...{ chosen, onPress }}
        />
      )}
      <ExpandableList
        items={impossible}
        most={1}
        render={(trip, index) => (
          <Fact
            key={index}
            tone="amber"
          >{`${tripName(trip, company)} cannot be added. ${trip.problem}`}</Fact>
        )}
      />
    </>
  );
}

const Unknown = ({ named, noun, onPress }) =>
  named.length > 0 && (
    <Callout
      title={`${count(named.length, ...noun)} to match`}
      detail={firstFew(
        named.map(({ name }) => name || 'Rows that name none'),
        2,
      ).join(', ')}
      onPress={onPress}
    />
  );

/** What the Owner can answer to turn problems into bookings. */
export const ImportQuestions = ({ report, options, change, openDialog }) => (
  <>
    <Unknown
      named={report.activities.filter(({ activityId }) => !activityId)}
      noun={['activity', 'activities']}
      onPress={() => openDialog('Activities')}
    />
    <Unknown
      named={report.statuses.filter(({ status }) => !status)}
      noun={['status', 'statuses']}
      onPress={() => openDialog('Statuses')}
    />
    <MissingTrips
      trips={report.missingTrips}
      chosen={Boolean(options.createTrips)}
      onPress={() => change({ createTrips: !options.createTrips })}
    />
    {report.rowsOverPlan > 0 && (
      <Callout
        title={`${count(report.rowsOverPlan, 'row')} over the free plan’s limit`}
        detail="Subscribe to bring in all of them."
        onPress={() => showPaywall('bookings')}
      />
    )}
  </>
);
