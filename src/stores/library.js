import { streetLine } from '@gablewise/core/property';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import {
  carriedAssumptions,
  newRecord,
  summarize,
} from '../utils/reportRecord';

/** Finished reports. The state holds the whole of those opened so far, by id. */
export const createLibrary = (
  { localStore, signal, reports, shares, deletions, photoFiles, reportsApi },
  prefix,
) => {
  const store = createStore(() => ({}));

  const writeResult = report => {
    localStore.write(prefix + report.id, report);
    if (store.getState()[report.id]) store.setState({ [report.id]: report });
  };

  const keepResult = report => {
    const record = reports.get(report.id);
    if (signal.aborted || !record) return;
    const assumptions = carriedAssumptions(record, report);
    if (!shallow(assumptions, record.edits.assumptions))
      edit(report.id, { assumptions });
    writeResult(report);
    reports.change(report.id, { summary: summarize(report) });
  };

  const load = async id => {
    if (store.getState()[id]) return;
    const { summary } = reports.get(id);
    const saved = await localStore.read(prefix + id).catch(() => null);
    const report = saved ?? (await reportsApi.fetch(id));
    // A newer result may have been saved while this one was being read.
    if (reports.get(id)?.summary !== summary)
      return reports.get(id) && load(id);
    if (!saved) keepResult(report);
    store.setState({ [id]: report });
  };

  /** Takes the server's copy, except for edits that this phone has yet to send. */
  const adopt = report => {
    const { id, title, assumptions, budgetItems, property } = report;
    if (signal.aborted || !report.keyMetrics || deletions.get(id)) return;
    const record = reports.get(id) ?? newRecord(id, report.createdAt);
    const edits = {
      ...(title !== streetLine(property) && { title }),
      assumptions,
      budgetItems,
      ...record.unsentEdits,
    };
    reports.put({ ...record, edits, summary: summarize(report) });
    writeResult(report);
  };

  const edit = (id, changes) =>
    reports.change(id, {
      edits: { ...reports.get(id)?.edits, ...changes },
      unsentEdits: { ...reports.get(id)?.unsentEdits, ...changes },
    });

  const forget = async id => {
    if (signal.aborted) return;
    reports.remove(id);
    localStore.erase(prefix + id);
    store.setState({ [id]: undefined });
    shares
      .all()
      .filter(share => share.reportId === id)
      .forEach(share => shares.remove(share.id));
    await photoFiles.removeAll(id);
  };

  const remove = id => {
    // Stays until the server has heard; sync then also retries the files.
    deletions.put({ id });
    forget(id).catch(() => {});
  };

  return { ...store, keepResult, load, adopt, edit, forget, remove };
};
