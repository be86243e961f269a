import type { TargetContext } from '@/domain/target/target';

import { SlopeTargetSheet } from './SlopeTargetSheet';
import { ThresholdSheet } from './ThresholdSheet';

type TargetSheetProps = { context: TargetContext | 'level'; onClose(): void };

/** Edits the target and the threshold that Measure judges against in `context`. */
export function TargetSheet({ context, onClose }: TargetSheetProps) {
  if (context === 'level') {
    return (
      <ThresholdSheet
        description="Level always judges X and Y against 0°. Slopes are judged in Angle mode."
        fixedTargetDeg={0}
        onClose={onClose}
      />
    );
  }
  return <SlopeTargetSheet context={context} onClose={onClose} />;
}
