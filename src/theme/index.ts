import type { Judgment } from '@/types/reading';
import type { MarkupColor } from '@/types/settings';

export const colors = {
  page: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F3F7',
  text: '#1A1A2E',
  textSecondary: '#4B5563',
  /** Meets the 4.5:1 contrast ratio on `surface` only. */
  placeholder: '#6B7280',
  border: '#E5E7EB',
  borderStrong: '#9CA3AF',
  primary: '#111827',
  onPrimary: '#FFFFFF',
  /** Never used near a reading, where red means NG. */
  accent: '#B20000',
  ok: '#047857',
  okTint: '#D1FAE5',
  okOnImage: '#22E584',
  ng: '#B91C1C',
  ngTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  imageBackground: '#000000',
  imageScrim: 'rgba(0, 0, 0, 0.65)',
} as const;

export type ColorName = keyof typeof colors;

export const judgmentColors: Record<Judgment, string> = {
  OK: colors.ok,
  NG: colors.ng,
  NONE: colors.textSecondary,
};

/** Colors of the lines and labels drawn over the camera and on photos. */
export const markupColors: Record<MarkupColor, string> = {
  yellow: '#FFD60A',
  red: '#FF3B30',
  blue: '#2EA8FF',
  white: '#FFFFFF',
  black: '#000000',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { input: 8, card: 14, dialog: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 50, header: 56, tabBar: 56, icon: 20 } as const;

/** Each name is both the font's PostScript name (iOS) and its asset file name (Android). */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const MAX_FONT_SCALE = 1.3;

export const typography = {
  reading: { fontFamily: fonts.bold, fontSize: 72, lineHeight: 80 },
  value: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
} as const;
