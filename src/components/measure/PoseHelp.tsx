import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { BLOCKED_HINTS } from '@/domain/measurement/formatReadout';
import type { BlockedReadout } from '@/domain/measurement/readout';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii, spacing } from '@/theme';
import type { UprightFace } from '@/types/reading';

import { PlacementPicture } from './PlacementPicture';

const PICTURE_SIZES = { regular: 72, compact: 40 };
/** Below this height the pictures shrink, and each card's label moves beside its picture. */
const MIN_REGULAR_HEIGHT = 120;
const EXAMPLE_PLACEMENTS = ['faceUp', 'leftEdge', 'uprightEdge'] as const;
const FACE_CHOICES = [
  { face: 'back', placement: 'uprightBack', label: 'Its back' },
  { face: 'edge', placement: 'uprightEdge', label: 'A long edge' },
] as const;

type PoseHelpProps = {
  status: BlockedReadout['status'];
  onSelectFace(face: UprightFace): void;
  onUseAngleMode(): void;
};

/** Replaces the badge and the gauge in a pose that has no reading, and leads out of it. */
export function PoseHelp({ status, onSelectFace, onUseAngleMode }: PoseHelpProps) {
  const [choicesSize, handleLayout] = useLayoutSize();
  const isCompact = choicesSize !== null && choicesSize.height < MIN_REGULAR_HEIGHT;
  const pictureSize = isCompact ? PICTURE_SIZES.compact : PICTURE_SIZES.regular;
  return (
    <Container>
      <Text variant="heading" color="textSecondary" align="center">
        {BLOCKED_HINTS[status].advice}
      </Text>
      <Choices onLayout={handleLayout}>
        {status === 'needsAngleMode' && <Button label="Use Angle mode" onPress={onUseAngleMode} />}
        {status === 'unusablePose' && (
          <Row $gap="lg" aria-hidden>
            {EXAMPLE_PLACEMENTS.map(placement => (
              <PlacementPicture key={placement} placement={placement} size={pictureSize} />
            ))}
          </Row>
        )}
        {status === 'needsFace' && (
          <Row $gap="md">
            {FACE_CHOICES.map(({ face, placement, label }) => (
              <FaceCard
                key={face}
                aria-label={label}
                $isCompact={isCompact}
                onPress={() => onSelectFace(face)}
              >
                <PlacementPicture placement={placement} size={pictureSize} />
                <Text variant="label">{label}</Text>
              </FaceCard>
            ))}
          </Row>
        )}
      </Choices>
    </Container>
  );
}

const Container = styled(Fill)`
  gap: ${spacing.sm}px;
`;

const Choices = styled(Fill)`
  align-items: center;
`;

const FaceCard = styled(Touchable)<{ $isCompact: boolean }>`
  min-width: 136px;
  flex-direction: ${({ $isCompact }) => ($isCompact ? 'row' : 'column')};
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px;
  border-width: 1px;
  border-color: ${colors.borderStrong};
  border-radius: ${radii.card}px;
  background-color: ${colors.surface};
`;
