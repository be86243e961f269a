import fc from 'fast-check';

import {
  computePhotoUpVector,
  createCameraCalibration,
  selectCameraOffsetDeg,
} from '@/domain/guide/cameraCalibration';
import { computeAngleBetweenDeg } from '@/domain/math/vectors';

import { createCameraPose } from '../../dev/poses';

test.each([0, 1, 2, 3])(
  'a calibration at quarter turn %d removes any skew from any pose',
  quarterTurn => {
    const angleDeg = fc.integer({ min: -40, max: 40 });
    fc.assert(
      fc.property(
        fc.integer({ min: -29, max: 29 }),
        angleDeg,
        angleDeg,
        (skewTenths, rollDeg, pitchDeg) => {
          const plumbRollDeg = quarterTurn * 90 + skewTenths / 10;
          const calibration = createCameraCalibration(
            createCameraPose(plumbRollDeg, 10),
            quarterTurn,
          );

          const upVector = computePhotoUpVector(
            createCameraPose(plumbRollDeg + rollDeg, pitchDeg),
            quarterTurn,
            [calibration],
          );

          expect(computeAngleBetweenDeg(upVector, createCameraPose(rollDeg, pitchDeg))).toBeCloseTo(
            0,
            6,
          );
        },
      ),
      { seed: 1820 },
    );
  },
);

test.each([
  [3.01, 0, 'more than 3° from plumb'],
  [-3.01, 0, 'more than 3° from plumb'],
  [0, 31, 'straight ahead'],
  [0, -90, 'straight ahead'],
])('a calibration at roll %d and pitch %d is refused', (rollDeg, pitchDeg, message) => {
  expect(() => createCameraCalibration(createCameraPose(rollDeg, pitchDeg), 0)).toThrow(message);
});

test('neither another quarter turn nor a contact placement calibrates the camera', () => {
  const landscape = createCameraCalibration(createCameraPose(91), 1);
  const contact = { ...landscape, placement: 'uprightEdge', method: 'reversal' };

  expect(selectCameraOffsetDeg([landscape, contact], 0)).toBeNull();
});
