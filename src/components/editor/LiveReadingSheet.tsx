import CircleOff from 'lucide-react-native/icons/circle-off';
import { useState } from 'react';
import styled from 'styled-components/native';

import { EmptyState } from '@/components/common/EmptyState';
import { Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { ModeControl } from '@/components/measure/ModeControl';
import { ReadingChips } from '@/components/measure/ReadingChips';
import { ReadoutPanel } from '@/components/measure/ReadoutPanel';
import { Sheet } from '@/components/overlay/Sheet';
import type { ContactResult } from '@/domain/measurement/readout';
import { useIsAppInForeground } from '@/hooks/useIsScreenActive';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLiveReading } from '@/hooks/useLiveReading';
import { useSettings } from '@/hooks/useSettings';
import { spacing } from '@/theme';
import type { UprightFace } from '@/types/reading';

import { LiveReadingActions } from './LiveReadingActions';

type LiveReadingSheetProps = {
  onSelect(result: ContactResult): void;
  onCalibrate(uprightFace: UprightFace | null): void;
  onClose(): void;
};

/** Measure's readout, with its calibration and target. The sensor stops when the sheet closes. */
export function LiveReadingSheet({ onSelect, onCalibrate, onClose }: LiveReadingSheetProps) {
  const [mode, setMode] = useState(useSettings().measureMode);
  const isActive = useIsAppInForeground();
  const liveReading = useLiveReading(isActive, mode);
  const { isSensorAvailable, isHeld } = liveReading;
  useKeepAwake(isActive && isSensorAvailable);

  function handleSelect(result: ContactResult) {
    onClose();
    onSelect(result);
  }

  function handleCalibrate() {
    onClose();
    onCalibrate(liveReading.uprightFace);
  }

  const footer = isSensorAvailable && (
    <LiveReadingActions liveReading={liveReading} onSelect={handleSelect} />
  );
  return (
    <Sheet title="Live reading" hasUnsavedChanges={isHeld} footer={footer} onClose={onClose}>
      {isSensorAvailable ? (
        <FullWidthContent>
          <ModeRow $gap="md">
            <ModeControl value={mode} onChange={setMode} />
            <Fill>
              <Text variant="label" color="textSecondary" numberOfLines={2} adjustsFontSizeToFit>
                {isHeld
                  ? 'You can pick the phone up now.'
                  : 'Put the phone on the work, then tap Hold.'}
              </Text>
            </Fill>
          </ModeRow>
          <ReadingChips liveReading={liveReading} onCalibrate={handleCalibrate} />
          <ReadoutPanel liveReading={liveReading} onUseAngleMode={() => setMode('angle')} />
        </FullWidthContent>
      ) : (
        <EmptyState
          icon={CircleOff}
          title="Sensor not available"
          message="This phone gives no motion data. Use a saved reading, or type the angle with Text."
        />
      )}
    </Sheet>
  );
}

/** Cancels the sheet's padding, because Measure's components bring their own. */
const FullWidthContent = styled.View`
  height: 460px;
  margin: -${spacing.sm}px -${spacing.lg}px;
`;

const ModeRow = styled(Row)`
  padding: 0 ${spacing.lg}px;
`;
