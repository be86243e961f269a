import { Chip } from '@/components/common/Chip';
import { formatOffsetBasis } from '@/domain/records/formatMeasurement';
import type { ReadingMethod } from '@/types/measurement';

type CalibrationChipProps = { basis: Omit<ReadingMethod, 'placement'>; onPress(): void };

/** States the basis of a reading, in the warning color unless it is calibrated against gravity. */
export function CalibrationChip({ basis, onPress }: CalibrationChipProps) {
  const isCalibrated = basis.offsetMethod !== null && basis.offsetMethod !== 'zero';
  return (
    <Chip
      label={formatOffsetBasis(basis)}
      accessibilityHint="Opens Calibrate"
      tone={isCalibrated ? 'neutral' : 'warning'}
      onPress={onPress}
    />
  );
}
