import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { Chip } from '@/components/common/Chip';
import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { colors, radii, sizes, spacing } from '@/theme';

import { useOverlayHost, type ToastOptions } from './overlayContext';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar and two rows of buttons. */
const UNDO_BOTTOM_OFFSET = sizes.tabBar + 2 * sizes.button + spacing.xxxl;

type ToastProps = { toast: ToastOptions; onHide(): void };

export function Toast({ toast, onHide }: ToastProps) {
  const { message, isError = false, onUndo } = toast;
  const insets = useSafeAreaInsets();
  const { blockSecondTap, showError } = useOverlayHost();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      onHide,
      toast.onUndo || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  function handleUndo() {
    blockSecondTap();
    onHide();
    onUndo?.().catch(showError);
  }

  const placementStyle = onUndo
    ? { bottom: insets.bottom + UNDO_BOTTOM_OFFSET }
    : ({ top: insets.top + spacing.xs, pointerEvents: 'none' } as const);
  return (
    <Container testID="toast" style={placementStyle} $isError={isError}>
      <Fill>
        <Text variant="label" color="onPrimary">
          {message}
        </Text>
      </Fill>
      {onUndo && <Chip label="Undo" onPress={handleUndo} />}
    </Container>
  );
}

const Container = styled(Row)<{ $isError: boolean }>`
  position: absolute;
  left: ${spacing.lg}px;
  right: ${spacing.lg}px;
  min-height: ${sizes.touchTarget}px;
  padding: ${spacing.xs}px ${spacing.sm}px ${spacing.xs}px ${spacing.lg}px;
  border-radius: ${radii.dialog}px;
  background-color: ${({ $isError }) => ($isError ? colors.ng : colors.primary)};
`;
