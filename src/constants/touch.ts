/** Two taps closer together than this count as one. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
