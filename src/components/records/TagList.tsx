import styled from 'styled-components/native';

import { Text } from '@/components/common/Text';
import { colors, radii, spacing } from '@/theme';

export function TagList({ labels }: { labels: string[] }) {
  if (labels.length === 0) {
    return null;
  }
  return (
    <Container>
      {labels.map(label => (
        <TagPill key={label}>
          <Text variant="caption">{label}</Text>
        </TagPill>
      ))}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.xs}px;
`;

const TagPill = styled.View`
  padding: 2px ${spacing.sm}px;
  border-radius: ${radii.input}px;
  background-color: ${colors.border};
`;
