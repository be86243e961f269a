import Target from 'lucide-react-native/icons/target';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/layout';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { TargetSheet } from '@/components/target/TargetSheet';
import { formatTolerance } from '@/domain/measurement/formatReadout';
import { selectOffsetBasis } from '@/domain/measurement/offsets';
import { useCalibrations } from '@/hooks/useCalibrations';
import type { LiveReading } from '@/hooks/useLiveReading';
import { useSettings } from '@/hooks/useSettings';
import { spacing } from '@/theme';

import { CalibrationChip } from './CalibrationChip';

type ReadingChipsProps = { liveReading: LiveReading; onCalibrate(): void };

/** What the reading is judged against, and the offset that it is based on. */
export function ReadingChips({ liveReading, onCalibrate }: ReadingChipsProps) {
  const { store, mode, capture } = liveReading;
  const { showSheet } = useOverlayHost();
  const settings = useSettings();
  const calibrations = useCalibrations();
  const placement = useStore(store, state => state.readout.placement);
  const isUpright = useStore(store, state => state.readout.isUpright);

  const context = mode === 'angle' && isUpright ? 'upright' : mode;
  const targetsDeg = { level: 0, angle: settings.targetDeg, upright: settings.uprightTargetDeg };

  function handleEditTarget() {
    // The sheet would hide a pending capture, which could then complete unnoticed.
    capture.cancelCapture();
    showSheet(closeSheet => <TargetSheet context={context} onClose={closeSheet} />);
  }

  return (
    <Container>
      <Chip
        icon={Target}
        label={formatTolerance(targetsDeg[context], settings.thresholdDeg)}
        accessibilityHint="Edits the target and the threshold"
        onPress={handleEditTarget}
      />
      <CalibrationChip basis={selectOffsetBasis(calibrations, placement)} onPress={onCalibrate} />
    </Container>
  );
}

const Container = styled(Row)`
  justify-content: space-between;
  padding: 2px ${spacing.lg}px 0;
`;
