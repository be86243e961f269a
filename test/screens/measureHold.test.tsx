import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFlatPose, createUprightPose } from '../../dev/poses';
import { expectReading, openMeasure, QUICK_SAVE_LABEL } from '../support/measureScreen';
import { pressControl, typeText } from '../support/renderApp';

const HANDHELD_POSE = createFlatPose(0, 30);

let phone;

async function holdPose(upVector) {
  await phone.streamPose(upVector, 300);
  await pressControl('Hold');
  await phone.streamPose(upVector, 300);
  await phone.streamPose(HANDHELD_POSE, 300);
}

async function editThreshold() {
  await pressControl('0.0° ± 0.5°');
  await typeText('Threshold', '0.3');
  await pressControl('Apply');
}

beforeEach(async () => {
  phone = await openMeasure({ hasQuickSave: true });
});

test('Hold keeps the reading until it is tapped again', async () => {
  await holdPose(createFlatPose(0.3));
  expectReading('0.3°', 'OK');
  expect(screen.getByLabelText('Hold')).toBeSelected();

  await pressControl('Hold');
  expectReading('30.0°', 'NG');
});

test('Save stores the held reading and releases Hold', async () => {
  await holdPose(createFlatPose(0.4));
  await pressControl('Save…');
  await screen.findByLabelText('Tanaka house');
  await pressControl('Save');
  await phone.streamPose(HANDHELD_POSE);

  expect((await phone.listRecords())[0]).toMatchObject({ xDeg: 0.4, yDeg: 0, judgment: 'OK' });
  expectReading('30.0°', 'NG');
});

test('closing the Save sheet keeps the held reading', async () => {
  await holdPose(createFlatPose(0.4));
  await pressControl('Save…');
  await pressControl('Close');

  expectReading('0.4°', 'OK');
});

test.each([
  ['mode', () => pressControl('Angle'), '0.6°', { valueDeg: 0.6, judgment: 'NG' }],
  ['threshold', editThreshold, '0.4°', { xDeg: 0.4, thresholdDeg: 0.3, judgment: 'NG' }],
  ['offset', () => pressControl('Zero'), '0.0°', { xDeg: 0, yDeg: 0, judgment: 'OK' }],
])(
  'a change of %s applies to the held digits, badge and record',
  async (_name, applyChange, expectedText, expectedRecord) => {
    await holdPose(createFlatPose(0.4, 0.4));
    await applyChange();
    await phone.streamPose(HANDHELD_POSE, 100);
    expectReading(expectedText, expectedRecord.judgment);

    await pressControl(QUICK_SAVE_LABEL);
    await phone.streamPose(HANDHELD_POSE, 100);

    expect((await phone.listRecords())[0]).toMatchObject(expectedRecord);
  },
);

test('a change of face applies to the held digits and badge', async () => {
  await pressControl('Angle');
  await phone.streamPose(createUprightPose(2, 0.3));
  await pressControl('Back');
  await holdPose(createUprightPose(2, 0.3));
  expectReading('89.7°', 'OK');

  await pressControl('Edge');
  expectReading('88.0°', 'NG');
});

test.each(['Take anyway', 'Cancel'])(
  '%s blocks a second tap on the button that replaces it',
  async label => {
    await phone.streamPose(createFlatPose());
    await pressControl('Hold');
    await phone.streamDrift(1100);

    await fireEventAsync(screen.getByLabelText(label), 'startShouldSetResponderCapture', {
      nativeEvent: { pageX: 280, pageY: 500 },
    });
    await pressControl(label);

    expect(screen.getByTestId('touch-blocker')).toHaveStyle({ left: 280, top: 500 });
  },
);
