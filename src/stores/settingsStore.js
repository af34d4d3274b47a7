import { createStore } from 'zustand/vanilla';

const SQUARE_FEET_REGIONS = 'US PR CA GB IN PK HK SG MY AE'.split(' ');

/** The settings in force: those of the account that signed in last. */
export const createSettingsStore = ({ region }) => {
  const store = createStore(() => ({
    theme: 'system',
    units: SQUARE_FEET_REGIONS.includes(region) ? 'sqft' : 'sqm',
    // null shows each report in its own currency.
    currency: null,
    rates: null,
  }));
  let account;

  return {
    ...store,
    open: collection => {
      account = collection;
      store.setState({
        ...store.getInitialState(),
        ...account.get('settings'),
      });
    },
    change: changes => {
      store.setState(changes);
      account.put({ ...store.getState(), id: 'settings' });
    },
  };
};
