import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  openSettings,
  request,
} from 'react-native-permissions';
import { failWith } from './failWith';

const NEEDED = {
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    gallery: PERMISSIONS.IOS.PHOTO_LIBRARY,
  },
  // Android's system photo picker needs no permission.
  android: { camera: PERMISSIONS.ANDROID.CAMERA, gallery: null },
};

export const permissions = {
  async request(feature) {
    const permission = NEEDED[Platform.OS][feature];
    if (permission === null) {
      return true;
    }
    const result = await request(permission).catch(
      failWith(`Could not ask for access to the ${feature}. Try again.`),
    );
    return result === RESULTS.GRANTED || result === RESULTS.LIMITED;
  },

  openSettings: () =>
    openSettings().catch(
      failWith('Open Settings from your home screen, then choose Gablewise.'),
    ),
};
