import { act, screen } from '@testing-library/react-native';

import { createEdgePose, createFlatPose, createUprightPose } from '../../dev/poses';
import { advanceTime, expectReading, openMeasure, setAppState } from '../support/measureScreen';
import { pressControl } from '../support/renderApp';

const ANGLE_MODE = { settings: { measureMode: 'angle' } };

test.each([
  ['zero-length', phone => phone.streamPose({ x: 0, y: 0, z: 0 }, 220)],
  ['NaN', phone => phone.streamPose({ x: NaN, y: 0, z: 1 }, 1000)],
  ['stalled', () => advanceTime(1000)],
])('%s samples remove the number and its OK', async (_description, streamFault) => {
  const phone = await openMeasure();
  await phone.streamPose(createFlatPose());
  expectReading('0.0°', 'OK');

  await streamFault(phone);

  expectReading('–', null);
  expect(screen.getByLabelText('Save…')).toBeDisabled();
});

test('a missing sensor replaces the instrument', async () => {
  const { services } = await openMeasure();
  await act(async () => services.sensorSource.emitUnavailable());

  expect(screen.getByText('Sensor not available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Save…')).toBeNull();
});

test('Level mode on an edge offers Angle mode, which is remembered', async () => {
  const { streamPose, services } = await openMeasure();
  await streamPose(createEdgePose('left', 21.8));
  expectReading('21.8°', null);

  await pressControl('Use Angle mode');
  await advanceTime(0);

  expectReading('21.8°', 'NG');
  expect(screen.getByLabelText('Touching the work: Left edge')).toBeOnTheScreen();
  expect(await services.recordStore.getSettings()).toMatchObject({ measureMode: 'angle' });
});

test('an upright phone is judged only after the face is chosen, which switches in one tap', async () => {
  const { streamPose } = await openMeasure(ANGLE_MODE);
  await streamPose(createUprightPose(4, 0.3));
  expectReading('86.0°', null);

  await pressControl('Its back');
  expectReading('89.7°', 'OK');
  await pressControl('Edge');
  expectReading('86.0°', 'NG');
  expect(screen.getByLabelText('90.0° ± 0.5°')).toBeOnTheScreen();
});

test('the upright face is forgotten on leaving the screen', async () => {
  const { streamPose } = await openMeasure(ANGLE_MODE);
  await streamPose(createUprightPose());
  await pressControl('Back');

  await pressControl('Sites');
  await pressControl('Measure');
  await streamPose(createUprightPose());

  expect(screen.getByText('Back or edge?')).toBeOnTheScreen();
});

test('a back that lies across the slope is not judged', async () => {
  const { streamPose } = await openMeasure({ settings: { measureMode: 'angle', targetDeg: 21.8 } });
  await streamPose(createFlatPose(21.8, 0));

  expectReading('21.8°', 'Not judged');
  expect(screen.getByText('Point the phone along the slope, or use its edge')).toBeOnTheScreen();
});

test('tapping the slope cycles its unit', async () => {
  const { streamPose } = await openMeasure(ANGLE_MODE);
  await streamPose(createEdgePose('right', 21.8));

  for (const slope of ['400 mm/m', '40 %', '4 sun', '1/2.5']) {
    await pressControl(`Slope ${slope}`);
  }

  expect(await screen.findByText('400 mm/m')).toBeOnTheScreen();
});

test('the calibration invitation blocks nothing, and its dismissal is stored', async () => {
  const { streamPose, services } = await openMeasure();
  await streamPose(createFlatPose(0.3));
  expectReading('0.3°', 'OK');

  await pressControl('Not now');
  await advanceTime(0);

  expect(screen.queryByLabelText('Calibrate')).toBeNull();
  expect((await services.recordStore.getSettings()).isCalibrationPromptDismissed).toBe(true);
});

test('the calibration invitation is not shown on an edge', async () => {
  const { streamPose } = await openMeasure(ANGLE_MODE);
  await streamPose(createEdgePose('left'));

  expectReading('0.0°', 'OK');
  expect(screen.queryByLabelText('Calibrate')).toBeNull();
});

test('the phone vibrates once when the reading settles on OK', async () => {
  const { streamPose, services } = await openMeasure();
  await streamPose(createFlatPose(3));
  await streamPose(createFlatPose(-3));
  expect(services.haptics.triggerVibration).not.toHaveBeenCalled();

  await streamPose(createFlatPose(0.2), 1000);

  expect(services.haptics.triggerVibration).toHaveBeenCalledTimes(1);
});

test.each([
  ['another tab', () => pressControl('Sites')],
  ['the background', () => setAppState('background')],
])('moving to %s stops the sensor, keep-awake and vibration', async (_description, leaveScreen) => {
  const { streamPose, services } = await openMeasure();
  await streamPose(createFlatPose(), 100);

  await leaveScreen();
  await streamPose(createFlatPose());

  const [{ value: releaseLock }] = services.keepAwake.acquireLock.mock.results;
  expect(releaseLock).toHaveBeenCalledTimes(1);
  expect(services.sensorSource.listeners.size).toBe(0);
  expect(services.haptics.triggerVibration).not.toHaveBeenCalled();
});
