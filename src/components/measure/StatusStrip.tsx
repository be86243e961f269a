import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import styled from 'styled-components/native';

import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { clampValue } from '@/domain/math/numbers';
import { colors, MAX_FONT_SCALE, radii, spacing } from '@/theme';
import type { Placement } from '@/types/reading';

import { PlacementPicture } from './PlacementPicture';

const PICTURE_SIZE = 44;
const UNSCALED_HEIGHT = 60;

type StatusStripProps = {
  placement: Placement | null;
  title: string;
  detail: string | null;
  isWarning?: boolean;
  /** The controls at the right. */
  children?: ReactNode;
};

/** Its height allows for two lines of `detail`, so that a change of message moves nothing. */
export function StatusStrip({
  placement,
  title,
  detail,
  isWarning = false,
  children,
}: StatusStripProps) {
  const fontScale = clampValue(PixelRatio.getFontScale(), 1, MAX_FONT_SCALE);
  return (
    <Container $gap="xs" $isWarning={isWarning} $height={UNSCALED_HEIGHT * fontScale}>
      <PictureSlot>
        {placement ? (
          <PlacementPicture placement={placement} size={PICTURE_SIZE} />
        ) : (
          <Rotate3d size={28} color={isWarning ? colors.warning : colors.textSecondary} />
        )}
      </PictureSlot>
      <Fill accessible aria-live="polite">
        <Text
          variant="label"
          color={isWarning ? 'warning' : 'text'}
          numberOfLines={detail === null ? 2 : 1}
        >
          {title}
        </Text>
        {detail !== null && (
          <Text variant="caption" color={isWarning ? 'warning' : 'textSecondary'} numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Fill>
      {children}
    </Container>
  );
}

const Container = styled(Row)<{ $isWarning: boolean; $height: number }>`
  height: ${({ $height }) => $height}px;
  padding: 0 6px 0 ${spacing.sm}px;
  border-width: 1px;
  border-color: ${colors.border};
  border-radius: ${radii.card}px;
  background-color: ${({ $isWarning }) => ($isWarning ? colors.warningTint : colors.surface)};
`;

const PictureSlot = styled.View`
  width: ${PICTURE_SIZE}px;
  align-items: center;
`;
