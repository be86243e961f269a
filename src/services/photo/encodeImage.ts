import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { limitSize } from '@/domain/photo/photoCoordinates';

import { drawScaledImage, getImageSize, renderImage } from './renderImage';

const LOSSLESS_QUALITY = 100;

export type JpegOptions = { maxSidePx: number; quality: number };

function encodeImage(image: SkImage, format: ImageFormat, quality: number): string {
  const base64Data = image.encodeToBase64(format, quality);
  // Native Skia returns null on failure, despite the declared type.
  if (!base64Data) {
    throw new Error(
      `could not encode ${image.width()} × ${image.height()} px as ${ImageFormat[format]}`,
    );
  }
  return base64Data;
}

/** Returns base64. */
export function encodePng(image: SkImage): string {
  return encodeImage(image, ImageFormat.PNG, LOSSLESS_QUALITY);
}

/** Returns base64. An image larger than `maxSidePx` is scaled down. */
export function encodeJpeg(image: SkImage, { maxSidePx, quality }: JpegOptions): string {
  if (Math.max(image.width(), image.height()) <= maxSidePx) {
    return encodeImage(image, ImageFormat.JPEG, quality);
  }
  const size = limitSize(getImageSize(image), maxSidePx);
  const scaledImage = renderImage(size, canvas => drawScaledImage(canvas, image, size));
  try {
    return encodeImage(scaledImage, ImageFormat.JPEG, quality);
  } finally {
    scaledImage.dispose();
  }
}
