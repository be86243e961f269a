import type { Vector3 } from '@/types/geometry';

import { createEdgePose, createFlatPose, createUprightPose, RADIANS_PER_DEGREE } from '../poses';
import { setUpVector, useSimulation } from '../simulation';
import { SliderInput } from './SliderInput';
import { SwitchInput } from './SwitchInput';

const MOVE_DURATION_MS = 400;

const SCRIPTED_POSES = {
  Flat: createFlatPose(),
  '0.3° on X': createFlatPose(0.3),
  '1.2° on X': createFlatPose(1.2),
  '4-sun roof': createEdgePose('left', Math.atan(0.4) / RADIANS_PER_DEGREE),
  'Leaning post': createUprightPose(1.5, 1.5),
};

/** Moves the phone to `end` gradually, as a hand would. */
function replayMove(end: Vector3): void {
  const start = useSimulation.getState().upVector;
  const startTimeMs = performance.now();
  function advanceFrame() {
    const progress = Math.min(1, (performance.now() - startTimeMs) / MOVE_DURATION_MS);
    const interpolateAxis = (axis: keyof Vector3) =>
      start[axis] + (end[axis] - start[axis]) * progress;
    setUpVector({ x: interpolateAxis('x'), y: interpolateAxis('y'), z: interpolateAxis('z') });
    if (progress < 1) {
      requestAnimationFrame(advanceFrame);
    }
  }
  advanceFrame();
}

export function TiltSection() {
  const upVector = useSimulation(state => state.upVector);
  const xDeg = Math.asin(upVector.x) / RADIANS_PER_DEGREE || 0;
  const yDeg = Math.asin(upVector.y) / RADIANS_PER_DEGREE || 0;
  return (
    <fieldset>
      <legend>Simulated tilt</legend>
      <SliderInput
        label="X (°)"
        value={xDeg}
        min={-90}
        max={90}
        onChange={value => setUpVector(createFlatPose(value, yDeg))}
      />
      <SliderInput
        label="Y (°)"
        value={yDeg}
        min={-90}
        max={90}
        onChange={value => setUpVector(createFlatPose(xDeg, value))}
      />
      {Object.entries(SCRIPTED_POSES).map(([label, pose]) => (
        <button key={label} onClick={() => replayMove(pose)}>
          {label}
        </button>
      ))}
      <SwitchInput name="hasNoise" label="Sensor noise" />
      <SwitchInput name="isSensorMissing" label="No sensor" />
      <SwitchInput name="isSensorStalled" label="Stalled sensor" />
    </fieldset>
  );
}
