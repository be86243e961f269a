import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type SwipeToDeleteProps = {
  label: string;
  onDelete(): void;
  /** `isOpen` is true from the start of a swipe, whose release must not count as a tap. */
  children(isOpen: boolean): ReactNode;
};

/** A swipe to the left reveals a Delete button. Screen readers need an action on the row itself. */
export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    swipeableRef.current?.close();
    onDelete();
  }

  const renderDeleteButton = () => (
    <DeleteButton aria-label={label} aria-hidden={!isOpen} focusable={isOpen} onPress={handlePress}>
      <Trash size={sizes.icon} color={colors.onPrimary} />
      <Text variant="label" color="onPrimary">
        Delete
      </Text>
    </DeleteButton>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.cover}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const DeleteButton = styled(Touchable)`
  width: 88px;
  align-items: center;
  gap: ${spacing.xs}px;
  margin-left: ${spacing.sm}px;
  border-radius: ${radii.card}px;
  background-color: ${colors.ng};
`;

const styles = StyleSheet.create({
  // Opaque, so that the button does not show through a pressed row.
  cover: { backgroundColor: colors.page },
});
