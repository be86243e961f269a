import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { PixelSize } from '@/types/geometry';

/** Linear filtering alone skips source pixels beyond this reduction. */
const MAX_LINEAR_REDUCTION = 2;

export function getImageSize(image: SkImage): PixelSize {
  return { widthPx: image.width(), heightPx: image.height() };
}

/** Draws on a CPU surface, because a GPU image is valid only on the thread that created it. */
export function renderImage(size: PixelSize, drawContent: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(size.widthPx, size.heightPx);
  if (!surface) {
    throw new Error(`could not allocate a surface of ${size.widthPx} × ${size.heightPx} px`);
  }
  try {
    drawContent(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Scales the canvas, because `drawImageRect` ignores the mipmap mode. */
export function drawScaledImage(canvas: SkCanvas, image: SkImage, size: PixelSize): void {
  const mipmapMode =
    image.width() / size.widthPx > MAX_LINEAR_REDUCTION ? MipmapMode.Nearest : MipmapMode.None;
  canvas.save();
  canvas.scale(size.widthPx / image.width(), size.heightPx / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmapMode);
  canvas.restore();
}
