import { useMemo } from 'react';
import { useStore } from 'zustand';
import { capRateOf, dateOf, searchTextOf } from '../utils/reportRecord';
import { matcherFor } from '../utils/search';
import { useSetting, useWorkspace } from './useStores';

const SORT_KEYS = {
  date: record => Date.parse(dateOf(record)),
  // Reports in different currencies compare at the imported rates.
  value: ({ summary }, rates) =>
    summary &&
    summary.keyMetrics.estimatedValue / (rates?.rates[summary.currency] ?? 1),
  capRate: capRateOf,
};

/** All reports in order, highest or newest first, and those that match the query. */
export const useReportList = (query, sortBy) => {
  const { reports, account, sync } = useWorkspace();
  const records = useStore(reports);
  const hasFetched = useStore(account, saved => Boolean(saved.sync));
  const hasTried = useStore(sync, ({ hasRun }) => hasRun);
  const rates = useSetting('rates');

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
    const isMatch = matcherFor(query);
    return query ? all.filter(record => isMatch(searchTextOf(record))) : all;
  }, [all, query]);

  return { all, matches, hasFetched, hasTried };
};
