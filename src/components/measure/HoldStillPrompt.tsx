import styled from 'styled-components/native';

import { Chip } from '@/components/common/Chip';
import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import type { StableCapture } from '@/hooks/useStableCapture';
import { colors, radii, sizes, spacing } from '@/theme';

/** Shown once `capture` is overdue. It has a button's height, so that it can replace a row of them. */
export function HoldStillPrompt({ capture }: { capture: StableCapture }) {
  const { blockSecondTap } = useOverlayHost();

  function handleAnswer(endCapture: () => void) {
    blockSecondTap();
    endCapture();
  }

  if (!capture.isOverdue) {
    return null;
  }
  return (
    <Container $gap="xs">
      <Fill>
        <Text role="alert" aria-live="polite" variant="label" color="warning" numberOfLines={2}>
          Hold still…
        </Text>
      </Fill>
      <Chip label="Cancel" onPress={() => handleAnswer(capture.cancelCapture)} />
      <Chip
        label="Take anyway"
        tone="selected"
        onPress={() => handleAnswer(capture.forceCapture)}
      />
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${sizes.button}px;
  padding: 0 6px 0 ${spacing.lg}px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.warningTint};
`;
