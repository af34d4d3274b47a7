import { createDisplay } from '@gablewise/core/display';
import { useMemo } from 'react';
import { useSetting } from './useStores';

/** Formats a report's figures in the user's units and currency. */
export const useDisplay = (reportCurrency = 'USD') => {
  const units = useSetting('units');
  const currency = useSetting('currency');
  const rates = useSetting('rates');
  return useMemo(
    () => createDisplay({ reportCurrency, units, currency, rates }),
    [reportCurrency, units, currency, rates],
  );
};
