import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useState } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/layout';
import { CalibrationChip } from '@/components/measure/CalibrationChip';
import { useOverlayHost } from '@/components/overlay/overlayContext';
import { getCameraCalibrationKey } from '@/domain/guide/cameraCalibration';
import { clampZoom } from '@/domain/guide/cameraZoom';
import { selectOffsetBasis } from '@/domain/measurement/offsets';
import { useCalibrations } from '@/hooks/useCalibrations';
import { useGoBack } from '@/hooks/useGoBack';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServices } from '@/hooks/useServices';
import { useStableCapture } from '@/hooks/useStableCapture';
import type { CapturedPhoto } from '@/services/capturePhotoWithPose';
import type { CameraCapabilities } from '@/types/camera';

import { CalibrationPanel } from './CalibrationPanel';
import { CameraLayout } from './CameraLayout';
import { SensorNotice } from './SensorNotice';
import { ShutterBar } from './ShutterBar';
import { TorchSwitch } from './TorchSwitch';
import { useLiveGuide } from './useLiveGuide';
import { usePinchZoom } from './usePinchZoom';
import { useShutter } from './useShutter';
import { Viewfinder } from './Viewfinder';
import { ZoomPill } from './ZoomPill';

type LiveCameraProps = {
  /** The camera, the torch, the sensor and keep-awake run only while true. */
  isActive: boolean;
  onCapture(photo: CapturedPhoto): void;
  onUnavailable(): void;
};

export function LiveCamera({ isActive, onCapture, onUnavailable }: LiveCameraProps) {
  const { camera } = useServices();
  const { showToast } = useOverlayHost();
  const goBack = useGoBack();
  const calibrations = useCalibrations();
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [zoom, setZoom] = useState(1);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCalibrating, setIsCalibrating] = useState(false);

  const calibrationCapture = useStableCapture(() =>
    showToast({ message: 'Not saved. There is no reading from the tilt sensor.', isError: true }),
  );
  // While calibrating, no line or vibration may steer the user toward the sensor's own plumb.
  const guide = useLiveGuide({
    isActive,
    canVibrate: !isCalibrating,
    onSamples: calibrationCapture.handleSamples,
  });
  const quarterTurn = useStore(guide.store, state => state.quarterTurn);
  const { cameraRef, handleShutterPress, isCapturing } = useShutter(guide, zoom, onCapture);
  const pinchGesture = usePinchZoom(zoom, handleZoomChange);
  const maxZoom = capabilities?.maxZoom ?? 1;
  useKeepAwake(isActive);

  useEffect(() => {
    if (!isActive) {
      setIsReady(false);
    }
  }, [isActive]);

  function handleReady(cameraCapabilities: CameraCapabilities) {
    setCapabilities(cameraCapabilities);
    setIsReady(true);
  }

  function handleZoomChange(requestedZoom: number) {
    // The photo is stored with the zoom at the tap.
    if (!isCapturing) {
      setZoom(clampZoom(requestedZoom, maxZoom));
    }
  }

  const preview = (
    <camera.Preview
      ref={cameraRef}
      isActive={isActive}
      isTorchOn={isTorchOn && isActive}
      zoom={zoom}
      onReady={handleReady}
      onUnavailable={onUnavailable}
    />
  );
  const footer = isCalibrating ? (
    <CalibrationPanel
      quarterTurn={quarterTurn}
      capture={calibrationCapture}
      onClose={() => setIsCalibrating(false)}
    />
  ) : (
    <ShutterBar isReady={isReady} isCapturing={isCapturing} onShutterPress={handleShutterPress} />
  );
  return (
    <CameraLayout footer={footer}>
      <Viewfinder
        guide={guide}
        pinchGesture={pinchGesture}
        isCrosshairOnly={isCalibrating}
        preview={preview}
      >
        <ControlRow>
          <IconButton
            label="Go back"
            icon={ChevronLeft}
            color="onPrimary"
            background="primary"
            onPress={goBack}
          />
          {capabilities?.hasTorch && <TorchSwitch isOn={isTorchOn} onChange={setIsTorchOn} />}
        </ControlRow>
        <Column $gap="xs">
          {isActive && <SensorNotice guide={guide} />}
          <ControlRow>
            {guide.isSensorAvailable && !isCalibrating && (
              <CalibrationChip
                basis={selectOffsetBasis(
                  calibrations,
                  getCameraCalibrationKey(quarterTurn).placement,
                )}
                onPress={() => setIsCalibrating(!isCapturing)}
              />
            )}
            <ZoomPill zoom={zoom} maxZoom={maxZoom} onChange={handleZoomChange} />
          </ControlRow>
        </Column>
      </Viewfinder>
    </CameraLayout>
  );
}

const ControlRow = styled(Row)`
  justify-content: space-between;
`;
