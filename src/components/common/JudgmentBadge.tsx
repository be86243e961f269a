import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';

import { JUDGMENT_LABELS } from '@/domain/records/formatMeasurement';
import { colors, judgmentColors, radii, spacing } from '@/theme';
import type { Judgment } from '@/types/reading';

import { Text } from './Text';

const ICONS = { OK: Check, NG: X, NONE: Minus };

type JudgmentBadgeProps = { judgment: Judgment; isLarge?: boolean; testID?: string };

export function JudgmentBadge({ judgment, isLarge = false, testID }: JudgmentBadgeProps) {
  const Icon = ICONS[judgment];
  const isEmphasized = isLarge && judgment !== 'NONE';
  return (
    <Badge testID={testID} $judgment={judgment} $isEmphasized={isEmphasized}>
      <Icon size={isEmphasized ? 24 : 14} strokeWidth={3} color={colors.onPrimary} />
      <Text variant={isEmphasized ? 'value' : 'label'} color="onPrimary">
        {JUDGMENT_LABELS[judgment]}
      </Text>
    </Badge>
  );
}

const Badge = styled.View<{ $judgment: Judgment; $isEmphasized: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${({ $isEmphasized }) => ($isEmphasized ? '6px 14px' : '3px 10px')};
  border-radius: ${radii.pill}px;
  background-color: ${({ $judgment }) => judgmentColors[$judgment]};
`;
