import { native } from './phone';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import CameraView from '../../../src/services/device/CameraView';

const factory = NitroModules.createHybridObject('CameraFactory');
const subscription = { remove() {} };

let session;
let photoOutput;

const openCamera = async () => {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<CameraView {...props} />);
  await act(async () => {});
  return props;
};

const appGoesTo = state =>
  act(async () => {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
  });

beforeEach(() => {
  AppState.currentState = 'active';
  let onStarted;
  session = {
    isRunning: false,
    configure: jest.fn(async () => [{ configure: async () => {} }]),
    async start() {
      session.isRunning = true;
      onStarted();
    },
    async stop() {
      session.isRunning = false;
    },
    addOnStartedListener(listener) {
      onStarted = listener;
      return subscription;
    },
    addOnErrorListener: () => subscription,
  };
  photoOutput = { capturePhotoToFile: jest.fn() };
  Object.assign(factory, {
    createCameraSession: async () => session,
    createPhotoOutput: jest.fn(() => photoOutput),
    createPreviewOutput: () => ({}),
    createOrientationManager: () => ({
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
    createTapToFocusGestureController: () => ({}),
    createZoomGestureController: () => ({}),
  });
});

test('takes a JPEG and gives its file address and upright size', async () => {
  const { ref, onReady, onError } = await openCamera();
  expect(onReady).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
  expect(factory.createPhotoOutput.mock.lastCall[0].containerFormat).toBe(
    'jpeg',
  );

  photoOutput.capturePhotoToFile.mockResolvedValue({ filePath: '/tmp/a.jpg' });
  native.ImageLoader.getSize.mockResolvedValue([3024, 4032]);
  expect(await ref.current.capture()).toEqual({
    uri: 'file:///tmp/a.jpg',
    width: 3024,
    height: 4032,
  });
});

test('a failed shot is thrown in plain words', async () => {
  const { ref } = await openCamera();
  photoOutput.capturePhotoToFile.mockRejectedValue(
    new Error('PhotoOutput is not yet connected to the CameraSession!'),
  );
  await expect(ref.current.capture()).rejects.toThrow('could not be taken');
});

test('stops in the background and starts again on return', async () => {
  await openCamera();
  await appGoesTo('background');
  expect(session.isRunning).toBe(false);
  await appGoesTo('active');
  expect(session.isRunning).toBe(true);
});

test('a device with no camera is pointed to the gallery', async () => {
  session.configure.mockRejectedValueOnce(
    new Error('No CameraDevice exists at position "back"!'),
  );
  const { onReady, onError } = await openCamera();
  expect(onError).toHaveBeenCalledWith(expect.stringContaining('gallery'));
  expect(onReady).not.toHaveBeenCalled();
});
