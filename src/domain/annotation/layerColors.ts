import { colors, markupColors } from '@/theme';
import type { Layer } from '@/types/layer';

/** The value of `color`, and the black or white that is legible on it. */
export function getLayerColors(color: Layer['color']): { background: string; foreground: string } {
  return {
    background: color === 'ok' ? colors.ok : markupColors[color],
    foreground: color === 'ok' || color === 'black' ? markupColors.white : markupColors.black,
  };
}
