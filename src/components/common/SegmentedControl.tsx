import styled from 'styled-components/native';

import { colors, radii, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export type SelectOption<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Pill $isSelected={isSelected}>
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </Pill>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  border-radius: ${radii.pill}px;
  background-color: ${colors.border};
`;

const Segment = styled(Touchable)`
  min-width: 60px;
  flex-grow: 1;
  flex-shrink: 1;
  padding: ${spacing.xs}px;
`;

const Pill = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: 0 2px;
  border-radius: 20px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.primary : colors.border)};
`;
