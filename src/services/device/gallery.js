import { PHOTO_LONG_EDGE } from '@gablewise/core/limits';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

// From twice its output size up, Android's image editor subsamples, and its
// rounding can then overrun a photo with an odd side. iOS gets no limit: its
// picker would decode all the chosen photos at once to apply one.
const LARGEST_EDGE = 2 * PHOTO_LONG_EDGE - 1;
const SIZE_LIMITS = {
  android: { maxWidth: LARGEST_EDGE, maxHeight: LARGEST_EDGE },
};

// A damaged photo, or one left in the cloud, comes back without a size.
const isReadable = asset =>
  asset.fileSize > 0 && asset.width > 0 && asset.height > 0;

export const gallery = {
  async pick(limit) {
    // To the picker, a limit of 0 means no limit.
    if (limit < 1) {
      return { photos: [], unreadable: 0 };
    }
    const { assets = [], ...outcome } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
      ...SIZE_LIMITS[Platform.OS],
    });
    if (outcome.errorCode) {
      throw new Error('Those photos could not be opened. Try again.', {
        cause: outcome,
      });
    }
    const readable = assets.filter(isReadable);
    return {
      // The document picker of older Android phones ignores the limit.
      photos: readable
        .slice(0, limit)
        .map(({ uri, width, height }) => ({ uri, width, height })),
      unreadable: assets.length - readable.length,
    };
  },
};
