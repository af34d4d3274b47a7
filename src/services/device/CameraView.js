import { useImperativeHandle, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { failWith } from './failWith';
import { measurePhoto } from './measurePhoto';

const UNAVAILABLE =
  'The camera is not available. Add photos from the gallery instead.';

const onAppStateChange = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};
const isInForeground = () => AppState.currentState === 'active';

const CameraView = ({ ref, style, onReady, onError }) => {
  const isActive = useSyncExternalStore(onAppStateChange, isInForeground);
  // The default on iOS is HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({
      capture: () =>
        photoOutput
          .capturePhotoToFile({}, {})
          .then(({ filePath }) => measurePhoto(`file://${filePath}`))
          .catch(failWith('The photo could not be taken. Try again.')),
    }),
    [photoOutput],
  );

  // Asked for by position, a missing camera is reported through onError.
  return (
    <Camera
      style={style}
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={() => onError(UNAVAILABLE)}
    />
  );
};

export default CameraView;
