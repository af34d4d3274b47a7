import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { failWith } from './failWith';

const service = 'com.gablewise.app.session';
const notSaved = failWith('This phone could not save your sign-in. Try again.');

export const keychain = {
  // An entry that no longer decrypts counts as none: signing in replaces it.
  async read() {
    const entry = await getGenericPassword({ service }).catch(() => false);
    return entry ? entry.password : null;
  },

  async write(secret) {
    const saved = await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }).catch(notSaved);
    if (!saved) {
      notSaved();
    }
  },

  async clear() {
    await resetGenericPassword({ service }).catch(
      failWith('This phone could not remove your sign-in. Try again.'),
    );
  },
};
