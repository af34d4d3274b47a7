// Stands in for each library's native half only, so the library's own
// JavaScript runs in these tests. Import it before any device service.
import { NativeModules, Platform } from 'react-native';

const nativeModule = (methods, constants = {}) => ({
  ...Object.fromEntries(methods.split(' ').map(name => [name, jest.fn()])),
  getConstants: () => constants,
  addListener() {},
  removeListeners() {},
});

export const native = {
  ImagePicker: nativeModule('launchImageLibrary'),
  ReactNativeBlobUtil: nativeModule(
    'cancelRequest cp exists fetchBlob fetchBlobForm mkdir mv stat unlink',
    { DocumentDir: '/My App/Documents', CacheDir: '/My App/Caches' },
  ),
  RNAsyncStorage: nativeModule('getKeys getValues removeValues setValues'),
  RNCImageEditor: nativeModule('cropImage'),
  RNCNetInfo: nativeModule('configure getCurrentState'),
  RNGoogleSignin: nativeModule(
    'configure playServicesAvailable signIn signOut',
    {
      SIGN_IN_CANCELLED: '12501',
      PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE',
    },
  ),
  RNKeychainManager: nativeModule(
    'getGenericPasswordForOptions resetGenericPasswordForOptions setGenericPasswordForOptions',
  ),
  RNLocalize: nativeModule('getCountry'),
  RNPermissions: nativeModule('openSettings request'),
  RNShare: nativeModule('open'),
  ImageLoader: NativeModules.ImageLoader,
};
Object.assign(NativeModules, native);

// The camera reaches its native half through Nitro instead.
jest.mock('react-native-nitro-modules', () => {
  const cameraFactory = { createDeviceFactory: () => new Promise(() => {}) };
  return {
    NitroModules: { createHybridObject: () => cameraFactory },
    getHostComponent: name => name,
    callback: listener => listener,
  };
});

export const nativeError = (code, message) =>
  Object.assign(new Error(message), { code });

export const runOn = os => jest.replaceProperty(Platform, 'OS', os);

beforeEach(() => {
  runOn('ios');
  Object.values(native)
    .flatMap(Object.values)
    .filter(jest.isMockFunction)
    .forEach(method => method.mockReset());
});
