import { Appearance } from 'react-native';
import CameraView from './CameraView';
import { createConnection } from './connection';
import { files } from './files';
import { gallery } from './gallery';
import { createGoogleSignIn } from './googleSignIn';
import { imageEditor } from './imageEditor';
import { keychain } from './keychain';
import PdfView from './PdfView';
import { permissions } from './permissions';
import { readRegion } from './region';
import { shareSheet } from './shareSheet';
import { storage } from './storage';

/** Everything that App needs from the phone. */
export const createDeviceServices = ({
  serverUrl,
  googleWebClientId,
  googleIosClientId,
}) => ({
  serverUrl,
  region: readRegion(),
  now: () => new Date(),
  setColorScheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  storage,
  keychain,
  googleSignIn: createGoogleSignIn({
    webClientId: googleWebClientId,
    iosClientId: googleIosClientId,
  }),
  permissions,
  connection: createConnection(serverUrl),
  gallery,
  CameraView,
  imageEditor,
  files,
  PdfView,
  shareSheet,
});
