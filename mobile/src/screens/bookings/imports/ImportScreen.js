import { useState } from 'react';
import { z } from 'zod';
import { IMPORT_LIMITS } from '#domain/bookings/imports/fields.js';
import { Button, Fact, Page, Text, TextField } from '@/components';
import { useSchemaForm } from '@/hooks/form';
import { pickSpreadsheet } from '@/hooks/imports';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';

const pasted = z.object({ cells: z.string().regex(/\S/, 'Paste some cells, with their headers') });

export function ImportScreen() {
  const [file, setFile] = useState(null);
  const [result, setResult] = useState(null);
  const form = useSchemaForm({
    schema: pasted,
    values: { cells: '' },
    guarded: !result,
    save: ({ cells }) => setFile({ name: 'Pasted cells', bytes: cells }),
  });

  if (result) return <ImportResult {...{ file, result }} onAnotherSheet={() => setResult(null)} />;
  if (file) return <ImportPreview file={file} onSaved={setResult} onDrop={() => setFile(null)} />;
  return (
    <Page title="Import bookings">
      <Text>
        Bring in your own spreadsheet or a seller’s export. Each row needs a date, a name and a
        party size. You see what would happen before anything is saved.
      </Text>
      <Button
        kind="main"
        icon="document-outline"
        label="Choose a file"
        onPress={() => pickSpreadsheet().then(setFile)}
      />
      <Fact>{`CSV or .xlsx, up to ${IMPORT_LIMITS.rows.toLocaleString('en')} rows.`}</Fact>
      <Fact icon="refresh">Load a newer copy any time: only what has changed goes in.</Fact>
      <TextField form={form} name="cells" label="Or paste cells" kind="notes" numberOfLines={5} />
      <Button label="Preview pasted cells" onPress={form.submit} />
    </Page>
  );
}
