import { Image } from 'react-native';

/** A photo with its size as displayed, that is, after its EXIF rotation. */
export const measurePhoto = async uri => ({
  uri,
  ...(await Image.getSize(uri)),
});
