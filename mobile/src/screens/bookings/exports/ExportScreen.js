import { z } from 'zod';
import { dateRange, LIMITS } from '#domain/fields.js';
import { monthOf } from '#domain/time.js';
import { ClockField, Field, FormPage, Option, Stack } from '@/components';
import { useSession } from '@/hooks/device';
import { shareExport } from '@/hooks/exports';
import { useSchemaForm } from '@/hooks/form';

const FILES = {
  bookings: { label: 'Bookings', detail: 'Every booking, in a file that can be imported again.' },
  sources: { label: 'Guests by source', detail: 'How many each hotel or seller sent.' },
  crew: { label: 'Crew hours', detail: 'Each person’s trips and hours.' },
};

const wanted = dateRange(LIMITS.rangeDays).and(z.object({ file: z.enum(Object.keys(FILES)) }));

export function ExportScreen() {
  const { today } = useSession();
  const form = useSchemaForm({
    schema: wanted,
    values: { file: 'bookings', ...monthOf(today) },
    guarded: false,
    save: ({ file, ...range }) => shareExport(file, range),
  });
  return (
    <FormPage form={form} title="Export" saveLabel="Export as CSV">
      <Field form={form} name="file" label="What">
        {({ value, onChange }) => (
          <Stack gap="tight" role="radiogroup" aria-label="What">
            {Object.entries(FILES).map(([file, words]) => (
              <Option
                key={file}
                {...words}
                chosen={file === value}
                onPress={() => onChange(file)}
              />
            ))}
          </Stack>
        )}
      </Field>
      <ClockField form={form} name="from" label="From" mode="date" />
      <ClockField form={form} name="to" label="To" mode="date" />
    </FormPage>
  );
}
