import { singleFlight } from '@gablewise/core/singleFlight';
import { createStore } from 'zustand/vanilla';
import { restsOn } from '../utils/reportRecord';
import { canWork } from './conditionsStore';

const EDIT_DELAY_MS = 1000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

const isQueued = share => share.status === 'queued';
const hasUnsentEdits = record => record.unsentEdits;
const tasksOf = (push, records) => records.map(record => () => push(record));

/**
 * Keeps the phone and the server in step. One loop does it all in order, so a
 * fetch never overtakes the edit or deletion that it should reflect.
 */
export const createSync = workspace => {
  const {
    conditions,
    settings,
    signal,
    reports,
    shares,
    deletions,
    account,
    library,
    drafts,
    sending,
    reportsApi,
    ratesApi,
  } = workspace;
  // Counted, so that a refresh asked for during a fetch gets a fetch of its own.
  const refreshes = { asked: 0, done: 0 };
  let retryMs = FIRST_RETRY_MS;
  let retryTimer;
  let editTimer;

  // A refusal is final, so it leaves the queue like a success.
  const unlessTemporary = error => {
    if (error.isTemporary) throw error;
  };

  const pushDeletion = async ({ id }) => {
    await reportsApi.remove(id).catch(unlessTemporary);
    await library.forget(id);
    deletions.remove(id);
  };

  const pushEdits = async ({ id, unsentEdits }) => {
    await reportsApi.edit(id, unsentEdits).catch(unlessTemporary);
    if (reports.get(id)?.unsentEdits === unsentEdits)
      reports.change(id, { unsentEdits: null });
  };

  const adopt = report => {
    library.adopt(report);
    // The server may have finished an analysis that this phone gave up on.
    const draft = drafts.get(report.id);
    if (draft?.status === 'failed' && restsOn(report, draft))
      drafts.finish(report.id);
  };

  const pullPage = async () => {
    const { asked } = refreshes;
    const page = await reportsApi.listChanges(account.get('sync')?.cursor);
    workspace.onAccountSeen();
    page.reports.forEach(adopt);
    await Promise.allSettled(
      page.deletedIds.filter(reports.get).map(library.forget),
    );
    account.put({ id: 'sync', cursor: page.cursor });
    if (page.hasMore) return runNow();
    const rates = await ratesApi.fetch();
    if (!signal.aborted) settings.change({ rates });
    refreshes.done = asked;
  };

  const waitingTasks = () => [
    ...tasksOf(pushDeletion, deletions.all()),
    ...tasksOf(sending.push, shares.all().filter(isQueued)),
    ...tasksOf(pushEdits, reports.all().filter(hasUnsentEdits)),
    ...(refreshes.asked > refreshes.done ? [pullPage] : []),
  ];

  /** Resolves with the first error, if any: a task that fails blocks no other. */
  const run = singleFlight(async () => {
    clearTimeout(retryTimer);
    const errors = [];
    for (const task of waitingTasks()) {
      if (signal.aborted || !conditions.getState().isOnline) return errors[0];
      await task().catch(error => errors.push(error));
    }
    if (!signal.aborted && waitingTasks().length > 0) {
      retryTimer = setTimeout(run, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
    return errors[0];
  });

  const runNow = () => {
    retryMs = FIRST_RETRY_MS;
    run();
  };

  const refresh = () => {
    refreshes.asked += 1;
    retryMs = FIRST_RETRY_MS;
    return run();
  };

  const whenAny = (collection, needsServer, act) =>
    collection.subscribe((now, before) => {
      if (
        Object.values(now).some(
          record =>
            record !== before[record.id] &&
            needsServer(record, before[record.id]),
        )
      )
        act();
    });

  whenAny(deletions, () => true, runNow);
  whenAny(
    shares,
    (share, before) => !before || share.isCancelling !== before.isCancelling,
    runNow,
  );
  whenAny(reports, hasUnsentEdits, () => {
    clearTimeout(editTimer);
    editTimer = setTimeout(runNow, EDIT_DELAY_MS);
  });
  const stopWatching = conditions.subscribe(
    (now, before) => canWork(now) && !canWork(before) && refresh(),
  );
  signal.addEventListener('abort', () => {
    stopWatching();
    [retryTimer, editTimer].forEach(timer => clearTimeout(timer));
  });
  const store = createStore(() => ({ hasRun: false }));
  refresh().then(() => store.setState({ hasRun: true }));

  return { ...store, refresh };
};
