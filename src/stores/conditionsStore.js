import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

export const canWork = ({ isOnline, isForeground }) => isOnline && isForeground;

/** The state of the phone. `interruptions` counts each loss of either. */
export const createConditionsStore = ({ connection }) => {
  const store = createStore(() => ({
    isOnline: true,
    isForeground: true,
    interruptions: 0,
    canSave: true,
  }));

  const note = (condition, holds) =>
    store.setState(({ interruptions }) => ({
      [condition]: holds,
      interruptions: interruptions + (holds ? 0 : 1),
    }));

  const watch = () => {
    const unsubscribe = connection.subscribe(isOnline =>
      note('isOnline', isOnline),
    );
    const appState = AppState.addEventListener('change', state => {
      note('isForeground', state !== 'background');
      // iOS reports no change that happened in the background.
      if (state === 'active') connection.refresh();
    });
    return () => {
      unsubscribe();
      appState.remove();
    };
  };

  return { ...store, watch };
};
