import { createLocalStore } from '../services/localStore';
import { createConditionsStore } from './conditionsStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';

/** All of the app's state. start() begins its work and returns what stops it. */
export const createStores = (services, notify) => {
  const conditions = createConditionsStore(services);
  const localStore = createLocalStore(services.storage, canSave =>
    conditions.setState({ canSave }),
  );
  const settings = createSettingsStore(services);
  const session = createSessionStore({
    services,
    localStore,
    conditions,
    settings,
    notify,
  });

  const start = () => {
    const stopWatching = conditions.watch();
    session.start();
    return () => {
      stopWatching();
      session.close();
    };
  };

  return { services, conditions, settings, session, start };
};
