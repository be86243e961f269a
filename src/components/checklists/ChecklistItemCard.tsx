import ImagePlus from 'lucide-react-native/icons/image-plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo } from 'react';
import styled from 'styled-components/native';

import { IconButton } from '@/components/common/IconButton';
import { Card, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, spacing } from '@/theme';
import type { ChecklistItem } from '@/types/checklist';

import { LinkedPhoto } from './LinkedPhoto';
import { StateButtons } from './StateButtons';
import type { ItemHandlers } from './useItemHandlers';

type ChecklistItemCardProps = ItemHandlers & { item: ChecklistItem };

export const ChecklistItemCard = memo(
  ({ item, onChangeState, onEditNote, onLinkPhoto, onUnlinkPhoto }: ChecklistItemCardProps) => {
    const itemNumber = item.order + 1;
    const hasNote = item.note !== '';
    return (
      <Card testID="checklist-item">
        <TitleRow>
          <Text variant="heading" color="textSecondary" isTabular>
            {itemNumber}
          </Text>
          <Fill>
            <Text variant="heading">{item.text}</Text>
          </Fill>
        </TitleRow>
        <Row $gap="xs">
          <Fill>
            <StateButtons item={item} onChange={state => onChangeState(item, state)} />
          </Fill>
          <IconButton
            label={`${hasNote ? 'Edit' : 'Add'} note, item ${itemNumber}`}
            icon={SquarePen}
            color="textSecondary"
            onPress={() => onEditNote(item)}
          />
          <IconButton
            label={`${item.photoId ? 'Change' : 'Link'} photo, item ${itemNumber}`}
            icon={ImagePlus}
            color="textSecondary"
            onPress={() => onLinkPhoto(item)}
          />
        </Row>
        {hasNote && (
          <Note aria-label={`Note: ${item.note}`} onPress={() => onEditNote(item)}>
            <Text>{item.note}</Text>
          </Note>
        )}
        {item.photoId !== null && (
          <LinkedPhoto
            photoId={item.photoId}
            itemNumber={itemNumber}
            onUnlink={() => onUnlinkPhoto(item)}
          />
        )}
      </Card>
    );
  },
);

const TitleRow = styled(Row)`
  align-items: flex-start;
`;

const Note = styled(Touchable)`
  padding: ${spacing.sm}px ${spacing.md}px;
  border-radius: ${radii.input}px;
  background-color: ${colors.surfaceMuted};
`;
