import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { MAX_IMAGE_EDGE_PX } from '../../config/limits';
import type { ImageSource } from '../types';
import { convertUriToPath, deleteFileIfPresent } from './files';

const JPEG_QUALITY = 85;
/** The resizer applies the EXIF orientation itself. */
const ROTATION_DEGREES = 0;
/** Metadata includes the location where the photo was taken. */
const KEEPS_METADATA = false;

export const imageSource: ImageSource = {
  async pickImage(origin) {
    // By default, iOS presents the camera in a page sheet.
    const result = await (origin === 'camera'
      ? launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
      : launchImageLibrary({ mediaType: 'photo' }));
    if (result.didCancel) {
      return null;
    }
    const pickedUri = result.assets?.[0]?.uri;
    if (!pickedUri) {
      throw new Error(
        `image picker failed for origin ${origin} with errorCode ${result.errorCode}`,
      );
    }
    try {
      const image = await ImageResizer.createResizedImage(
        pickedUri,
        MAX_IMAGE_EDGE_PX,
        MAX_IMAGE_EDGE_PX,
        'JPEG',
        JPEG_QUALITY,
        ROTATION_DEGREES,
        null,
        KEEPS_METADATA,
        { mode: 'contain', onlyScaleDown: true },
      );
      return image.uri;
    } finally {
      // The picker returns a temporary copy, which still has its metadata.
      await deleteFileIfPresent(convertUriToPath(pickedUri));
    }
  },
};
