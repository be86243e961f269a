import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '@/components/common/IconButton';
import { Card, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { formatCount } from '@/domain/text/formatCount';
import { useDeleteTag } from '@/hooks/useTags';
import type { TagUsage } from '@/types/tag';

export function TagRow({ tag }: { tag: TagUsage }) {
  const deleteTag = useDeleteTag();
  const { confirmAction, showError } = useOverlayHost();
  const usageText = formatCount(tag.measurementCount, 'measurement');

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: `Delete the tag “${tag.label}”?`,
      message: `It is on ${usageText}. Only the tag is removed; every record is kept.`,
      confirmLabel: 'Delete tag',
    });
    if (isConfirmed) {
      await deleteTag(tag.id).catch(showError);
    }
  }

  return (
    <Card testID="tag-row">
      <Row>
        <Fill>
          <Text variant="heading">{tag.label}</Text>
          <Text color="textSecondary">{usageText}</Text>
        </Fill>
        <IconButton label={`Delete ${tag.label}`} icon={Trash} color="ng" onPress={handleDelete} />
      </Row>
    </Card>
  );
}
