import styled from 'styled-components/native';

import { Column, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import {
  formatOutcome,
  formatProgress,
  judgeProgress,
  type ChecklistProgress,
} from '@/domain/checklists/progress';
import { colors, judgmentColors, radii, sizes } from '@/theme';

import { STATE_STYLES } from './stateStyles';

/** "n/m", the outcome and a bar that is green only when the checklist has passed. */
export function ProgressSummary({ progress }: { progress: ChecklistProgress }) {
  const judgment = judgeProgress(progress);
  const stateStyle = judgment === 'NONE' ? null : STATE_STYLES[judgment];
  const barStyle = {
    width: `${(100 * progress.answeredCount) / progress.itemCount}%`,
    backgroundColor: judgmentColors[judgment],
  } as const;
  return (
    <Column testID="checklist-progress">
      <Row $gap="xs">
        <Fill>
          <Text variant="heading" isTabular>
            {formatProgress(progress)}
          </Text>
        </Fill>
        {stateStyle && (
          <stateStyle.Icon size={sizes.icon} strokeWidth={3} color={colors[stateStyle.color]} />
        )}
        <Text
          variant={stateStyle ? 'heading' : 'label'}
          color={stateStyle?.color ?? 'textSecondary'}
        >
          {formatOutcome(progress)}
        </Text>
      </Row>
      <Track>
        <Fill style={barStyle} />
      </Track>
    </Column>
  );
}

const Track = styled.View`
  height: 6px;
  overflow: hidden;
  border-radius: ${radii.pill}px;
  background-color: ${colors.border};
`;
