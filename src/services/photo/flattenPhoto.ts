import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { limitSize } from '@/domain/photo/photoCoordinates';
import type { Layer } from '@/types/layer';
import type { CanvasFonts } from '@/types/services';

import { createDrawingTarget } from './drawingTarget';
import { drawLayers } from './drawLayers';
import { drawScaledImage, getImageSize, renderImage } from './renderImage';

const THUMBNAIL_SIZE_PX = 640;
const THUMBNAIL_QUALITY = 80;
const LOSSLESS_QUALITY = 100;

export type FlattenedPhoto = { pngBase64: string; thumbnailBase64: string };

function encodeImage(image: SkImage, format: ImageFormat, quality: number): string {
  const base64Data = image.encodeToBase64(format, quality);
  // Native Skia returns null on failure, despite the declared type.
  if (!base64Data) {
    throw new Error(`could not encode the image as ${ImageFormat[format]}`);
  }
  return base64Data;
}

function encodeThumbnail(image: SkImage): string {
  const size = limitSize(getImageSize(image), THUMBNAIL_SIZE_PX);
  const thumbnail = renderImage(size, canvas => drawScaledImage(canvas, image, size));
  try {
    return encodeImage(thumbnail, ImageFormat.JPEG, THUMBNAIL_QUALITY);
  } finally {
    thumbnail.dispose();
  }
}

/** Draws `layers` on a copy of `image` and encodes it. Blocks the JavaScript thread meanwhile. */
export function flattenPhoto(image: SkImage, layers: Layer[], fonts: CanvasFonts): FlattenedPhoto {
  const target = createDrawingTarget({ width: image.width(), height: image.height() }, fonts);
  const flattenedImage = renderImage(getImageSize(image), canvas => {
    canvas.drawImage(image, 0, 0);
    drawLayers(canvas, layers, target);
  });
  try {
    return {
      pngBase64: encodeImage(flattenedImage, ImageFormat.PNG, LOSSLESS_QUALITY),
      thumbnailBase64: encodeThumbnail(flattenedImage),
    };
  } finally {
    flattenedImage.dispose();
  }
}
