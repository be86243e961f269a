import { createCameraCalibration } from '@/domain/guide/cameraCalibration';
import { computeCameraPose } from '@/domain/guide/cameraPose';
import { createUpVectorTracker } from '@/domain/guide/upVectorTracker';
import { appendSample } from '@/domain/measurement/samples';
import { capturePhotoWithPose } from '@/services/capturePhotoWithPose';

import { createCameraPose } from '../../dev/poses';

const [TAP_TIME_MS, EXPOSURE_TIME_MS, END_TIME_MS] = [400, 700, 1000];

/** Takes a photo while the roll follows `getRollDeg(timeMs)`, where null is a silent sensor. */
function captureDuringMotion(getRollDeg, settings = {}) {
  const tracker = createUpVectorTracker();
  let samples = [];
  let timeMs = 0;
  function advanceTo(endTimeMs) {
    for (; timeMs <= endTimeMs; timeMs += 20) {
      const rollDeg = getRollDeg(timeMs);
      if (rollDeg !== null) {
        samples = appendSample(samples, { ...createCameraPose(rollDeg, 15), t: timeMs });
        tracker.handleSamples(samples);
      }
    }
  }
  const camera = {
    async capturePhoto({ onExposure }) {
      advanceTo(EXPOSURE_TIME_MS);
      onExposure();
      advanceTo(END_TIME_MS);
      tracker.handleSamples([]);
      return 'file:///photo.jpg';
    },
  };
  advanceTo(TAP_TIME_MS);
  return capturePhotoWithPose(camera, tracker, {
    quarterTurn: 0,
    zoom: 1,
    calibrations: [],
    ...settings,
  });
}

test.each([0, 1, 2, 3])(
  'at quarter turn %d both vectors are calibrated and in photo axes',
  async quarterTurn => {
    const plumbRollDeg = quarterTurn * 90 + 2;
    const calibrations = [createCameraCalibration(createCameraPose(plumbRollDeg), quarterTurn)];

    const { capturePose } = await captureDuringMotion(() => plumbRollDeg + 7, {
      quarterTurn,
      calibrations,
    });

    const expectedPose = { rollDeg: expect.closeTo(7, 6), pitchDeg: expect.closeTo(15, 6) };
    expect(computeCameraPose(capturePose.upVectorAtTap)).toEqual(expectedPose);
    expect(computeCameraPose(capturePose.upVectorAtCapture)).toEqual(expectedPose);
    expect(capturePose.offsetDeg).toBeCloseTo(2, 6);
  },
);

test('the vectors do not lag a hand that turns at 4° a second', async () => {
  const getRollDeg = timeMs => (4 * timeMs) / 1000;

  const { capturePose } = await captureDuringMotion(getRollDeg);

  expect(computeCameraPose(capturePose.upVectorAtTap).rollDeg).toBeCloseTo(
    getRollDeg(TAP_TIME_MS),
    1,
  );
  expect(computeCameraPose(capturePose.upVectorAtCapture).rollDeg).toBeCloseTo(
    getRollDeg(EXPOSURE_TIME_MS),
    1,
  );
});

test.each([
  ['is missing', 0],
  ['stalls just before the tap', TAP_TIME_MS - 100],
  ['stalls before the exposure', EXPOSURE_TIME_MS - 100],
])('the photo is kept without a pose when the sensor %s', async (_description, stallTimeMs) => {
  const photo = await captureDuringMotion(timeMs => (timeMs < stallTimeMs ? 0 : null));

  expect(photo).toEqual({ temporaryUri: 'file:///photo.jpg', capturePose: null });
});
