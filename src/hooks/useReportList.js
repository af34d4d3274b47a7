import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { capRateOf, dateOf, searchTextOf } from '../utils/reportRecord';
import { fold, matcherFor } from '../utils/search';
import { useSetting, useWorkspace } from './useStores';

const SORT_KEYS = {
  date: record => Date.parse(dateOf(record)),
  // Reports in different currencies compare at the imported rates.
  value: ({ summary }, rates) =>
    summary &&
    summary.keyMetrics.estimatedValue / (rates?.rates[summary.currency] ?? 1),
  capRate: capRateOf,
};

// Folding is the cost of a search, so each version of a record is folded once.
const foldedTexts = new WeakMap();
const foldedTextOf = record => {
  if (!foldedTexts.has(record))
    foldedTexts.set(record, fold(searchTextOf(record)));
  return foldedTexts.get(record);
};

/** All reports in order, highest or newest first, and those that match the query. */
export const useReportList = (query, sortBy) => {
  const { reports, sync } = useWorkspace();
  const records = useStore(reports);
  const isRestoring = useStore(sync, ({ hasRun }) => !hasRun);
  const rates = useSetting('rates');
  const settledQuery = useDeferredValue(query.trim());

  const all = useMemo(
    () =>
      Object.values(records)
        .reverse()
        .map(record => ({
          record,
          key: SORT_KEYS[sortBy](record, rates) ?? -Number.MAX_VALUE,
        }))
        .sort((a, b) => b.key - a.key)
        .map(({ record }) => record),
    [records, rates, sortBy],
  );
  const matches = useMemo(() => {
    const isMatch = matcherFor(settledQuery);
    return settledQuery
      ? all.filter(record => isMatch(foldedTextOf(record)))
      : all;
  }, [all, settledQuery]);

  return { all, matches, isRestoring };
};
