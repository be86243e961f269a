import { screen } from '@testing-library/react-native';

import { createEdgePose, createFlatPose } from '../../dev/poses';
import {
  advanceTime,
  expectReading,
  longPressControl,
  openMeasure,
  QUICK_SAVE_LABEL,
} from '../support/measureScreen';
import { pressControl } from '../support/renderApp';

let phone;

async function zeroOnSurface(xDeg) {
  await phone.streamPose(createFlatPose(xDeg));
  await pressControl('Zero');
  await phone.streamPose(createFlatPose(xDeg));
}

async function pressUndo() {
  await pressControl('Undo');
  await advanceTime(20);
}

beforeEach(async () => {
  phone = await openMeasure({ settings: { measureMode: 'angle' }, hasQuickSave: true });
  await zeroOnSurface(1.2);
});

test('a zeroed reading states its offset, on screen and in its record', async () => {
  expect(screen.getByLabelText('Zeroed +1.2°')).toBeOnTheScreen();
  await pressControl(QUICK_SAVE_LABEL);
  await phone.streamPose(createFlatPose(1.2));

  const [record] = await phone.listRecords();
  expect(record).toMatchObject({
    valueDeg: 0,
    method: { offsetMethod: 'zero', offset: { xDeg: expect.closeTo(1.2) } },
  });
});

test('a Zero made lying flat does not change a reading on an edge', async () => {
  await phone.streamPose(createEdgePose('left', 2));

  expectReading('2.0°', 'NG');
  expect(screen.getByLabelText('Not calibrated')).toBeOnTheScreen();
});

test('Undo removes a first Zero', async () => {
  await pressUndo();

  expectReading('1.2°', 'NG');
});

test('Undo of a second Zero restores the first', async () => {
  await zeroOnSurface(3);
  await pressUndo();

  expectReading('1.8°', 'NG');
});

test('a long press clears the Zero, and Undo restores it', async () => {
  await longPressControl('Zero');
  expectReading('1.2°', 'NG');

  await pressUndo();
  expectReading('0.0°', 'OK');
});

test('a Zero that cannot be stored is reported and not applied', async () => {
  phone.services.disk.isFull = true;
  await zeroOnSurface(3);

  expect(screen.getByTestId('toast')).toHaveTextContent(/^Storage full/);
  expectReading('1.8°', 'NG');
});
