import { useNavigation } from '@react-navigation/native';
import { count } from '#domain/words.js';
import { Button, Callout, Page } from '@/components';
import { ImportCounts, ImportRows, SaveProblemsButton } from './ImportRows';

export function ImportResult({ file, result, onAnotherSheet }) {
  const { goBack } = useNavigation();
  const { counts, tripsAdded, layout } = result;
  const notes = [
    layout.sheets.length > 1 && `From the sheet “${layout.sheet}” only.`,
    tripsAdded > 0 && `${count(tripsAdded, 'trip')} added.`,
    counts.problem > 0 && `${count(counts.problem, 'row')} did not go in. Mend and import again.`,
  ];
  const header = (
    <>
      <Callout
        role="status"
        tone={counts.problem > 0 ? 'amber' : 'green'}
        title={`${count(counts.new + counts.changed + counts.cancelled, 'row')} imported`}
        detail={notes.filter(Boolean).join(' ')}
      />
      <ImportCounts report={result} />
      <SaveProblemsButton report={result} />
      {layout.sheets.length > 1 && <Button label="Import another sheet" onPress={onAnotherSheet} />}
    </>
  );
  return (
    <Page
      list
      title="Imported"
      subtitle={file.name}
      footer={<Button kind="main" label="Done" onPress={goBack} />}
    >
      <ImportRows report={result} header={header} />
    </Page>
  );
}
