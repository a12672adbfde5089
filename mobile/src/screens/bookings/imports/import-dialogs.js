// The dialogs in which the Owner corrects an import. Each gives `onDone` the options that change.
import zipObject from 'lodash/zipObject.js';
import { z } from 'zod';
import { IMPORT_FIELDS, withField } from '#domain/bookings/imports/fields.js';
import { LIMITS, text } from '#domain/fields.js';
import { count } from '#domain/words.js';
import { Button, CheckField, ChipsField, optionsFrom, Sheet, TextField } from '@/components';
import { useActivities } from '@/hooks/activities';
import { useSession } from '@/hooks/device';
import { useSchemaForm } from '@/hooks/form';
import { ChoiceSheet } from './ChoiceSheet';

const FIELDS = [
  { value: null, label: 'Left out' },
  ...Object.entries(IMPORT_FIELDS).map(([value, { label }]) => ({ value, label })),
];

const byKey = (named, values) =>
  zipObject(
    named.map(({ key }) => key),
    values.map((value) => value ?? undefined),
  );

const Columns = ({ layout, options: { choices }, onDone, onClose }) => (
  <ChoiceSheet
    title="Columns"
    items={layout.columns.map(({ header, samples, field }) => ({
      name: header,
      detail: samples.join(' · '),
      value: field,
    }))}
    options={FIELDS}
    choose={withField}
    onDone={(fields) =>
      onDone({ choices: { ...choices, sheet: layout.sheet ?? undefined, fields } })
    }
    onClose={onClose}
  />
);

function Activities({ report: { activities: named }, options: { choices }, onDone, onClose }) {
  const activities = useActivities().data?.filter((activity) => !activity.retired) ?? [];
  return (
    <ChoiceSheet
      title="Activities"
      items={named.map(({ name, rows, activityId }) => ({
        name: name || 'No activity named',
        detail: count(rows, 'row'),
        value: activityId,
      }))}
      options={[
        ...activities.map(({ id, name }) => ({ value: id, label: name })),
        { value: 'skip', label: 'Skip these rows' },
      ]}
      onDone={(ids) => onDone({ choices: { ...choices, activities: byKey(named, ids) } })}
      onClose={onClose}
    />
  );
}

const Statuses = ({ report: { statuses: named }, options: { choices }, onDone, onClose }) => (
  <ChoiceSheet
    title="Statuses"
    items={named.map(({ name, status }) => ({ name, value: status }))}
    options={optionsFrom({ confirmed: 'Booked', cancelled: 'Cancelled, or not booked' })}
    onDone={(meanings) => onDone({ choices: { ...choices, statuses: byKey(named, meanings) } })}
    onClose={onClose}
  />
);

/** Another sheet has other columns, so choosing it drops the matches made for this one. */
const Worksheets = ({ layout, onDone, onClose }) => (
  <ChoiceSheet
    items={[{ name: 'The sheet with the bookings', value: layout.sheet }]}
    options={layout.sheets.map((name) => ({ value: name, label: name }))}
    onDone={([sheet]) => (sheet === layout.sheet ? onClose() : onDone({ choices: { sheet } }))}
    onClose={onClose}
  />
);

const optionsSchema = z.object({
  source: text(LIMITS.name),
  email: z.boolean(),
  dateOrder: z.string().optional(),
});

function Options({ options: { source = '', email = false, dateOrder }, onDone, onClose }) {
  const { server } = useSession();
  const values = { source, email, dateOrder };
  const form = useSchemaForm({ schema: optionsSchema, values, guarded: false, save: onDone });
  return (
    <Sheet
      title="Options"
      closeLabel="Cancel"
      onClose={onClose}
      actions={<Button kind="main" label="Done" onPress={form.submit} />}
    >
      <TextField
        form={form}
        name="source"
        label="Source"
        hint="The hotel or seller, for rows that name none."
        kind="name"
      />
      {dateOrder && (
        <ChipsField
          form={form}
          name="dateOrder"
          label="Dates"
          options={optionsFrom({ dmy: 'Day first', mdy: 'Month first' })}
        />
      )}
      {server.mailReady && (
        <CheckField
          form={form}
          name="email"
          label="Email the guests"
          detail="Tickets for new and moved parties, and word of cancellations."
        />
      )}
    </Sheet>
  );
}

export const IMPORT_DIALOGS = { Columns, Activities, Statuses, Worksheets, Options };
