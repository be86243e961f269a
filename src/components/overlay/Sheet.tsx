import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** The frame of a sheet that `showSheet` mounts. Its container already excludes the keyboard. */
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
  // The backdrop is inert until then, so that the second tap of a double tap does not close the sheet.
  const [hasOpened, setHasOpened] = useState(false);

  async function handleCloseRequest() {
    if (!isBusy && (!hasUnsavedChanges || (await confirmAction(DISCARD_DIALOG)))) {
      onClose();
    }
  }
  useBackButton(handleCloseRequest);

  const panelStyle = {
    maxHeight: containerSize ? containerSize.height - insets.top - spacing.xxl : undefined,
    paddingBottom: insets.bottom,
  };
  return (
    <Fill onLayout={handleLayout}>
      <Backdrop onPress={hasOpened ? handleCloseRequest : undefined} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        animationConfigs={ANIMATION_CONFIG}
        backgroundStyle={styles.background}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
        enableContentPanningGesture={false}
        enablePanDownToClose={!hasUnsavedChanges && !isBusy}
        onChange={() => setHasOpened(true)}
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
    </Fill>
  );
}

const TitleBar = styled(Row)`
  padding: 0 ${spacing.xs}px 0 ${spacing.lg}px;
  border-bottom-width: 1px;
  border-bottom-color: ${colors.border};
`;

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { paddingTop: spacing.sm, paddingBottom: 0 },
  handleIndicator: { width: 40, backgroundColor: colors.borderStrong },
});
