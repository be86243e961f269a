import type { SkImage } from '@shopify/react-native-skia';

import type { Layer } from '@/types/layer';
import type { CanvasFonts } from '@/types/services';

import { createDrawingTarget } from './drawingTarget';
import { drawLayers } from './drawLayers';
import { encodeJpeg, encodePng } from './encodeImage';
import { getImageSize, renderImage } from './renderImage';

const THUMBNAIL_OPTIONS = { maxSidePx: 640, quality: 80 };

type FlattenedPhoto = { pngBase64: string; thumbnailBase64: string };

/** Draws `layers` on a copy of `image` and encodes it. Blocks the JavaScript thread meanwhile. */
export function flattenPhoto(image: SkImage, layers: Layer[], fonts: CanvasFonts): FlattenedPhoto {
  const target = createDrawingTarget({ width: image.width(), height: image.height() }, fonts);
  const flattenedImage = renderImage(getImageSize(image), canvas => {
    canvas.drawImage(image, 0, 0);
    drawLayers(canvas, layers, target);
  });
  try {
    return {
      pngBase64: encodePng(flattenedImage),
      thumbnailBase64: encodeJpeg(flattenedImage, THUMBNAIL_OPTIONS),
    };
  } finally {
    flattenedImage.dispose();
  }
}
