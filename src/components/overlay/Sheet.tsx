import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { IconButton } from '@/components/common/IconButton';
import { ActionBar, Fill, Row } from '@/components/common/layout';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors, radii, spacing } from '@/theme';

import { Backdrop } from './Backdrop';
import { DISCARD_DIALOG, useOverlayHost } from './overlayContext';

const ANIMATION_CONFIG = { duration: 180 };

export type SheetProps = {
  title: string;
  /** Closing asks for confirmation while true. */
  hasUnsavedChanges?: boolean;
  /** The sheet cannot be closed while true. */
  isBusy?: boolean;
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
};

/**
 * The frame of a sheet that `showSheet` mounts. Its fields must be plain `TextInput`s: the app root
 * avoids the keyboard, and a `BottomSheetTextInput` would make the library avoid it again.
 */
export function Sheet({
  title,
  hasUnsavedChanges = false,
  isBusy = false,
  footer,
  onClose,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const { confirmAction } = useOverlayHost();
  const [containerSize, handleLayout] = useLayoutSize();
  const visibleHeight = containerSize?.height ?? 0;
  // `BottomSheet` moves once for a resized container and again for resized content. Its container
  // therefore keeps the full height, and the part under the keyboard becomes content padding.
  const [fullHeight, setFullHeight] = useState(0);
  if (visibleHeight > fullHeight) {
    setFullHeight(visibleHeight);
  }

  async function handleCloseRequest() {
    if (!isBusy && (!hasUnsavedChanges || (await confirmAction(DISCARD_DIALOG)))) {
      onClose();
    }
  }
  useBackButton(handleCloseRequest);

  function handleBackdropPress() {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      handleCloseRequest();
    }
  }

  const panelStyle = {
    maxHeight: containerSize ? fullHeight - insets.top - spacing.xxl : undefined,
    paddingBottom: Math.max(fullHeight - visibleHeight, insets.bottom),
  };
  return (
    <Fill onLayout={handleLayout}>
      <Backdrop onPress={handleBackdropPress} />
      <View collapsable={false} style={[styles.container, { minHeight: fullHeight }]}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          animationConfigs={ANIMATION_CONFIG}
          backgroundStyle={styles.background}
          handleStyle={styles.handle}
          handleIndicatorStyle={styles.handleIndicator}
          enableContentPanningGesture={false}
          enablePanDownToClose={!hasUnsavedChanges && !isBusy}
          onClose={onClose}
        >
          <BottomSheetView>
            <View role="dialog" aria-label={title} style={panelStyle}>
              <TitleBar>
                <Fill>
                  <Text role="heading" variant="title" numberOfLines={1}>
                    {title}
                  </Text>
                </Fill>
                <IconButton label="Close" icon={X} onPress={handleCloseRequest} />
              </TitleBar>
              <ScrollContent>{children}</ScrollContent>
              {footer ? <ActionBar>{footer}</ActionBar> : null}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Fill>
  );
}

const TitleBar = styled(Row)`
  padding: 0 ${spacing.xs}px 0 ${spacing.lg}px;
  border-bottom-width: 1px;
  border-bottom-color: ${colors.border};
`;

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { paddingTop: spacing.sm, paddingBottom: 0 },
  handleIndicator: { width: 40, backgroundColor: colors.borderStrong },
});
