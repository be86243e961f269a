import styled from 'styled-components/native';

import type { IconComponent } from '@/components/common/iconTypes';
import { Text } from '@/components/common/Text';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { colors, radii, sizes, type ColorName } from '@/theme';

const TONES = {
  inactive: { background: 'surface', foreground: 'textSecondary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'border', foreground: 'text' },
} as const;

type ToolButtonProps = TouchableProps & {
  label: string;
  icon: IconComponent;
  /** Makes the button a radio button. */
  isActive?: boolean;
  activeTone?: 'primary' | 'secondary';
};

/** An icon above a label, which shrinks when large text would not fit. */
export function ToolButton({
  label,
  icon: Icon,
  isActive,
  activeTone = 'secondary',
  ...props
}: ToolButtonProps) {
  const { background, foreground } = TONES[isActive ? activeTone : 'inactive'];
  return (
    <Target
      role={isActive === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isActive}
      $background={background}
      {...props}
    >
      <Icon size={sizes.icon} color={colors[foreground]} />
      <Text adjustsFontSizeToFit variant="caption" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </Target>
  );
}

const Target = styled(Touchable)<{ $background: ColorName }>`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  padding: 0 2px;
  border-radius: ${radii.card}px;
  background-color: ${({ $background }) => colors[$background]};
`;
