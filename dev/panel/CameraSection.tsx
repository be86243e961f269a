import { createCameraPose, RADIANS_PER_DEGREE } from '../poses';
import { LANDMARKS } from '../room/landmarks';
import { createAimedView, FLOOR_VIEW } from '../room/views';
import { setCameraView, setUpVector, useSimulation } from '../simulation';
import { SliderInput } from './SliderInput';
import { SwitchInput } from './SwitchInput';

const PRESET_VIEWS = {
  'Plumb post': createAimedView(LANDMARKS.plumbPost.center),
  'Post 1.5° out': createAimedView(LANDMARKS.leaningPost.center),
  'Opening, 30° off square': createAimedView(LANDMARKS.opening.center, { offSquareDeg: 30 }),
  Beam: createAimedView(LANDMARKS.beam.center),
  Floor: FLOOR_VIEW,
};

export function CameraSection() {
  const { upVector, headingDeg, cameraSkewDeg, isCameraActive, isTorchOn } = useSimulation();
  const rollDeg = Math.atan2(upVector.x, upVector.y) / RADIANS_PER_DEGREE || 0;
  const pitchDeg = Math.asin(-upVector.z) / RADIANS_PER_DEGREE || 0;
  return (
    <fieldset>
      <legend>Simulated camera</legend>
      <SliderInput
        label="Roll (°)"
        value={rollDeg}
        min={-180}
        max={180}
        onChange={value => setUpVector(createCameraPose(value, pitchDeg))}
      />
      <SliderInput
        label="Pitch (°)"
        value={pitchDeg}
        min={-90}
        max={90}
        onChange={value => setUpVector(createCameraPose(rollDeg, value))}
      />
      <SliderInput
        label="Heading (°)"
        value={headingDeg}
        min={-90}
        max={90}
        onChange={value => setCameraView({ headingDeg: value })}
      />
      <SliderInput
        label="Skew (°)"
        value={cameraSkewDeg}
        min={-5}
        max={5}
        onChange={value => setCameraView({ cameraSkewDeg: value })}
      />
      {Object.entries(PRESET_VIEWS).map(([label, view]) => (
        <button key={label} onClick={() => setCameraView(view)}>
          {label}
        </button>
      ))}
      <SwitchInput name="isCameraDenied" label="Camera permission denied" />
      <SwitchInput name="isCameraMissing" label="No camera" />
      <SwitchInput name="isCaptureFailing" label="Failed capture" />
      <output>
        Camera {isCameraActive ? 'on' : 'off'}, torch {isTorchOn ? 'on' : 'off'}
      </output>
    </fieldset>
  );
}
