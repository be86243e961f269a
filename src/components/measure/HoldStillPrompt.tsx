import styled from 'styled-components/native';

import { Chip } from '@/components/common/Chip';
import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import type { StableCapture } from '@/hooks/useStableCapture';
import { colors, radii, sizes, spacing } from '@/theme';

/** Shown once `capture` is overdue. It has a button's height, so that it can replace a row of them. */
export function HoldStillPrompt({ capture }: { capture: StableCapture }) {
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
      <Chip label="Cancel" onPress={capture.cancelCapture} />
      <Chip label="Take anyway" tone="selected" onPress={capture.forceCapture} />
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${sizes.button}px;
  padding: 0 6px 0 ${spacing.lg}px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.warningTint};
`;
