import { useState } from 'react';
import { count } from '#domain/words.js';
import { Button, Fact, Page, Row } from '@/components';
import { saveImport, useImportPreview } from '@/hooks/imports';
import { IMPORT_DIALOGS } from './import-dialogs';
import { ImportQuestions, ImportRefusal } from './ImportQuestions';
import { ImportCounts, ImportRows, SaveProblemsButton } from './ImportRows';

function Corrections({ layout, report, openDialog }) {
  const labels = {
    Worksheets: layout.sheets.length > 1 && `Sheet: ${layout.sheet}`,
    Columns: report && 'Columns',
    Activities: report?.activities.length > 0 && 'Activities',
    Statuses: report?.statuses.length > 0 && 'Statuses',
    Options: report && 'Options',
  };
  const otherSheets = layout.sheets.filter((name) => name !== layout.sheet);
  const dropped = layout.columns.filter(({ field, samples }) => !field && samples.length > 0);
  return (
    <>
      <Row wrap>
        {Object.entries(labels).map(
          ([name, label]) =>
            label && <Button grow key={name} label={label} onPress={() => openDialog(name)} />,
        )}
      </Row>
      {otherSheets.length > 0 && (
        <Fact>{`One sheet goes in at a time. Not included: ${otherSheets.join(', ')}`}</Fact>
      )}
      {report && dropped.length > 0 && (
        <Fact>{`Left out: ${dropped.map(({ header }) => header).join(', ')}`}</Fact>
      )}
    </>
  );
}

function SaveButton({
  preview: {
    data: { counts },
    busy,
  },
  email,
  onPress,
}) {
  const rows = counts.new + counts.changed + counts.cancelled;
  const ready =
    rows > 0 ? `Import ${count(rows, 'row')}${email ? ' and email' : ''}` : 'Nothing to import';
  return (
    <Button
      kind="main"
      label={busy ? 'Checking…' : ready}
      disabled={busy || rows === 0}
      onPress={onPress}
    />
  );
}

export function ImportPreview({ file, onSaved, onDrop }) {
  const [options, setOptions] = useState({});
  const [dialog, openDialog] = useState(null);
  const preview = useImportPreview(file.bytes, options);
  const report = preview.data;
  const layout = report?.layout ?? preview.error?.layout;
  const Dialog = IMPORT_DIALOGS[dialog];

  function change(changes) {
    setOptions({ ...options, ...changes });
    openDialog(null);
  }

  const header = (
    <>
      {report && <ImportCounts report={report} />}
      {report ? (
        <ImportQuestions {...{ report, options, change, openDialog }} />
      ) : (
        <ImportRefusal {...{ preview, change, openDialog }} />
      )}
      {layout && <Corrections {...{ layout, report, openDialog }} />}
      {report && <SaveProblemsButton report={report} />}
    </>
  );
  const save = () => saveImport(file.bytes, options).then(onSaved);

  return (
    <Page
      list
      title="Import preview"
      subtitle={file.name}
      actions={
        <Button kind="bare" iconOnly icon="close" label="Choose another file" onPress={onDrop} />
      }
      footer={report && <SaveButton preview={preview} email={options.email} onPress={save} />}
    >
      <ImportRows {...{ report, header }} />
      {Dialog && layout && (
        <Dialog {...{ layout, report, options }} onDone={change} onClose={() => openDialog(null)} />
      )}
    </Page>
  );
}
