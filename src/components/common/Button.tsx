import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';

import { colors, radii, sizes, spacing, type ColorName } from '@/theme';

import type { IconComponent } from './iconTypes';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text' },
  danger: { background: 'ng', foreground: 'onPrimary' },
} as const;

type ButtonProps = TouchableProps & {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isBusy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  ...props
}: ButtonProps) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} aria-busy={isBusy} {...props}>
      <Ring>
        <Pill $background={background}>
          {isBusy && <ActivityIndicator color={colors[foreground]} />}
          {Icon && !isBusy && <Icon size={sizes.icon} color={colors[foreground]} />}
          <Text variant="heading" color={foreground} numberOfLines={1} ellipsizeMode="middle">
            {label}
          </Text>
        </Pill>
      </Ring>
    </Touchable>
  );
}

const Ring = styled.View`
  min-height: ${sizes.button}px;
  padding: 3px;
  border-width: 1px;
  border-color: ${colors.borderStrong};
  border-radius: ${radii.pill}px;
  background-color: ${colors.surface};
`;

const Pill = styled.View<{ $background: ColorName }>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.md}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ $background }) => colors[$background]};
`;
