import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Card, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { computeProgress, formatOutcome, formatProgress } from '@/domain/checklists/progress';
import { formatDateTime } from '@/domain/records/formatTime';
import { colors, sizes } from '@/theme';
import type { Checklist } from '@/types/checklist';

import { ProgressSummary } from './ProgressSummary';

export function ChecklistRow({ checklist }: { checklist: Checklist }) {
  const navigation = useNavigation();
  const progress = computeProgress(checklist.items);
  const timeLabel = formatDateTime(checklist.createdAt);
  return (
    <Touchable
      testID="checklist-row"
      aria-label={`${checklist.name}, ${formatProgress(progress)}, ${formatOutcome(progress)}, ${timeLabel}`}
      onPress={() => navigation.navigate('ChecklistRun', { checklistId: checklist.id })}
    >
      <Card>
        <Row $gap="md">
          <Fill>
            <Text variant="heading">{checklist.name}</Text>
            <Text color="textSecondary">{timeLabel}</Text>
          </Fill>
          <ChevronRight size={sizes.icon} color={colors.placeholder} />
        </Row>
        <ProgressSummary progress={progress} />
      </Card>
    </Touchable>
  );
}
