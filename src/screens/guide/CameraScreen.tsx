import { useRef, useState } from 'react';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Screen } from '@/components/common/Screen';
import { convertToPhotoAxes, selectQuarterTurn } from '@/domain/guide/cameraOrientation';
import { computeMeanUpVector } from '@/domain/measurement/samples';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useSensorSamples } from '@/hooks/useSensorSamples';
import { useServices } from '@/hooks/useServices';
import { useSubmission } from '@/hooks/useSubmission';
import type { RouteProps } from '@/navigation/routes';
import type { CameraHandle } from '@/types/camera';
import type { Vector3 } from '@/types/geometry';

export function CameraScreen({ navigation, route }: RouteProps<'Camera'>) {
  const { camera } = useServices();
  const isActive = useIsScreenActive();
  const cameraRef = useRef<CameraHandle>(null);
  const upVectorRef = useRef<Vector3 | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [zoom, setZoom] = useState(1);
  useSensorSamples('gravity', isActive, samples => {
    upVectorRef.current = computeMeanUpVector(samples);
  });

  const { handleSubmit } = useSubmission(async () => {
    const quarterTurn = upVectorRef.current ? selectQuarterTurn(upVectorRef.current, null) : 0;
    const readUpVector = () =>
      upVectorRef.current && convertToPhotoAxes(upVectorRef.current, quarterTurn);
    const upVectorAtTap = readUpVector();
    let upVectorAtCapture = upVectorAtTap;
    const temporaryUri = await cameraRef.current?.capturePhoto({
      quarterTurn,
      onExposure() {
        upVectorAtCapture = readUpVector();
      },
    });
    if (temporaryUri) {
      navigation.navigate('PhotoEditor', {
        type: 'new',
        temporaryUri,
        capturePose: upVectorAtTap &&
          upVectorAtCapture && { upVectorAtTap, upVectorAtCapture, zoom, offsetDeg: null },
        hasCenterLine: route.params.origin === 'measure',
      });
    }
  });

  return (
    <Screen
      title="Centre line"
      actions={[1, 2].map(value => (
        <Chip
          key={value}
          role="radio"
          label={`Zoom ${value}×`}
          isSelected={zoom === value}
          onPress={() => setZoom(value)}
        />
      ))}
      footer={<Button label="Take photo" disabled={!isReady} onPress={handleSubmit} />}
    >
      <Viewport>
        <camera.Preview
          ref={cameraRef}
          isActive={isActive}
          isTorchOn={false}
          zoom={zoom}
          onReady={() => setIsReady(true)}
          onUnavailable={() => setIsReady(false)}
        />
      </Viewport>
    </Screen>
  );
}

const Viewport = styled.View`
  aspect-ratio: 0.75;
`;
