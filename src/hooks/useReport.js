import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { titleOf } from '../utils/reportRecord';
import { useWorkspace } from './useStores';

export const useRecord = id =>
  useStore(useWorkspace().reports, records => records[id]);

/** A finished report with the user's edits; null until it has been read. */
export const useReport = id => {
  const { library } = useWorkspace();
  const record = useRecord(id);
  const result = useStore(library, results => results[id]);
  const [error, setError] = useState(null);
  const isFinished = Boolean(record?.summary);

  const load = useCallback(() => {
    setError(null);
    if (isFinished) library.load(id).catch(setError);
  }, [library, id, isFinished]);
  useEffect(load, [load]);

  const edits = record?.edits;
  const title = record && titleOf(record);
  const report = useMemo(
    () => (result && edits ? { ...result, ...edits, title } : null),
    [result, edits, title],
  );
  return { record, report, error, retry: load };
};
