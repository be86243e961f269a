import Images from 'lucide-react-native/icons/images';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';

import { Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { useLibraryImport } from '@/hooks/useLibraryImport';
import { colors, radii, spacing } from '@/theme';

import { GuideOptionsSheet } from './GuideOptionsSheet';

const SHUTTER_SIZE = 64;

type ShutterBarProps = { isReady: boolean; isCapturing: boolean; onShutterPress(): void };

export function ShutterBar({ isReady, isCapturing, onShutterPress }: ShutterBarProps) {
  const { showSheet } = useOverlayHost();
  const handleImport = useLibraryImport();

  function handleOptionsPress() {
    showSheet(closeSheet => <GuideOptionsSheet onClose={closeSheet} />);
  }

  return (
    <Bar>
      <SideButton aria-label="Choose from library" disabled={isCapturing} onPress={handleImport}>
        <Images color={colors.text} />
        <Text variant="caption">Library</Text>
      </SideButton>
      <ShutterRing
        aria-label="Take photo"
        aria-busy={isCapturing}
        disabled={!isReady}
        onPress={onShutterPress}
      >
        <Shutter>{isCapturing && <ActivityIndicator color={colors.onPrimary} />}</Shutter>
      </ShutterRing>
      <SideButton aria-label="Guide options" disabled={isCapturing} onPress={handleOptionsPress}>
        <SlidersHorizontal color={colors.text} />
        <Text variant="caption">Options</Text>
      </SideButton>
    </Bar>
  );
}

const Bar = styled(Row)`
  justify-content: space-around;
  padding: 14px ${spacing.sm}px;
`;

const SideButton = styled(Touchable)`
  width: 76px;
  min-height: ${SHUTTER_SIZE}px;
  align-items: center;
  gap: ${spacing.xs}px;
`;

const ShutterRing = styled(Touchable)`
  padding: 3px;
  border-width: 3px;
  border-color: ${colors.accent};
  border-radius: ${radii.pill}px;
`;

const Shutter = styled.View`
  width: ${SHUTTER_SIZE}px;
  height: ${SHUTTER_SIZE}px;
  justify-content: center;
  border-radius: ${radii.pill}px;
  background-color: ${colors.accent};
`;
