import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { limitSize } from '@/domain/photo/photoCoordinates';
import { drawScaledImage, getImageSize, renderImage } from '@/services/photo/renderImage';

/** Leaves room for the PDF's fonts and structure within 0.2 MB a photo. */
const MAX_JPEG_BYTES = 165_000;
const MAX_BASE64_LENGTH = (MAX_JPEG_BYTES * 4) / 3;

type Encoding = { maxSidePx: number; quality: number };

const PREFERRED_ENCODINGS: Encoding[] = [
  { maxSidePx: 1200, quality: 78 },
  { maxSidePx: 1200, quality: 55 },
  { maxSidePx: 1000, quality: 50 },
  { maxSidePx: 800, quality: 45 },
  { maxSidePx: 600, quality: 45 },
];
/** Small enough for pure noise. */
const SMALLEST_ENCODING: Encoding = { maxSidePx: 450, quality: 40 };

function encodeJpeg(image: SkImage, { maxSidePx, quality }: Encoding): string {
  const size = limitSize(getImageSize(image), maxSidePx);
  const scaledImage = renderImage(size, canvas => drawScaledImage(canvas, image, size));
  try {
    const base64Data = scaledImage.encodeToBase64(ImageFormat.JPEG, quality);
    // Native Skia returns null on failure, despite the declared type.
    if (!base64Data) {
      throw new Error(`could not encode a JPEG of ${size.widthPx} × ${size.heightPx} px`);
    }
    return base64Data;
  } finally {
    scaledImage.dispose();
  }
}

/** Returns, in base64, the best encoding of `image` that takes at most `MAX_JPEG_BYTES`. */
export function encodeReportJpeg(image: SkImage): string {
  for (const encoding of PREFERRED_ENCODINGS) {
    const base64Data = encodeJpeg(image, encoding);
    if (base64Data.length <= MAX_BASE64_LENGTH) {
      return base64Data;
    }
  }
  return encodeJpeg(image, SMALLEST_ENCODING);
}
