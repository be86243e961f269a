import type { SkImage } from '@shopify/react-native-skia';

import { encodeJpeg, type JpegOptions } from '@/services/photo/encodeImage';

export const MAX_REPORT_PHOTO_SIZE_PX = 1200;

/** Leaves room for the PDF's fonts and structure within 0.2 MB a photo. */
const MAX_JPEG_BYTES = 165_000;
const MAX_BASE64_LENGTH = (MAX_JPEG_BYTES * 4) / 3;

const PREFERRED_ENCODINGS: JpegOptions[] = [
  { maxSidePx: MAX_REPORT_PHOTO_SIZE_PX, quality: 78 },
  { maxSidePx: MAX_REPORT_PHOTO_SIZE_PX, quality: 55 },
  { maxSidePx: 1000, quality: 50 },
  { maxSidePx: 800, quality: 45 },
  { maxSidePx: 600, quality: 45 },
];
/** Small enough for pure noise. */
const SMALLEST_ENCODING: JpegOptions = { maxSidePx: 450, quality: 40 };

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
