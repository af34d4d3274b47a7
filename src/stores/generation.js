import { createStore } from 'zustand/vanilla';
import { isGenerating, keysOf, restsOn, titleOf } from '../utils/reportRecord';
import { pause, until } from '../utils/waiting';
import { isWaitingOnPhone } from './sending';
import { uploadPhotos } from './uploadPhotos';
import { withRetries } from './withRetries';

const POLL_MS = 1500;
// About half a minute, which outlasts a restart of the server.
const ANALYSIS_RETRIES = 6;
const REPLACED = 'This report was changed elsewhere meanwhile. Try again.';

/** Takes drafts to ready, whichever screen is open. The state is each photo's progress. */
export const createGeneration = workspace => {
  const { conditions, notify, reports, shares, drafts, library, reportsApi } =
    workspace;
  const progress = createStore(() => ({}));
  const runs = new Map();
  const watched = new Set();

  const resetPhotos = (id, shouldReset) =>
    drafts
      .get(id)
      .photos.map(photo =>
        shouldReset(photo) ? { ...photo, uploadState: 'pending' } : photo,
      );

  const analyze = async (id, signal) => {
    // A queued send must capture the report as it was before this analysis.
    const isUnheard = share => share.reportId === id && isWaitingOnPhone(share);
    await until(shares, all => !Object.values(all).some(isUnheard), signal);

    const draft = drafts.get(id);
    const patiently = call =>
      withRetries({ conditions, signal, retries: ANALYSIS_RETRIES }, call);
    let report = await patiently(() =>
      reportsApi.analyze(
        id,
        { address: draft.property, photoKeys: keysOf(draft) },
        signal,
      ),
    );
    while (report.status === 'analyzing') {
      await pause(POLL_MS, signal);
      report = await patiently(() => reportsApi.fetch(id, signal));
    }
    if (report.errorMessage) throw new Error(report.errorMessage);
    if (!restsOn(report, draft)) throw new Error(REPLACED);
    return report;
  };

  const uploadAndAnalyze = async (id, signal) => {
    await uploadPhotos(workspace, id, {
      signal,
      onProgress: (photoId, share) => progress.setState({ [photoId]: share }),
    });
    drafts.change(id, { status: 'analyzing' });
    return analyze(id, signal);
  };

  const run = async id => {
    runs.set(id, new AbortController());
    const { signal } = runs.get(id);
    const announce = (kind, title) =>
      watched.has(id) || notify(kind, title, titleOf(reports.get(id)));
    try {
      const report = await uploadAndAnalyze(id, signal).catch(error => {
        if (error.code !== 'photo_missing') throw error;
        // The server lets go of a draft's photos after a week.
        drafts.change(id, {
          status: 'uploading',
          photos: resetPhotos(id, () => true),
        });
        return uploadAndAnalyze(id, signal);
      });
      if (signal.aborted) return;
      library.keepResult(report);
      drafts.finish(id);
      announce('success', 'Your report is ready');
    } catch (error) {
      if (signal.aborted) return;
      drafts.change(id, { status: 'failed', errorMessage: error.message });
      announce('error', 'A report could not be finished');
    } finally {
      runs.delete(id);
    }
  };

  const start = id => {
    if (runs.has(id)) return;
    const photos = resetPhotos(
      id,
      ({ uploadState }) => uploadState === 'failed',
    );
    drafts.change(id, { status: 'uploading', errorMessage: null, photos });
    run(id);
  };

  /** While a screen shows this run, its outcome needs no toast. */
  const watch = id => {
    watched.add(id);
    return () => {
      watched.delete(id);
    };
  };

  reports.subscribe(records =>
    runs.forEach((controller, id) => records[id] || controller.abort()),
  );
  workspace.signal.addEventListener('abort', () =>
    runs.forEach(controller => controller.abort()),
  );
  reports
    .all()
    .filter(isGenerating)
    .forEach(({ id }) => run(id));

  return { ...progress, start, watch };
};
