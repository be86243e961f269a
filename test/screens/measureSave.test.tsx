import { screen } from '@testing-library/react-native';

import { createEdgePose, createFlatPose } from '../../dev/poses';
import {
  advanceTime,
  expectReading,
  openMeasure,
  QUICK_SAVE_LABEL,
  setAppState,
} from '../support/measureScreen';
import { pressControl } from '../support/renderApp';

const LEVEL = createFlatPose();

let phone;

/** The records after #1, which only enables quick save. */
const listNewRecords = async () => (await phone.listRecords()).slice(0, -1);

beforeEach(async () => {
  phone = await openMeasure({ hasQuickSave: true, now: new Date(2026, 4, 12, 23, 59) });
  await phone.streamPose(LEVEL, 400);
});

test('Save tapped 80 ms after a move from 0° to 1.2° stores 1.2° and NG', async () => {
  await phone.streamPose(createFlatPose(1.2), 80);
  await pressControl('Save…');
  await phone.streamPose(createFlatPose(1.2));
  await pressControl('Save');
  await screen.findByText('Saved #2 · X 1.2° / Y 0.0° · NG');

  expect(await listNewRecords()).toMatchObject([{ xDeg: 1.2, judgment: 'NG' }]);
});

test('the knock of the tap does not reach the record', async () => {
  await pressControl(QUICK_SAVE_LABEL);
  await phone.streamPose(createFlatPose(6), 40);
  await phone.streamPose(LEVEL);

  expect(await listNewRecords()).toMatchObject([{ xDeg: 0, judgment: 'OK' }]);
});

test('quick save repeats the site and tags, but not the memo', async () => {
  await pressControl(QUICK_SAVE_LABEL);
  await phone.streamPose(LEVEL);

  expect(await listNewRecords()).toMatchObject([
    { siteName: 'Tanaka house', tagLabels: ['posts'], memo: '' },
  ]);
});

test.each([
  ['during the capture', 100, 0, 1],
  ['just after the commit', 300, 1, 1],
  ['after the double-tap interval', 500, 1, 2],
])('a second tap %s', async (_description, delayMs, countAtSecondTap, expectedCount) => {
  await pressControl(QUICK_SAVE_LABEL);
  await phone.streamPose(LEVEL, delayMs);
  expect(await listNewRecords()).toHaveLength(countAtSecondTap);

  await pressControl(QUICK_SAVE_LABEL);
  await phone.streamPose(LEVEL);

  expect(await listNewRecords()).toHaveLength(expectedCount);
});

test('a capture of a pose without a reading is reported', async () => {
  await pressControl(QUICK_SAVE_LABEL);
  await phone.streamPose(createEdgePose('left'));

  expect(screen.getByTestId('toast')).toHaveTextContent(/^No reading taken. Level mode needs/);
  expect(await listNewRecords()).toEqual([]);
});

test('a failed quick save keeps its reading for the retry', async () => {
  phone.services.disk.isFull = true;
  await pressControl(QUICK_SAVE_LABEL);
  await phone.streamPose(createFlatPose(0.4));
  expect(screen.getByTestId('toast')).toHaveTextContent(/^Storage full/);

  phone.services.disk.isFull = false;
  await phone.streamPose(createFlatPose(20));
  await pressControl('Retry save to Tanaka house · posts');
  await phone.streamPose(createFlatPose(20), 100);

  expect(await listNewRecords()).toMatchObject([{ xDeg: 0.4, sequenceNumber: 2 }]);
  expectReading('20.0°', 'NG');
});

test('quick save disappears at local midnight', async () => {
  expect(screen.getByLabelText(QUICK_SAVE_LABEL)).toBeOnTheScreen();
  await advanceTime(60_000);

  expect(screen.queryByLabelText(QUICK_SAVE_LABEL)).toBeNull();
});

test('quick save opens the sheet when the clock has been set to another day', async () => {
  jest.setSystemTime(new Date(2026, 4, 13, 8));
  await phone.streamPose(LEVEL);
  await pressControl(QUICK_SAVE_LABEL);
  await phone.streamPose(LEVEL);

  expect(screen.getByText('Save measurement')).toBeOnTheScreen();
  expect(await listNewRecords()).toEqual([]);
});

describe('a capture that has not settled after a second', () => {
  beforeEach(async () => {
    await pressControl(QUICK_SAVE_LABEL);
    await phone.streamDrift(1000);
  });

  test('can be taken anyway', async () => {
    expect(screen.getByText('Hold still…')).toBeOnTheScreen();
    await pressControl('Take anyway');
    await advanceTime(20);

    expect(await listNewRecords()).toMatchObject([{ xDeg: 6.5, judgment: 'NG' }]);
  });

  test.each([
    ['Cancel', () => pressControl('Cancel')],
    ['a stall', () => advanceTime(1000)],
    ['a visit to another tab', () => pressControl('Sites').then(() => pressControl('Measure'))],
    [
      'a period in the background',
      () => setAppState('background').then(() => setAppState('active')),
    ],
    ['the target editor opens', () => pressControl('0.0° ± 0.5°')],
  ])('never completes after %s', async (_description, interruptCapture) => {
    await interruptCapture();
    await phone.streamPose(LEVEL);

    expect(screen.queryByText('Hold still…')).toBeNull();
    expect(await listNewRecords()).toEqual([]);
  });

  test('reports an interruption', async () => {
    await advanceTime(1000);

    expect(screen.getByTestId('toast')).toHaveTextContent(/Measuring was interrupted/);
  });
});
