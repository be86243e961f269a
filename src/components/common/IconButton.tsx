import styled from 'styled-components/native';

import { colors, radii, type ColorName } from '@/theme';

import type { IconComponent } from './iconTypes';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = TouchableProps & {
  /** The accessibility label; it is not drawn. */
  label: string;
  icon: IconComponent;
  color?: ColorName;
  background?: ColorName;
};

export function IconButton({
  label,
  icon: Icon,
  color = 'text',
  background,
  ...props
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props}>
      <Disc $background={background}>
        <Icon size={22} color={colors[color]} />
      </Disc>
    </Touchable>
  );
}

const Disc = styled.View<{ $background?: ColorName }>`
  width: 44px;
  height: 44px;
  align-self: center;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  background-color: ${({ $background }) => ($background ? colors[$background] : 'transparent')};
`;
