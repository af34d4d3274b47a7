import { returnsOf } from '@gablewise/core/investment';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useWorkspace } from './useStores';

// Faster than anyone reads a figure, and light enough for a slow phone.
const REDRAW_MS = 125;

/**
 * Edits a report's assumptions. A slider in motion writes only to `dragged`,
 * so that it redraws a few figures and saves nothing.
 */
export const useAssumptions = id => {
  const { reports, library } = useWorkspace();
  return useMemo(() => {
    const dragged = createStore(() => ({}));
    let latest = null;
    const showLatest = () => {
      if (latest) dragged.setState(latest);
      latest = null;
    };
    const replace = assumptions => {
      latest = null;
      library.edit(id, { assumptions });
      dragged.setState({}, true);
    };
    return {
      dragged,
      drag: (key, value) => {
        if (!latest) setTimeout(showLatest, REDRAW_MS);
        latest = { [key]: value };
      },
      /** A null value goes back to the default. */
      save: (key, value) => {
        const { [key]: before, ...others } = reports.get(id).edits.assumptions;
        replace(value == null ? others : { ...others, [key]: value });
      },
      reset: () => replace({}),
    };
  }, [reports, library, id]);
};

export const useLiveReturns = (report, dragged, isInSight = true) =>
  returnsOf(report, {
    ...report.assumptions,
    ...useStore(dragged, values => isInSight && values),
  });
