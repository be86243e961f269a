import {
  AlphaType,
  ColorType,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { MAX_RENDERED_PHOTO_SIZE_PX } from '@/constants/limits';
import { limitSize } from '@/domain/photo/photoCoordinates';
import { colors } from '@/theme';
import type { PixelSize } from '@/types/geometry';

import { drawScaledImage, getImageSize, renderImage } from './renderImage';

const PIXEL_INFO = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};

export type LoadedPhoto = {
  /** Upright, opaque and scaled down. */
  image: SkImage;
  originalSize: PixelSize;
};

function hasTransparentCorner(canvas: SkCanvas, { widthPx, heightPx }: PixelSize): boolean {
  return [0, widthPx - 1].some(x =>
    [0, heightPx - 1].some(y => canvas.readPixels(x, y, PIXEL_INFO)?.[3] === 0),
  );
}

/**
 * Decodes a photo once and keeps only a scaled-down copy, a quarter of the memory of 12 megapixels.
 * Skia applies the EXIF orientation. Rejects when the file is missing or cannot be decoded.
 */
export async function loadPhotoImage(
  uri: string,
  maxSidePx = MAX_RENDERED_PHOTO_SIZE_PX,
): Promise<LoadedPhoto> {
  // An unreadable file gives empty data; on Android, this depends on the library's patch.
  const data = await Skia.Data.fromURI(uri);
  const original = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!original) {
    throw new Error(`${uri} is not in a supported image format`);
  }
  try {
    const originalSize = getImageSize(original);
    const size = limitSize(originalSize, maxSidePx);
    const isOpaque = original.getImageInfo().alphaType === AlphaType.Opaque;
    const image = renderImage(size, canvas => {
      if (!isOpaque) {
        canvas.clear(Skia.Color(colors.surface));
      }
      drawScaledImage(canvas, original, size);
      // Skia reports no error for truncated or invalid pixel data; it leaves those rows undrawn.
      if (isOpaque && hasTransparentCorner(canvas, size)) {
        throw new Error(`the pixel data of ${uri} could not be decoded`);
      }
    });
    return { image, originalSize };
  } finally {
    original.dispose();
  }
}
