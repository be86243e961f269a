import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { Card, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors } from '@/theme';

type SectionCheckboxProps = {
  title: string;
  totals: string;
  isChecked: boolean;
  onToggle(): void;
  /** A preview of the section's content. */
  children?: ReactNode;
};

export function SectionCheckbox({
  title,
  totals,
  isChecked,
  onToggle,
  children,
}: SectionCheckboxProps) {
  const Icon = isChecked ? SquareCheck : Square;
  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}, ${totals}`}
      aria-checked={isChecked}
      onPress={onToggle}
    >
      <Card>
        <Row $gap="md">
          <Fill>
            <Text variant="heading">{title}</Text>
            <Text color="textSecondary">{totals}</Text>
          </Fill>
          <Icon size={28} color={isChecked ? colors.primary : colors.placeholder} />
        </Row>
        {children}
      </Card>
    </Touchable>
  );
}
