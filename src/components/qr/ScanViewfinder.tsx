import styled from 'styled-components/native';

import { ActionBar, Fill } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { decodeQrPayload } from '@/domain/report/qr/decodeQrPayload';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServices } from '@/hooks/useServices';
import { colors, radii, spacing } from '@/theme';
import type { ImportedSite } from '@/types/importedSite';

import { useScanRejection } from './useScanRejection';

type ScanViewfinderProps = {
  /** Called for each frame that contains a report code. */
  onDecode(site: ImportedSite): void;
  onUnavailable(): void;
};

export function ScanViewfinder({ onDecode, onUnavailable }: ScanViewfinderProps) {
  const { qrScanner } = useServices();
  const isActive = useIsScreenActive();
  const { isRejected, rejectScan } = useScanRejection();
  useKeepAwake(isActive);

  function handleScan(text: string) {
    const site = decodeQrPayload(text);
    if (site) {
      onDecode(site);
    } else {
      rejectScan();
    }
  }

  return (
    <>
      <CameraArea>
        <qrScanner.Preview isActive={isActive} onScan={handleScan} onUnavailable={onUnavailable} />
        <AimFrame />
        <NoticeArea>
          <Notice tone="error" message={isRejected ? 'Not a report code' : null} />
        </NoticeArea>
      </CameraArea>
      <ActionBar>
        <Text variant="heading" align="center">
          Fill the frame with the report code
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          If it does not scan, move back and pinch to zoom, or ask the sender for the shorter code.
        </Text>
      </ActionBar>
    </>
  );
}

const CameraArea = styled(Fill)`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background-color: ${colors.imageBackground};
`;

const AimFrame = styled.View`
  pointer-events: none;
  width: 80%;
  aspect-ratio: 1;
  border-width: 3px;
  border-color: ${colors.onPrimary};
  border-radius: ${radii.sheet}px;
`;

const NoticeArea = styled.View`
  position: absolute;
  top: ${spacing.lg}px;
  left: ${spacing.lg}px;
  right: ${spacing.lg}px;
`;
