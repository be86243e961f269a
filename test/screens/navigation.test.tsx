import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressSeparately, pressTogether, renderSampleApp } from '../support/checklistScreens';
import { typeText } from '../support/renderApp';

const backListeners = new Set();

/** As on Android: the newest listener runs first, and returning true ends the dispatch. */
function pressBackButton() {
  return act(async () => [...backListeners].reverse().some(listener => listener()));
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  await renderSampleApp();
});

afterEach(() => jest.useRealTimers());

describe("Android's back button", () => {
  test.each([
    ['a sheet', 'Edit'],
    ['a dialog', 'Delete'],
  ])('closes %s before it pops the screen', async (_description, label) => {
    await pressSeparately('Sites', /^Tanaka house,/, label);

    await pressBackButton();
    expectHeading('Site');

    await pressBackButton();
    expect(screen.getByTestId('site-row')).toBeOnTheScreen();
  });

  test('asks before closing a sheet with unsaved text, and then cancels the question', async () => {
    await pressSeparately('Sites', 'Create site');
    await typeText('Site name', 'Ridgeway');

    await pressBackButton();
    expectHeading('Discard changes?');

    await pressBackButton();
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Ridgeway');
  });

  test('asks before leaving a screen with unsaved text', async () => {
    await pressSeparately('Settings', /^Templates/, 'New template');
    await typeText('Template name', 'Roof');

    await pressBackButton();
    await pressSeparately('Keep editing');
    expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Roof');

    await pressBackButton();
    await pressSeparately('Discard');
    expectHeading('Templates');
  });
});

test('two presses of "Go back" before the next render pop one screen', async () => {
  await pressSeparately('Settings', /^Templates/, 'New template');
  await pressTogether('Go back', 'Go back');

  expectHeading('Templates');
});

test('an Undo toast is hidden when its screen is left', async () => {
  await pressSeparately('Calc');
  await typeText('Value', '10');
  await pressSeparately(/^Save/, 'Save');
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();

  await pressSeparately('Sites');
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('a toast without Undo stays when its screen closes', async () => {
  await pressSeparately('Sites', /^Tanaka house,/, 'Delete', 'Delete site');

  expect(screen.getByText('Site deleted')).toBeOnTheScreen();
});
