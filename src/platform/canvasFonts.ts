import { Platform } from 'react-native';

import type { CanvasFonts } from '@/types/services';

/**
 * Skia's Paragraph takes a glyph that `families` lack from the system's fallback fonts.
 * Android's Japanese font has no family name and is reachable only by that fallback.
 */
export const canvasFonts: CanvasFonts = {
  families: Platform.OS === 'ios' ? ['Helvetica Neue', 'Hiragino Sans'] : ['sans-serif'],
  provider: null,
};
