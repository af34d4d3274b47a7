import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { ask } from '../../prompts/PromptHost';
import CameraView from './CameraView';
import { connection } from './connection';
import { openFiles } from './files';
import { gallery } from './gallery';
import { imageEditor } from './imageEditor';
import PdfView from './PdfView';
import { permissions } from './permissions';
import SharePrompt from './SharePrompt';

// Tests set this, so that the app's today is always the same day.
const CLOCK_OFFSET_MS = Number(
  new URLSearchParams(location.search).get('clockOffset'),
);

/** The browser's stand-ins for what a phone provides. */
export const createBrowserServices = async () => ({
  serverUrl: `${location.origin}/api`,
  region: new Intl.Locale(navigator.language.split('@')[0]).maximize().region,
  now: () => new Date(Date.now() + CLOCK_OFFSET_MS),
  storage: createAsyncStorage('gablewise'),
  keychain: {
    read: async () => localStorage.getItem('keychain'),
    write: async secret => localStorage.setItem('keychain', secret),
    clear: async () => localStorage.removeItem('keychain'),
  },
  files: await openFiles(),
  shareSheet: {
    shareLink: ({ message, url }) =>
      ask('Share', SharePrompt, { message, url }),
  },
  setColorScheme: theme => {
    document.documentElement.style.colorScheme =
      theme === 'system' ? 'light dark' : theme;
  },
  permissions,
  connection,
  gallery,
  imageEditor,
  CameraView,
  PdfView,
});
