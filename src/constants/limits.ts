/** Maximum lengths in code points, after trimming. */
export const MAX_LENGTH = {
  siteName: 60,
  siteNote: 500,
  tagLabel: 24,
  memo: 500,
  templateName: 60,
  templateItem: 200,
  checklistNote: 500,
  textLayer: 200,
  typedNumber: 20,
} as const;

export const MIN_THRESHOLD_DEG = 0.1;
export const MAX_THRESHOLD_DEG = 10;

export const MAX_IMPORTED_PHOTO_SIZE_PX = 4096;
export const MAX_RENDERED_PHOTO_SIZE_PX = 2048;
export const MAX_LAYER_COUNT = 200;

export const MAX_TEMPLATE_ITEM_COUNT = 100;
export const MAX_VOICE_MEMO_DURATION_MS = 120_000;

export const MAX_REPORT_PHOTO_COUNT = 100;
export const MAX_REPORT_MEASUREMENT_COUNT = 10_000;
export const MAX_QR_PAYLOAD_BYTES = 1500;
