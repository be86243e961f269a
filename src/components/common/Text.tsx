import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { colors, MAX_FONT_SCALE, typography, type ColorName } from '@/theme';

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const baseStyle: TextStyle = {
    ...typography[variant],
    color: colors[color],
    textAlign: align,
    flexShrink: 1,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
  };
  // Body text sits in scrolling content and scales freely; the other variants sit in controls.
  const maxFontScale = variant === 'body' ? undefined : MAX_FONT_SCALE;
  return <NativeText maxFontSizeMultiplier={maxFontScale} style={[baseStyle, style]} {...props} />;
}
