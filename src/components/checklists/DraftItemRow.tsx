import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import styled from 'styled-components/native';

import { Card, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { isBlank } from '@/domain/checklists/itemText';
import { validateTemplateItem } from '@/domain/checklists/templateValidation';
import { colors } from '@/theme';

type DraftItemRowProps = {
  index: number;
  text: string;
  isSelected: boolean;
  onSelect(index: number): void;
};

export const DraftItemRow = memo(({ index, text, isSelected, onSelect }: DraftItemRowProps) => {
  const label = isBlank(text) ? '(blank, will be left out)' : text;
  const error = validateTemplateItem(text);
  const secondaryColor = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      testID="template-item"
      aria-label={`Item ${index + 1}: ${label}`}
      aria-selected={isSelected}
      onPress={() => onSelect(index)}
    >
      <SelectableCard $isSelected={isSelected}>
        <Row $gap="md">
          <Text variant="label" color={secondaryColor} isTabular>
            {index + 1}
          </Text>
          <Fill>
            <Text color={isSelected ? 'onPrimary' : 'text'} numberOfLines={3}>
              {label}
            </Text>
          </Fill>
          <Pencil size={16} color={colors[secondaryColor]} />
        </Row>
      </SelectableCard>
      {error !== null && (
        <Text variant="label" color="ng">
          {error}
        </Text>
      )}
    </Touchable>
  );
});

const SelectableCard = styled(Card)<{ $isSelected: boolean }>`
  background-color: ${({ $isSelected }) => ($isSelected ? colors.primary : colors.surface)};
`;
