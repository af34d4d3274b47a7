import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useWorkspace } from './useStores';

/** A report's sends, newest first, and those that the user should know about. */
export const useShares = reportId => {
  const all = useStore(
    useWorkspace().shares,
    useShallow(shares =>
      Object.values(shares)
        .filter(share => share.reportId === reportId)
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    ),
  );
  return {
    all,
    queued: all.filter(share => share.status === 'queued'),
    newlyFailed: all.filter(
      share => share.status === 'failed' && !share.isSeen,
    ),
  };
};
