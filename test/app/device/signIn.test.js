import { native, nativeError, runOn } from './phone';
import { createGoogleSignIn } from '../../../src/services/device/googleSignIn';
import { keychain } from '../../../src/services/device/keychain';

describe('googleSignIn', () => {
  const google = native.RNGoogleSignin;
  const clientIds = { webClientId: 'web', iosClientId: 'ios' };
  const { signIn, signOut } = createGoogleSignIn(clientIds);

  test('forgets the last account, then gives the ID token', async () => {
    google.signIn.mockImplementation(async () => {
      expect(google.configure).toHaveBeenCalledWith(clientIds);
      expect(google.signOut).toHaveBeenCalled();
      return { idToken: 'id-token', user: { email: 'ada@example.com' } };
    });
    expect(await signIn()).toBe('id-token');
  });

  test('cancelling gives null', async () => {
    google.signIn.mockRejectedValue(nativeError('12501', 'Sign in cancelled'));
    expect(await signIn()).toBeNull();
  });

  test('an account with no ID token is a failure, not a cancellation', async () => {
    google.signIn.mockResolvedValue({ idToken: null, user: {} });
    await expect(signIn()).rejects.toThrow('Google sign-in failed');
  });

  test("Google's own error stays out of the message", async () => {
    const cause = nativeError('10', 'DEVELOPER_ERROR');
    google.signIn.mockRejectedValue(cause);
    await expect(signIn()).rejects.toMatchObject({
      message: 'Google sign-in failed. Check your connection and try again.',
      cause,
    });
  });

  test('an Android phone without Play services is told so', async () => {
    runOn('android');
    google.playServicesAvailable.mockRejectedValue(
      nativeError('PLAY_SERVICES_NOT_AVAILABLE', 'Play services not available'),
    );
    await expect(signIn()).rejects.toThrow('update Google Play services');
  });

  test('signing out after a restart configures Google, and never fails', async () => {
    google.signOut.mockRejectedValue(nativeError('4', 'SIGN_IN_REQUIRED'));
    await expect(signOut()).resolves.toBeUndefined();
    expect(google.configure).toHaveBeenCalledWith(clientIds);
  });
});

describe('keychain', () => {
  const {
    getGenericPasswordForOptions: get,
    resetGenericPasswordForOptions: reset,
    setGenericPasswordForOptions: set,
  } = native.RNKeychainManager;

  test('writes, reads and clears one entry that never leaves the phone', async () => {
    const entries = new Map();
    set.mockImplementation(async ({ service }, username, password) =>
      entries.set(service, { username, password }),
    );
    get.mockImplementation(
      async ({ service }) => entries.get(service) ?? false,
    );
    reset.mockImplementation(async ({ service }) => entries.delete(service));

    await keychain.write('secret');
    expect(set.mock.calls[0][0]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    expect(await keychain.read()).toBe('secret');
    await keychain.clear();
    expect(await keychain.read()).toBeNull();
  });

  test('an entry that cannot be decrypted reads as none', async () => {
    get.mockRejectedValue(nativeError('E_CRYPTO_FAILED', 'Decryption failed'));
    expect(await keychain.read()).toBeNull();
  });

  test('a write that is refused, either way, is thrown', async () => {
    set
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(nativeError('-25308'));
    await expect(keychain.write('secret')).rejects.toThrow('could not save');
    await expect(keychain.write('secret')).rejects.toThrow('could not save');
  });
});
