import { useState } from 'react';
import { showToast } from '../utils/toast';

/** [run, isBusy] for an async action whose failure is shown as a toast. */
export const useAction = (failureTitle, action) => {
  const [isBusy, setIsBusy] = useState(false);
  const run = async () => {
    if (isBusy) return;
    setIsBusy(true);
    try {
      await action();
    } catch (error) {
      showToast('error', failureTitle, error.message);
    }
    setIsBusy(false);
  };
  return [run, isBusy];
};
