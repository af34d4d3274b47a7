import { countOf } from '@gablewise/core/format';
import { createApiClient } from '../services/apiClient';
import { createRatesApi } from '../services/ratesApi';
import { createReportsApi } from '../services/reportsApi';
import { createSharesApi } from '../services/sharesApi';
import { createCollection } from './createCollection';
import { createDrafts } from './drafts';
import { createGeneration } from './generation';
import { createLibrary } from './library';
import { createPhotoFiles } from './photoFiles';
import { createSending } from './sending';
import { createSync } from './sync';

const COLLECTIONS = ['reports', 'lenders', 'shares', 'deletions', 'account'];

const prefixOf = (user, name) => `${user.id}/${name}/`;

export const readWorkspace = (localStore, user) =>
  localStore.readGroups(COLLECTIONS.map(name => prefixOf(user, name)));

/** One account's data and running work. Nothing in it outlives close(). */
export const openWorkspace = (
  app,
  saved,
  { user, token, onUnauthorized, onAccountSeen },
) => {
  const closing = new AbortController();
  const client = createApiClient({
    serverUrl: app.services.serverUrl,
    token,
    onUnauthorized,
  });
  const workspace = {
    ...app,
    user,
    onAccountSeen,
    signal: closing.signal,
    close: () => closing.abort(),
    reportsApi: createReportsApi(client),
    sharesApi: createSharesApi(client),
    ratesApi: createRatesApi(client),
  };
  COLLECTIONS.forEach((name, index) => {
    workspace[name] = createCollection(
      workspace,
      prefixOf(user, name),
      saved[index],
    );
  });

  app.settings.open(workspace.account);

  // Each part may use the parts above it.
  workspace.photoFiles = createPhotoFiles(workspace);
  workspace.library = createLibrary(workspace, prefixOf(user, 'results'));
  workspace.drafts = createDrafts(workspace);
  workspace.sending = createSending(workspace);
  workspace.generation = createGeneration(workspace);
  workspace.sync = createSync(workspace);

  const unreadable = app.localStore.countUnreadable(`${user.id}/`);
  if (unreadable > 0) {
    app.notify(
      'error',
      `${countOf(unreadable, 'saved item')} could not be read`,
      'Nothing was erased. Updating the app may help.',
    );
  }
  return workspace;
};
