import { computeReversal } from '@/domain/calibration/reversal';

import { createEdgePose, createFlatPose, createUprightPose } from '../../dev/poses';

function createOverheadPose(xDeg, yDeg) {
  const upVector = createFlatPose(xDeg, yDeg);
  return { ...upVector, z: -upVector.z };
}

describe.each([
  ['faceUp', 'xDeg', 0.8, tiltDeg => createFlatPose(tiltDeg, 0)],
  ['faceDown', 'yDeg', 0.8, tiltDeg => createOverheadPose(0, tiltDeg)],
  ['leftEdge', 'angleDeg', 0.8, tiltDeg => createEdgePose('left', tiltDeg)],
  ['rightEdge', 'angleDeg', 0.8, tiltDeg => createEdgePose('right', tiltDeg)],
  ['uprightBack', 'angleDeg', 89.2, tiltDeg => createUprightPose(0, tiltDeg)],
  ['uprightEdge', 'angleDeg', 89.2, tiltDeg => createUprightPose(tiltDeg, 0)],
])('%s', (placement, axis, expectedSurfaceDeg, createPose) => {
  const computeFromTilts = (firstDeg, secondDeg) =>
    computeReversal(
      { placement, upVector: createPose(firstDeg) },
      { placement, upVector: createPose(secondDeg) },
    );

  test('raw tilts of +1.3° and −0.3° give an offset of 0.5°', () => {
    expect(computeFromTilts(1.3, -0.3)).toMatchObject({
      placement,
      offset: { xDeg: 0, yDeg: 0, angleDeg: 0, [axis]: expect.closeTo(0.5, 9) },
      surfaceReading: { angleDeg: expectedSurfaceDeg },
      hasEqualTilts: false,
    });
  });

  test('a raw tilt over 5° is accepted when the offset is within 5°', () => {
    expect(computeFromTilts(9, 0.9).offset[axis]).toBeCloseTo(4.95);
  });

  test.each([1, -1])('an offset over 5° with sign %d is refused', sign => {
    expect(() => computeFromTilts(sign * 6, sign * 4.02)).toThrow('the offset is over 5°');
  });

  test('tilts within 0.1° of each other are flagged', () => {
    expect(computeFromTilts(1.3, 1.4).hasEqualTilts).toBe(true);
  });
});

test('a changed placement is refused', () => {
  const first = { placement: 'leftEdge', upVector: createEdgePose('left', 1.3) };
  const second = { placement: 'rightEdge', upVector: createEdgePose('right', -0.3) };

  expect(() => computeReversal(first, second)).toThrow('from “Left edge” to “Right edge”');
});
