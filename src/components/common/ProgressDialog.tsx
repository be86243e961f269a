import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';

import { Backdrop } from '@/components/overlay/Backdrop';
import { useBackButton } from '@/hooks/useBackButton';
import { colors, radii, spacing } from '@/theme';

import { Fill, Row } from './layout';
import { Text } from './Text';

/** Blocks all input, including the back button, during work that cannot be canceled. */
export function ProgressDialog({ message }: { message: string }) {
  useBackButton(() => undefined);
  return (
    <Container>
      <Backdrop />
      <Panel accessible role="alert" aria-live="polite" $gap="md">
        <ActivityIndicator color={colors.text} />
        <Text variant="heading">{message}</Text>
      </Panel>
    </Container>
  );
}

const Container = styled(Fill)`
  align-items: center;
  justify-content: center;
`;

const Panel = styled(Row)`
  padding: ${spacing.xl}px;
  border-radius: ${radii.dialog}px;
  background-color: ${colors.surface};
`;
