import { View } from 'react-native';
import styled from 'styled-components/native';

import { Card, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { PLACEMENT_LABELS } from '@/domain/records/formatMeasurement';
import { colors, radii, spacing } from '@/theme';
import type { Placement } from '@/types/reading';

import { REVERSAL_INSTRUCTIONS } from './reversalInstructions';
import { ReversalPicture } from './ReversalPicture';

const STEPS = ['first', 'second'] as const;

const NO_PLACEMENT_INSTRUCTION =
  'Rest the phone on its back or a long edge, or hold it against a post with its top end up.';

type ReversalGuideProps = { placement: Placement | null; step: (typeof STEPS)[number] };

/** Pictures both positions of a reversal, and describes the current one. */
export function ReversalGuide({ placement, step }: ReversalGuideProps) {
  return (
    <Card>
      <View>
        <Text variant="label" color="textSecondary">
          Step {STEPS.indexOf(step) + 1} of {STEPS.length}
        </Text>
        <Text role="heading" variant="title">
          {placement ? `Placement: ${PLACEMENT_LABELS[placement]}` : 'Place the phone'}
        </Text>
      </View>
      <Row aria-hidden>
        {STEPS.map((pictureStep, index) => (
          <PictureFrame key={pictureStep} $isCurrent={pictureStep === step}>
            <ReversalPicture
              placement={placement ?? 'faceUp'}
              isReversed={pictureStep === 'second'}
            />
            <StepNumber variant="label">{index + 1}</StepNumber>
          </PictureFrame>
        ))}
      </Row>
      <Text aria-live="polite">
        {placement ? REVERSAL_INSTRUCTIONS[placement][step] : NO_PLACEMENT_INSTRUCTION}
      </Text>
    </Card>
  );
}

const PictureFrame = styled(Fill)<{ $isCurrent: boolean }>`
  aspect-ratio: 1.1;
  padding: ${spacing.sm}px;
  border-width: 2px;
  border-color: ${({ $isCurrent }) => ($isCurrent ? colors.primary : colors.border)};
  border-radius: ${radii.card}px;
  opacity: ${({ $isCurrent }) => ($isCurrent ? 1 : 0.65)};
`;

const StepNumber = styled(Text)`
  position: absolute;
  top: 2px;
  left: 6px;
`;
