import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ActionBar, Fill, Row } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { getErrorMessage } from '@/domain/text/errorMessage';
import { useBackButton } from '@/hooks/useBackButton';
import { useUpdateChecklistItem } from '@/hooks/useChecklists';
import { colors, sizes, spacing } from '@/theme';
import type { ChecklistItem } from '@/types/checklist';

type ItemPhotoPickerProps = { siteId: string; item: ChecklistItem; onClose(): void };

/** A full-screen modal, because the grid cannot be virtualized inside a `Sheet`'s scroll view. */
export function ItemPhotoPicker({ siteId, item, onClose }: ItemPhotoPickerProps) {
  const insets = useSafeAreaInsets();
  const updateItem = useUpdateChecklistItem();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useBackButton(onClose);

  function handleSelect(photoId: string) {
    updateItem({ id: item.id, photoId }).then(onClose, error =>
      setErrorMessage(getErrorMessage(error)),
    );
  }

  const title = `Photo for item ${item.order + 1}`;
  return (
    <Frame
      role="dialog"
      aria-label={title}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <TitleBar>
        <Fill>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {item.text}
          </Text>
        </Fill>
        <IconButton label="Close" icon={X} onPress={onClose} />
      </TitleBar>
      <Fill>
        <PhotoGrid
          siteId={siteId}
          emptyState={
            <EmptyState
              icon={Images}
              title="No photos yet"
              message="Take one on the Photo tab and save it to this site, then link it here."
            />
          }
          onSelect={handleSelect}
        />
      </Fill>
      {errorMessage !== null && (
        <ActionBar>
          <Notice tone="error" message={errorMessage} />
        </ActionBar>
      )}
    </Frame>
  );
}

const Frame = styled(Fill)`
  background-color: ${colors.surface};
`;

const TitleBar = styled(Row)`
  min-height: ${sizes.header}px;
  padding: 0 ${spacing.xs}px 0 ${spacing.lg}px;
  border-bottom-width: 1px;
  border-bottom-color: ${colors.border};
`;
