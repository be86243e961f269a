import Trash from 'lucide-react-native/icons/trash';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';

import { Chip } from '@/components/common/Chip';
import { LIST_CONTENT_STYLE } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { computeProgress } from '@/domain/checklists/progress';
import { formatDateTime } from '@/domain/records/formatTime';
import { useDeleteChecklist } from '@/hooks/useChecklists';
import { useGoBack } from '@/hooks/useGoBack';
import { colors, spacing } from '@/theme';
import type { Checklist } from '@/types/checklist';

import { ChecklistItemCard } from './ChecklistItemCard';
import { ProgressSummary } from './ProgressSummary';
import { useItemHandlers } from './useItemHandlers';

export function ChecklistRun({ checklist }: { checklist: Checklist }) {
  const goBack = useGoBack();
  const { confirmAction, showError } = useOverlayHost();
  const deleteChecklist = useDeleteChecklist();
  const { itemHandlers, errorMessage } = useItemHandlers(checklist.siteId);

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: 'Delete this checklist?',
      message: `“${checklist.name}” and its marks and notes will be gone for good. The template and linked photos are kept.`,
      confirmLabel: 'Delete checklist',
    });
    if (isConfirmed) {
      await deleteChecklist(checklist.id).then(goBack, showError);
    }
  }

  return (
    <Screen
      title={checklist.name}
      actions={<Chip label="Delete" icon={Trash} onPress={handleDelete} />}
      footer={errorMessage && <Notice tone="error" message={errorMessage} />}
    >
      <ProgressPanel>
        <ProgressSummary progress={computeProgress(checklist.items)} />
      </ProgressPanel>
      <FlatList
        data={checklist.items}
        initialNumToRender={7}
        windowSize={7}
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ item }) => <ChecklistItemCard item={item} {...itemHandlers} />}
        ListFooterComponent={
          <Text variant="caption" color="textSecondary" align="center">
            {`Started ${formatDateTime(checklist.createdAt)} · saves as you go`}
          </Text>
        }
      />
    </Screen>
  );
}

const ProgressPanel = styled.View`
  padding: ${spacing.sm}px ${spacing.lg}px ${spacing.md}px;
  border-bottom-width: 1px;
  border-bottom-color: ${colors.border};
  background-color: ${colors.surface};
`;
