import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { colors, radii, spacing } from '@/theme';

import type { IconComponent } from './iconTypes';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconComponent;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
};

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps) {
  return (
    <Container>
      <IconDisc>
        <Icon size={28} color={colors.textSecondary} />
      </IconDisc>
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.md}px;
  padding: ${spacing.xxl}px;
`;

const IconDisc = styled.View`
  padding: ${spacing.lg}px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.border};
`;
