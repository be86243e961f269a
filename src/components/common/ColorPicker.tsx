import styled from 'styled-components/native';

import { colors, markupColors, radii } from '@/theme';
import type { MarkupColor } from '@/types/settings';

import type { SelectOption } from './SegmentedControl';
import { Touchable } from './Touchable';

const COLOR_OPTIONS: SelectOption<MarkupColor>[] = [
  { value: 'yellow', label: 'Yellow' },
  { value: 'red', label: 'Red' },
  { value: 'blue', label: 'Blue' },
  { value: 'white', label: 'White' },
  { value: 'black', label: 'Black' },
];

type ColorPickerProps = { value: MarkupColor; onChange(color: MarkupColor): void };

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  return (
    <Group role="radiogroup" aria-label="Colour">
      {COLOR_OPTIONS.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        >
          <SelectionRing $isSelected={option.value === value}>
            <Swatch $color={option.value} />
          </SelectionRing>
        </Touchable>
      ))}
    </Group>
  );
}

const Group = styled.View`
  flex-direction: row;
`;

const SelectionRing = styled.View<{ $isSelected: boolean }>`
  align-self: center;
  padding: 2px;
  border-width: 3px;
  border-color: ${({ $isSelected }) => ($isSelected ? colors.primary : 'transparent')};
  border-radius: ${radii.pill}px;
`;

const Swatch = styled.View<{ $color: MarkupColor }>`
  width: 30px;
  height: 30px;
  border-width: 1px;
  border-color: ${colors.borderStrong};
  border-radius: ${radii.pill}px;
  background-color: ${({ $color }) => markupColors[$color]};
`;
