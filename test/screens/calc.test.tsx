import { screen } from '@testing-library/react-native';

import { colors } from '@/theme';

import { listFigures, openCalc, selectUnit } from '../support/calcScreen';
import { pressControl, typeText } from '../support/renderApp';

async function fillForm(texts) {
  for (const [label, text] of Object.entries(texts)) {
    await typeText(label, text);
  }
}

const listErrors = () => screen.queryAllByRole('alert').map(alert => alert.props.children);

afterEach(() => jest.useRealTimers());

test.each([
  ['1.2.3', ['Enter a number']],
  ['', []],
])(
  'replacing a value with %j removes the result and disables Save',
  async (text, expectedErrors) => {
    await openCalc();
    await typeText('Value', '400');
    expect(listFigures()).toEqual(['121 tsubo']);

    await typeText('Value', text);

    expect(listFigures()).toEqual([]);
    expect(listErrors()).toEqual(expectedErrors);
    expect(screen.getByLabelText('Save result')).toBeDisabled();
  },
);

test.each([
  ['Area', '-1', 'Enter 0 or more'],
  ['Coverage per unit', '0', 'Enter more than 0'],
  ['Loss', '51', 'Enter 0 to 50 %'],
])('Material marks the field %s for %s', async (label, text, expectedError) => {
  await openCalc();
  await pressControl('Material');

  await typeText(label, text);

  expect(listErrors()).toEqual([expectedError]);
  expect(screen.getByLabelText(label)).toHaveStyle({ borderColor: colors.ng });
});

test.each([
  [{ Rise: '1', Run: '0' }, ['Slope too steep']],
  [{ Rise: 'x', Run: '' }, ['Enter a number']],
  [{ Rise: '', Run: 'x' }, ['Enter a number']],
  [{ Rise: 'x', Run: '0' }, ['Enter a number', 'Slope too steep']],
  [{ Rise: '', Run: '10' }, []],
])('the ratio %j shows the errors %j', async (texts, expectedErrors) => {
  await openCalc();
  await pressControl('Slope');
  await pressControl('1/n');

  await fillForm(texts);

  expect(listErrors()).toEqual(expectedErrors);
});

test('Material takes a length', async () => {
  await openCalc();
  await pressControl('Material');
  await pressControl('By length');
  await selectUnit('Measured in', 'mm');

  await fillForm({ Length: '18,200', 'Coverage per unit': '3640', Loss: '5' });

  expect(listFigures()).toEqual(['5', '6']);
  expect(screen.getByText('18200 mm ÷ 3640 mm per unit + 5 % loss')).toBeOnTheScreen();
});

test('each calculator keeps its input across pages and tabs', async () => {
  await openCalc();
  await pressControl('Angle');
  await typeText('Value', '180');
  await pressControl('Slope');
  await typeText('Value', '45');
  await pressControl('Material');
  await fillForm({ Area: '10', 'Coverage per unit': '1/3' });

  await pressControl('Sites');
  await pressControl('Calc');

  await pressControl('Convert');
  expect(listFigures()).toEqual(['3.1416 rad']);
  await pressControl('Slope');
  expect(listFigures()).toEqual(['100 %', '10 sun', '1/1']);
  await pressControl('Material');
  expect(listFigures()).toEqual(['30', '30']);
});

test('Convert and Material start in the default area unit', async () => {
  await openCalc({ areaUnit: 'tatami', tatamiM2: 1.65 });

  await typeText('Value', '4.5');
  expect(listFigures()).toEqual(['7.43 m²']);

  await pressControl('Material');
  expect(screen.getByRole('radio', { name: 'tatami' })).toBeChecked();
});

describe('a change in Settings while Calc is mounted', () => {
  async function changeSetting(groupLabel, label) {
    await pressControl('Settings');
    await selectUnit(groupLabel, label);
    await screen.findByRole('radio', { name: label, checked: true });
    await pressControl('Calc');
  }

  test('applies the tatami standard to the live result', async () => {
    await openCalc({ areaUnit: 'tatami' });
    await typeText('Value', '6');

    await changeSetting('Tatami standard', '1.82 m²');

    expect(listFigures()).toEqual(['10.92 m²']);
    expect(screen.getByText('6 tatami (1 tatami = 1.82 m²)')).toBeOnTheScreen();
  });

  test('applies the default area unit to an empty form, and not to a typed value', async () => {
    await openCalc();
    await typeText('Value', '400');

    await changeSetting('Default area unit', 'ft²');

    expect(listFigures()).toEqual(['121 tsubo']);
    await pressControl('Material');
    expect(screen.getByRole('radio', { name: 'ft²' })).toBeChecked();
  });
});
