import { useEffect, useState } from 'react';
import { IMPORT_LIMITS } from '#domain/bookings/imports/fields.js';
import { pickFile } from '@/platform/pick-file';
import * as imports from '@/services/imports';
import { online } from './behaviours';
import { usePlan } from './plan';

const previewImport = online(imports.preview);
export const saveImport = online(imports.save);

export const pickSpreadsheet = () =>
  pickFile((size) => {
    const { megabytes } = IMPORT_LIMITS;
    if (size > megabytes * 2 ** 20)
      throw new Error(`This file is larger than ${megabytes} MB. Split it into smaller files.`);
  });

/**
 * What importing would do, asked again whenever the options or the plan change. The last answer
 * stays until the next, and `busy` says that it is out of date.
 */
export function useImportPreview(upload, options) {
  const { subscribed } = usePlan();
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState({});
  const question = JSON.stringify({ options, subscribed, tries });

  useEffect(() => {
    let isWanted = true;
    previewImport(upload, JSON.parse(question).options).then(
      (data) => isWanted && setAnswer({ question, data }),
      (error) => isWanted && setAnswer({ question, error }),
    );
    return () => void (isWanted = false);
  }, [upload, question]);

  const busy = answer.question !== question;
  return {
    data: answer.data,
    error: busy ? null : answer.error,
    busy,
    retry: () => setTries(tries + 1),
  };
}
