import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ActionBar, Fill, Row } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { HoldStillPrompt } from '@/components/measure/HoldStillPrompt';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import {
  createCameraCalibration,
  getCameraCalibrationKey,
  selectCameraOffsetDeg,
} from '@/domain/guide/cameraCalibration';
import { formatSignedDegrees } from '@/domain/records/formatDegrees';
import { useBackButton } from '@/hooks/useBackButton';
import { useCalibrations, useDeleteCalibration, useSaveCalibration } from '@/hooks/useCalibrations';
import type { StableCapture } from '@/hooks/useStableCapture';
import { useSubmission } from '@/hooks/useSubmission';
import { MAX_FONT_SCALE, sizes, spacing } from '@/theme';
import type { QuarterTurn } from '@/types/geometry';

const ORIENTATION_LABELS = ['upright', 'left edge down', 'upside down', 'right edge down'] as const;

type CalibrationPanelProps = { quarterTurn: QuarterTurn; capture: StableCapture; onClose(): void };

/** Failures go to a toast, since a taller panel would move the crosshair off the plumb line. */
export function CalibrationPanel({ quarterTurn, capture, onClose }: CalibrationPanelProps) {
  const { showToast, showError, confirmAction } = useOverlayHost();
  const saveCalibration = useSaveCalibration();
  const deleteCalibration = useDeleteCalibration();
  const offsetDeg = selectCameraOffsetDeg(useCalibrations(), quarterTurn);

  async function calibrateCamera() {
    const upVector = await capture.captureUpVector();
    if (upVector) {
      const calibration = createCameraCalibration(upVector, quarterTurn);
      await saveCalibration(calibration);
      showToast({
        message: `Camera calibrated. It read ${formatSignedDegrees(calibration.offset.angleDeg)} at plumb.`,
      });
      onClose();
    }
  }
  const { handleSubmit, isSubmitting } = useSubmission(() => calibrateCamera().catch(showError));

  async function clearCalibration() {
    const isConfirmed = await confirmAction({
      title: 'Clear this calibration?',
      message: `The camera will not be calibrated with the phone ${ORIENTATION_LABELS[quarterTurn]}.`,
      confirmLabel: 'Clear',
    });
    if (isConfirmed) {
      await deleteCalibration(getCameraCalibrationKey(quarterTurn));
      onClose();
    }
  }

  function handleCancel() {
    capture.cancelCapture();
    onClose();
  }
  useBackButton(handleCancel);

  return (
    <ActionBar>
      <TitleRow>
        <Fill>
          <Text role="heading" variant="heading">
            Calibrate camera
          </Text>
        </Fill>
        {offsetDeg !== null && (
          <Chip
            label={`Clear ${formatSignedDegrees(offsetDeg)}`}
            disabled={isSubmitting}
            onPress={() => clearCalibration().catch(showError)}
          />
        )}
      </TitleRow>
      <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`Steady the phone and line the crosshair up with a hanging plumb line. Applies with the phone ${ORIENTATION_LABELS[quarterTurn]}.`}
      </Text>
      {capture.isOverdue ? (
        <HoldStillPrompt capture={capture} />
      ) : (
        <Row>
          <Fill>
            <Button label="Cancel" variant="secondary" onPress={handleCancel} />
          </Fill>
          <Fill>
            <Button label="Confirm" isBusy={isSubmitting} onPress={handleSubmit} />
          </Fill>
        </Row>
      )}
    </ActionBar>
  );
}

const TitleRow = styled(Row)`
  min-height: ${sizes.touchTarget}px;
  margin: -${spacing.xs}px 0 -${spacing.sm}px;
`;
