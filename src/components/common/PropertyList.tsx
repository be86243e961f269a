import styled from 'styled-components/native';

import { spacing } from '@/theme';

import { Card, Fill } from './layout';
import { Text } from './Text';

export function PropertyList({ properties }: { properties: { label: string; value: string }[] }) {
  return (
    <Card>
      {properties.map(({ label, value }) => (
        <PropertyRow key={label} accessible aria-label={`${label}: ${value}`}>
          <Text color="textSecondary">{label}</Text>
          <Fill>
            <Text align="right">{value}</Text>
          </Fill>
        </PropertyRow>
      ))}
    </Card>
  );
}

const PropertyRow = styled.View`
  flex-direction: row;
  gap: ${spacing.lg}px;
`;
