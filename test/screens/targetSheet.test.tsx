import { act, screen } from '@testing-library/react-native';

import { createUprightPose } from '../../dev/poses';
import { createFakeServices } from '../support/fakeServices';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { createSamples } from '../support/samples';

let services;

async function openEditor(modeLabel) {
  await pressControl(modeLabel);
  await screen.findByRole('radio', { name: modeLabel, checked: true });
  await pressControl('0.0° ± 0.5°');
}

async function typeRun(text) {
  await openEditor('Angle');
  await pressControl('1/n');
  await typeText('Run', text);
}

async function applyChanges(expectedChipLabel) {
  await pressControl('Apply');
  await screen.findByRole('button', { name: expectedChipLabel });
  return services.recordStore.getSettings();
}

beforeEach(async () => {
  services = await createFakeServices();
  jest.useFakeTimers();
  await renderApp(services);
  await pressControl('Measure');
});

afterEach(() => jest.useRealTimers());

test('Level mode edits only the threshold', async () => {
  await openEditor('Level');
  expect(await screen.findByText(/Slopes are judged in Angle mode/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Target')).toBeNull();

  await typeText('Threshold', '0.2');

  expect(await applyChanges('0.0° ± 0.2°')).toMatchObject({ thresholdDeg: 0.2 });
});

test('a 1/100 fall defaults to a threshold of half the target', async () => {
  await typeRun('100');

  expect(screen.getByTestId('accepted-range')).toHaveTextContent('0.3° to 0.9°');
  expect(await applyChanges('0.6° ± 0.3°')).toMatchObject({ targetDeg: 0.6, thresholdDeg: 0.3 });
});

test('the stored threshold returns when the target no longer needs a proposal', async () => {
  await typeRun('100');
  await typeText('Run', '10');

  expect(screen.getByLabelText('Threshold')).toHaveDisplayValue('0.5');
});

test('a typed threshold overrides the proposal, with a warning', async () => {
  await typeRun('100');
  await typeText('Threshold', '0.8');

  expect(screen.getByText(/^A flat pipe could pass/)).toBeOnTheScreen();
  expect(await applyChanges('0.6° ± 0.8°')).toMatchObject({ thresholdDeg: 0.8 });
});

test.each([
  ['0', /^Slope too steep$/],
  ['1000', /^Too small to tell from level/],
  ['', /^Enter a slope$/],
])('a run of %j is refused', async (text, expectedMessage) => {
  await typeRun(text);
  await pressControl('Apply');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByTestId('accepted-range')).toBeNull();
  expect(await services.recordStore.getSettings()).toMatchObject({ targetDeg: 0 });
});

test('changing the unit clears the stored target but keeps typed text', async () => {
  await openEditor('Angle');
  await pressControl('%');
  expect(screen.getByLabelText('Target')).toHaveDisplayValue('');

  await typeText('Target', '4');
  await pressControl('sun');

  expect(screen.getByTestId('accepted-range')).toHaveTextContent('21.3° to 22.3°');
});

test('No target is stored as null, whatever the target field holds', async () => {
  await typeRun('0');
  await pressControl('No target');

  expect(await applyChanges('No target')).toMatchObject({ targetDeg: null, uprightTargetDeg: 90 });
});

test('the upright target is stored separately', async () => {
  await pressControl('Angle');
  await act(async () =>
    createSamples(createUprightPose(), 0, 500).forEach(services.sensorSource.emitSample),
  );
  await pressControl('90.0° ± 0.5°');
  await typeText('Target', '88');
  await pressControl('Apply');

  expect(await services.recordStore.getSettings()).toMatchObject({
    targetDeg: 0,
    uprightTargetDeg: 88,
  });
});

test('full storage keeps the editor, its text and the previous target', async () => {
  await typeRun('50');
  services.disk.isFull = true;
  await pressControl('Apply');

  expect(await screen.findByText(/^Storage full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Run')).toHaveDisplayValue('50');
  expect(screen.getByLabelText('0.0° ± 0.5°', { includeHiddenElements: true })).toBeOnTheScreen();
});
