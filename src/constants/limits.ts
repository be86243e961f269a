/** Maximum lengths in code points, after trimming. */
export const MAX_LENGTH = {
  siteName: 60,
  siteNote: 500,
  tagLabel: 24,
  memo: 500,
  typedNumber: 20,
} as const;

export const MIN_THRESHOLD_DEG = 0.1;
export const MAX_THRESHOLD_DEG = 10;

export const MAX_IMPORTED_PHOTO_SIZE_PX = 4096;
export const MAX_RENDERED_PHOTO_SIZE_PX = 2048;
