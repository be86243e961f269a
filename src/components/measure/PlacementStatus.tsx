import X from 'lucide-react-native/icons/x';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/layout';
import { BLOCKED_HINTS, getSlopeAdvice } from '@/domain/measurement/formatReadout';
import { isFlatPlacement } from '@/domain/measurement/placement';
import type { Readout } from '@/domain/measurement/readout';
import { PLACEMENT_LABELS } from '@/domain/records/formatMeasurement';
import type { LiveReading } from '@/hooks/useLiveReading';

import { StatusStrip } from './StatusStrip';
import { UprightFaceControl } from './UprightFaceControl';

export type CalibrationInvitation = { onAccept(): void; onDismiss(): void };

type PlacementStatusProps = {
  liveReading: LiveReading;
  readout: Readout;
  /** Shown while there is nothing more urgent to say. */
  invitation?: CalibrationInvitation;
};

/** The face that is taken to touch the work, with the one control or warning that applies. */
export function PlacementStatus({ liveReading, readout, invitation }: PlacementStatusProps) {
  const { mode, isHeld, uprightFace, setUprightFace } = liveReading;
  const { placement } = readout;
  const holdWarning = isHeld ? 'Held. Tap Hold to release.' : null;
  const faceControl = readout.isUpright && mode === 'angle' && (
    <UprightFaceControl value={uprightFace} onChange={setUprightFace} />
  );

  if (readout.status !== 'ready') {
    const { title } = BLOCKED_HINTS[readout.status];
    return (
      <StatusStrip
        placement={placement}
        title={title}
        detail={holdWarning}
        isWarning={readout.status !== 'noSignal'}
      >
        {faceControl}
      </StatusStrip>
    );
  }

  const title = PLACEMENT_LABELS[readout.placement];
  const warning = holdWarning ?? getSlopeAdvice(readout);
  // On an edge the strip is turned, and too short for the invitation's two controls.
  if (invitation && warning === null && isFlatPlacement(placement)) {
    return (
      <StatusStrip placement={placement} title={title} detail="May read 1° out">
        <Row $gap="xs">
          <Chip label="Calibrate" onPress={invitation.onAccept} />
          <IconButton label="Not now" icon={X} onPress={invitation.onDismiss} />
        </Row>
      </StatusStrip>
    );
  }
  return (
    <StatusStrip
      placement={placement}
      title={title}
      detail={warning ?? 'Touching the work'}
      isWarning={warning !== null}
    >
      {faceControl}
    </StatusStrip>
  );
}
