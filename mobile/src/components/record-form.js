import { LoadedPage } from '@/components';

/** Makes a screen that adds a record or, given an `id`, edits the one that `useRecord` finds. */
export const recordForm = (title, useRecord, Form) =>
  function RecordFormScreen({ route: { params = {} }, navigation }) {
    const loaded = useRecord(params.id);
    const form = (record) => <Form {...{ record, params, navigation }} />;
    return params.id ? (
      <LoadedPage loaded={loaded} title={title}>
        {form}
      </LoadedPage>
    ) : (
      form()
    );
  };
