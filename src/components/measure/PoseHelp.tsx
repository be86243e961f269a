import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { Column, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { BLOCKED_HINTS } from '@/domain/measurement/formatReadout';
import type { BlockedReadout } from '@/domain/measurement/readout';
import { colors, radii, spacing } from '@/theme';
import type { UprightFace } from '@/types/reading';

import { PlacementPicture } from './PlacementPicture';

const PICTURE_SIZE = 72;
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
  return (
    <Container $gap="md">
      <Text variant="heading" color="textSecondary" align="center">
        {BLOCKED_HINTS[status].advice}
      </Text>
      {status === 'needsAngleMode' && <Button label="Use Angle mode" onPress={onUseAngleMode} />}
      {status === 'unusablePose' && (
        <Row $gap="lg" aria-hidden>
          {EXAMPLE_PLACEMENTS.map(placement => (
            <PlacementPicture key={placement} placement={placement} size={PICTURE_SIZE} />
          ))}
        </Row>
      )}
      {status === 'needsFace' && (
        <Row $gap="md">
          {FACE_CHOICES.map(({ face, placement, label }) => (
            <FaceCard key={face} aria-label={label} onPress={() => onSelectFace(face)}>
              <PlacementPicture placement={placement} size={PICTURE_SIZE} />
              <Text variant="label">{label}</Text>
            </FaceCard>
          ))}
        </Row>
      )}
    </Container>
  );
}

const Container = styled(Column)`
  align-items: center;
  padding-top: ${spacing.md}px;
`;

const FaceCard = styled(Touchable)`
  width: 136px;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px;
  border-width: 1px;
  border-color: ${colors.borderStrong};
  border-radius: ${radii.card}px;
  background-color: ${colors.surface};
`;
