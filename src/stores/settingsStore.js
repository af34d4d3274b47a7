import { createStore } from 'zustand/vanilla';

const KEY = 'settings';
const SQUARE_FEET_REGIONS = [
  'US',
  'PR',
  'CA',
  'GB',
  'IN',
  'PK',
  'HK',
  'SG',
  'MY',
  'AE',
];

export const createSettingsStore = ({ region }, localStore) => {
  const store = createStore(() => ({
    theme: 'system',
    units: SQUARE_FEET_REGIONS.includes(region) ? 'sqft' : 'sqm',
    // null shows each report in its own currency.
    currency: null,
    rates: null,
  }));

  return {
    ...store,
    load: async () => store.setState({ ...(await localStore.read(KEY)) }),
    change: changes => {
      store.setState(changes);
      localStore.write(KEY, store.getState());
    },
    clear: () => {
      store.setState(store.getInitialState());
      localStore.erase(KEY);
    },
  };
};
