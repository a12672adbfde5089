import { useState } from 'react';
import { textMatcher } from '#domain/bookings/search.js';
import { weekdaysOf } from '#domain/time.js';
import {
  Awaiting,
  ChipsField,
  ExpandableList,
  Field,
  Option,
  SearchBox,
  Text,
  TextField,
} from '@/components';
import { useTimeZones } from '@/hooks/account';

const CLOCKS = [
  { value: 24, label: '24-hour (17:30)' },
  { value: 12, label: '12-hour (5:30 pm)' },
];

// Friday to Monday, which covers every country's custom.
const WEEK_STARTS = weekdaysOf({ weekStartsOn: 5 }).slice(0, 4);

const readable = (zone) => zone.replace(/_/g, ' ');

function ZonePicker({ value, onChange }) {
  const [typed, setTyped] = useState('');
  const searching = typed.trim() !== '';
  const { data: zones, error, refetch } = useTimeZones(searching);
  const matches = zones?.filter(textMatcher(typed));

  function choose(zone) {
    onChange(zone);
    setTyped('');
  }

  return (
    <>
      <Text kind="strong" testID="time-zone">
        {readable(value)}
      </Text>
      <SearchBox label="Search for another city" value={typed} onChange={setTyped} />
      {searching && !zones && <Awaiting of={{ error, retry: refetch }} />}
      {searching && zones && (
        <ExpandableList
          items={matches}
          render={(zone) => (
            <Option
              key={zone}
              label={readable(zone)}
              chosen={zone === value}
              onPress={() => choose(zone)}
            />
          )}
        />
      )}
      {searching && matches?.length === 0 && (
        <Text kind="aside">No zone has that name. Try your capital or your region.</Text>
      )}
    </>
  );
}

export const CompanyFields = ({ form, prefix = '' }) => (
  <>
    <TextField form={form} name={`${prefix}name`} label="Company name" kind="name" />
    <Field form={form} name={`${prefix}timeZone`} label="Time zone">
      {({ value, onChange }) => <ZonePicker value={value} onChange={onChange} />}
    </Field>
    <TextField
      form={form}
      name={`${prefix}replyEmail`}
      label="Reply-to email"
      kind="email"
      hint="Where guests’ replies go"
    />
    <ChipsField form={form} name={`${prefix}clockHours`} label="Clock" options={CLOCKS} />
    <ChipsField
      form={form}
      name={`${prefix}weekStartsOn`}
      label="Weeks start on"
      options={WEEK_STARTS}
    />
  </>
);
