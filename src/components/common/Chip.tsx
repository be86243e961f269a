import styled from 'styled-components/native';

import { colors, radii, spacing, type ColorName } from '@/theme';

import type { IconComponent } from './iconTypes';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  selected: { background: 'primary', foreground: 'onPrimary' },
  warning: { background: 'warningTint', foreground: 'warning' },
} as const;

type ChipProps = TouchableProps & {
  label: string;
  icon?: IconComponent;
  tone?: keyof typeof TONES;
  /** Makes the chip a checkbox, or a radio button when `role` is "radio". */
  isSelected?: boolean;
};

export function Chip({ label, icon: Icon, tone = 'neutral', isSelected, ...props }: ChipProps) {
  const { background, foreground } = TONES[isSelected ? 'selected' : tone];
  return (
    <Target
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      {...props}
    >
      <Pill $background={background}>
        {Icon && <Icon size={16} color={colors[foreground]} />}
        <Text variant="label" color={foreground} numberOfLines={1}>
          {label}
        </Text>
      </Pill>
    </Target>
  );
}

const Target = styled(Touchable)`
  max-width: 100%;
  flex-shrink: 1;
`;

const Pill = styled.View<{ $background: ColorName }>`
  min-height: 38px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 0 ${spacing.md}px;
  border-width: 1px;
  border-color: ${colors.border};
  border-radius: ${radii.pill}px;
  background-color: ${({ $background }) => colors[$background]};
`;
