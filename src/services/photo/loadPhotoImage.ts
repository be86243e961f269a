import {
  AlphaType,
  BlendMode,
  ColorType,
  Skia,
  type SkCanvas,
  type SkData,
  type SkImage,
} from '@shopify/react-native-skia';

import { MAX_RENDERED_PHOTO_SIZE_PX } from '@/constants/limits';
import { limitSize } from '@/domain/photo/photoCoordinates';
import { colors } from '@/theme';
import type { PixelSize } from '@/types/geometry';

import { drawScaledImage, getImageSize, renderImage } from './renderImage';

const READ_TIMEOUT_MS = 10_000;
const PIXEL_INFO = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};

export type LoadedPhoto = {
  /** Upright, opaque and at the size of the flattened PNG. */
  image: SkImage;
  originalSize: PixelSize;
};

/** On Android, `Data.fromURI` never settles when the file cannot be read. */
function readData(uri: string): Promise<SkData> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`reading ${uri} timed out after ${READ_TIMEOUT_MS} ms`)),
      READ_TIMEOUT_MS,
    );
    Skia.Data.fromURI(uri)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function hasTransparentCorner(canvas: SkCanvas, { widthPx, heightPx }: PixelSize): boolean {
  return [0, widthPx - 1].some(x =>
    [0, heightPx - 1].some(y => canvas.readPixels(x, y, PIXEL_INFO)?.[3] === 0),
  );
}

/**
 * Decodes a photo once and keeps only a scaled-down copy, a quarter of the memory of 12 megapixels.
 * Skia applies the EXIF orientation. Rejects when the file is missing or cannot be decoded.
 */
export async function loadPhotoImage(uri: string): Promise<LoadedPhoto> {
  const data = await readData(uri);
  const original = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!original) {
    throw new Error(`${uri} is not in a supported image format`);
  }
  try {
    const originalSize = getImageSize(original);
    const size = limitSize(originalSize, MAX_RENDERED_PHOTO_SIZE_PX);
    const image = renderImage(size, canvas => {
      drawScaledImage(canvas, original, size);
      // Skia reports no error for truncated or invalid pixel data; it leaves those rows undrawn.
      if (
        original.getImageInfo().alphaType === AlphaType.Opaque &&
        hasTransparentCorner(canvas, size)
      ) {
        throw new Error(`the pixel data of ${uri} could not be decoded`);
      }
      canvas.drawColor(Skia.Color(colors.surface), BlendMode.DstOver);
    });
    return { image, originalSize };
  } finally {
    original.dispose();
  }
}
