import { useEffect, useImperativeHandle, useState } from 'react';
import Photo from '../../../src/components/photos/Photo';
import { toPicture } from './imageEditor';
import { ROLL } from './roll';

/** A camera that walks on to the next drawn room after each shot. */
const CameraView = ({ ref, style, onReady }) => {
  const [shots, setShots] = useState(0);
  const room = ROLL[shots % ROLL.length];
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    capture: () => {
      setShots(shots + 1);
      return toPicture(room.blob);
    },
  }));
  return <Photo isWhole uri={room.uri} label="Viewfinder" style={style} />;
};

export default CameraView;
