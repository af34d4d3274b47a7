import { returnsOf } from '@gablewise/core/investment';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useWorkspace } from './useStores';

/**
 * Edits a report's assumptions. A slider in motion writes only to `dragged`,
 * so that each frame redraws a few figures and saves nothing.
 */
export const useAssumptions = id => {
  const { reports, library } = useWorkspace();
  return useMemo(() => {
    const dragged = createStore(() => ({}));
    const replace = assumptions => {
      library.edit(id, { assumptions });
      dragged.setState({}, true);
    };
    return {
      dragged,
      drag: (key, value) => dragged.setState({ [key]: value }),
      /** A null value goes back to the default. */
      save: (key, value) => {
        const { [key]: before, ...others } = reports.get(id).edits.assumptions;
        replace(value == null ? others : { ...others, [key]: value });
      },
      reset: () => replace({}),
    };
  }, [reports, library, id]);
};

export const useLiveReturns = (report, dragged) =>
  returnsOf(report, { ...report.assumptions, ...useStore(dragged) });
