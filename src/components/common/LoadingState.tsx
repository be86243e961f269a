import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';

import { colors, spacing } from '@/theme';

export function LoadingState() {
  return (
    <Container>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.textSecondary} />
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  justify-content: center;
  padding: ${spacing.xxl}px;
`;
