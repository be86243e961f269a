import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { listFigures, openCalc, selectUnit } from '../support/calcScreen';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { FIRST_PAGE } from '../support/testStore';

let services;

async function enterConversion() {
  await typeText('Value', '6');
  await selectUnit('From', 'tatami');
  await selectUnit('To', 'm²');
}

async function enterSlope() {
  await pressControl('Slope');
  await pressControl('sun');
  await typeText('Value', '4');
}

async function enterMaterial() {
  await pressControl('Material');
  await typeText('Area', '25');
  await typeText('Coverage per unit', '1.62');
  await typeText('Loss', '10');
}

async function saveResult() {
  await pressControl('Save result');
  await typeText('Memo', 'north room');
  await pressControl('Save');
  await screen.findByText(/^Saved #1/);
}

async function expectSummary(outputText, inputText) {
  expect(await screen.findByText(`Calc · ${inputText}`)).toBeOnTheScreen();
  expect(screen.getByText(outputText)).toBeOnTheScreen();
}

beforeEach(async () => {
  services = await openCalc();
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['9.72 m²', '6 tatami (1 tatami = 1.62 m²)', enterConversion],
  ['21.8° · 40 % · 1/2.5', 'Slope 4 sun', enterSlope],
  ['Net 16 · with loss 17', '25 m² ÷ 1.62 m² per unit + 10 % loss', enterMaterial],
])('the saved result %s', (outputText, inputText, enterInputs) => {
  beforeEach(async () => {
    await enterInputs();
    await saveResult();
    await pressControl('Sites');
  });

  test("shows with its inputs in the site's list and in its detail", async () => {
    await fireEventAsync.press(await screen.findByTestId('site-row'));
    await expectSummary(outputText, inputText);

    await fireEventAsync.press(screen.getByTestId('measurement-row'));
    await screen.findByText('Measurement #1');
    await expectSummary(outputText, inputText);
  });

  test('shows with its inputs in a History search for its memo', async () => {
    await pressControl('History');
    await typeText('Search', 'south');
    await waitFor(() => expect(screen.queryByTestId('measurement-row')).toBeNull());

    await typeText('Search', 'north');

    await expectSummary(outputText, inputText);
  });
});

test('a new tatami standard changes the live result and no stored record', async () => {
  await enterConversion();
  await saveResult();

  await screen.unmountAsync();
  await services.recordStore.updateSettings({ tatamiM2: 1.82 });
  await renderApp(services);
  await pressControl('Calc');
  await enterConversion();

  expect(listFigures()).toEqual(['10.92 m²']);
  expect(await services.recordStore.listMeasurements({}, FIRST_PAGE)).toMatchObject([
    {
      kind: 'calc',
      judgment: 'NONE',
      calcType: 'convert',
      calcInput: {
        text: '6 tatami (1 tatami = 1.62 m²)',
        values: { value: 6, fromUnit: 'tatami', toUnit: 'm2', tatamiM2: 1.62 },
      },
      calcOutput: { text: '9.72 m²', values: { value: 9.72, unit: 'm2' } },
    },
  ]);
});
