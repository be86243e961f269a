import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { UprightFace } from '@/types/reading';

const FACE_OPTIONS = [
  { value: 'back', label: 'Back' },
  { value: 'edge', label: 'Edge' },
] as const;

type UprightFaceControlProps = { value: UprightFace | null; onChange(face: UprightFace): void };

/** Asks which face touches the work, which the sensor cannot detect near vertical. */
export function UprightFaceControl(props: UprightFaceControlProps) {
  return <SegmentedControl label="Side touching the work" options={FACE_OPTIONS} {...props} />;
}
