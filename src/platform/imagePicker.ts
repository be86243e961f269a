import { launchImageLibrary, type ImageLibraryOptions } from 'react-native-image-picker';

import { MAX_IMPORTED_PHOTO_SIZE_PX } from '@/constants/limits';
import { UserFacingError } from '@/types/errors';
import type { ImagePicker } from '@/types/services';

/** A resized photo stays upright: Android copies its EXIF orientation, iOS rotates its pixels. */
const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_IMPORTED_PHOTO_SIZE_PX,
  maxHeight: MAX_IMPORTED_PHOTO_SIZE_PX,
  // These two convert HEIC, which Skia cannot decode, to JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { didCancel, assets } = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    // After a failed copy, both platforms still return a URI, without `errorCode`.
    const asset = assets?.[0];
    if (!asset?.uri || !asset.fileSize) {
      throw new UserFacingError(
        'That photo could not be imported. Check that it is on the phone and that storage is not full.',
      );
    }
    return asset.uri;
  },
};
