import { createStore } from 'zustand/vanilla';
import { createAccountApi } from '../services/accountApi';
import { createApiClient } from '../services/apiClient';
import { withDeadline } from '../utils/waiting';
import { openWorkspace, readWorkspace } from './workspace';

const KEY = 'session';
const READ_DEADLINE_MS = 10_000;
const ignore = () => {};

/** Who is signed in. `phase` is starting, blocked (the store is unreadable) or open. */
export const createSessionStore = app => {
  const { services, localStore, notify } = app;
  const { serverUrl, keychain, googleSignIn, files } = services;
  const store = createStore(() => ({ phase: 'starting', workspace: null }));
  const accountApi = token =>
    createAccountApi(createApiClient({ serverUrl, token }));
  let session = null;

  const saveSession = changes => {
    const { token, ...saved } = Object.assign(session, changes);
    localStore.write(KEY, saved);
  };

  const close = () => {
    store.getState().workspace?.close();
    store.setState({ workspace: null });
    session = null;
  };

  // By now another account may be signed in, which must be left alone.
  const end = async (ended, { erase }) => {
    const { id } = ended.user;
    const { workspace } = store.getState();
    if (session?.user.id === id) close();
    if (erase)
      await Promise.allSettled([
        files.remove(id),
        localStore.eraseUnder(`${id}/`),
      ]);
    if (session) return;

    localStore.erase(KEY);
    await Promise.allSettled([
      keychain.clear(),
      googleSignIn.signOut(),
      workspace?.sending.discardPreviews(),
    ]);
  };

  const open = (opened, saved) => {
    session = opened;
    const whileCurrent = action => () => session === opened && action();
    const workspace = openWorkspace(app, saved, {
      ...opened,
      onUnauthorized: whileCurrent(() => {
        notify(
          'info',
          'You were signed out',
          opened.isDeleting ? null : 'Sign in again: your work is kept.',
        );
        end(opened, { erase: opened.isDeleting });
      }),
      onAccountSeen: whileCurrent(
        () => opened.isDeleting && saveSession({ isDeleting: false }),
      ),
    });
    store.setState({ phase: 'open', workspace });
  };

  const restore = async () => {
    const stored = await localStore.read(KEY);
    // The iOS keychain outlives a reinstall, so a token alone signs nobody in.
    if (!stored) await keychain.clear().catch(ignore);
    const secret =
      stored && JSON.parse(await keychain.read().catch(() => null));
    if (!secret || secret.userId !== stored.user.id) return null;
    return [
      { ...stored, token: secret.token },
      await readWorkspace(localStore, stored.user),
    ];
  };

  const start = async () => {
    store.setState({ phase: 'starting' });
    try {
      const restored = await withDeadline(restore(), READ_DEADLINE_MS);
      if (restored) open(...restored);
      else store.setState({ phase: 'open' });
    } catch {
      store.setState({ phase: 'blocked' });
    }
  };

  const signIn = async () => {
    const idToken = await googleSignIn.signIn();
    if (!idToken) return;
    const { token, user } = await accountApi().signIn(idToken);
    const saved = await withDeadline(
      readWorkspace(localStore, user),
      READ_DEADLINE_MS,
    );
    await keychain.write(JSON.stringify({ token, userId: user.id }));
    open({ token, user }, saved);
    saveSession();
  };

  const signOut = () => {
    accountApi(session.token).signOut().catch(ignore);
    return end(session, { erase: false });
  };

  const deleteAccount = async () => {
    // Should the reply be lost, the next 401 finishes clearing this phone.
    saveSession({ isDeleting: true });
    const deleted = session;
    await localStore.flush();
    try {
      await accountApi(deleted.token).remove();
      notify('success', 'Your account was deleted');
    } catch (error) {
      if (error.code !== 'signed_out') throw error;
      notify(
        'info',
        'This phone is cleared',
        'Your session had already ended. Sign in to check that the account is gone.',
      );
    }
    await end(deleted, { erase: true });
  };

  return { ...store, start, close, signIn, signOut, deleteAccount };
};
