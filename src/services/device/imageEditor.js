import ImageEditor from '@react-native-community/image-editor';
import pLimit from 'p-limit';
import { failWith } from './failWith';
import { measurePhoto } from './measurePhoto';

// A decoded photo takes up to 200 MB, so only one is open at a time.
const inTurn = pLimit(1);

export const imageEditor = {
  render: (uri, { crop, size, quality }) =>
    inTurn(async () => {
      const result = await ImageEditor.cropImage(uri, {
        offset: { x: crop.x, y: crop.y },
        size: { width: crop.width, height: crop.height },
        displaySize: size,
        format: 'jpeg',
        quality,
      });
      // Android keeps the rotation as an EXIF tag and reports the size before it.
      return measurePhoto(result.uri);
    }).catch(failWith('That photo could not be read. Try another one.')),
};
