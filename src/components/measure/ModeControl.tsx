import { SegmentedControl } from '@/components/common/SegmentedControl';
import { KIND_LABELS } from '@/domain/records/formatMeasurement';
import type { MeasureMode } from '@/types/reading';

const MODE_OPTIONS = [
  { value: 'angle', label: KIND_LABELS.angle },
  { value: 'level', label: KIND_LABELS.level },
] as const;

type ModeControlProps = { value: MeasureMode; onChange(mode: MeasureMode): void };

export function ModeControl(props: ModeControlProps) {
  return <SegmentedControl label="Mode" options={MODE_OPTIONS} {...props} />;
}
