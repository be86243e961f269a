import { screen } from '@testing-library/react-native';

import {
  openChecklistsTab,
  pressSeparately,
  pressTogether,
  renderSampleApp,
} from '../support/checklistScreens';
import { advanceTime } from '../support/measureScreen';
import { buildPhotoChange } from '../support/records';
import { pressControl, typeText } from '../support/renderApp';

let app;

const getStoredItems = async () => (await app.recordStore.getChecklist(app.checklistId)).items;

/** Asserts both the stored and the displayed states. */
async function expectStates(...states) {
  expect((await getStoredItems()).map(item => item.state)).toEqual(states);
  expect(
    screen.queryAllByRole('radio', { checked: true }).map(radio => radio.props.accessibilityLabel),
  ).toEqual(
    states.flatMap((state, index) => (state === 'unset' ? [] : `${state}, item ${index + 1}`)),
  );
}

beforeEach(async () => {
  app = await renderSampleApp();
  await openChecklistsTab();
  await pressSeparately(/^Frame, 0\/3/);
});

afterEach(() => jest.useRealTimers());

describe('states', () => {
  test('quick taps on different items are all stored', async () => {
    await pressTogether('OK, item 1', 'NG, item 2', 'NA, item 3');

    await expectStates('OK', 'NG', 'NA');
  });

  test('a double tap on OK leaves it set', async () => {
    await pressControl('OK, item 1');
    await advanceTime(400);
    await pressSeparately('OK, item 1');

    await expectStates('OK', 'unset', 'unset');
  });

  test('a later tap clears the state and reports it', async () => {
    await pressSeparately('OK, item 1', 'OK, item 1');

    await expectStates('unset', 'unset', 'unset');
    expect(screen.getByText('OK cleared from item 1')).toBeOnTheScreen();
  });

  test('an immediate correction back to the stored state keeps it', async () => {
    await pressSeparately('NG, item 1');
    await pressTogether('OK, item 1', 'NG, item 1');

    await expectStates('NG', 'unset', 'unset');
  });

  test('a finished checklist shows its NG count, in the site list too', async () => {
    await pressSeparately('OK, item 1', 'NG, item 2', 'OK, item 3');
    expect(screen.getByText('3/3')).toBeOnTheScreen();
    expect(screen.getByText('1 NG')).toBeOnTheScreen();

    await pressSeparately('Go back');
    expect(screen.getByLabelText(/^Frame, 3\/3, 1 NG/)).toBeOnTheScreen();
  });

  test('full storage sets nothing and names each item until its retry succeeds', async () => {
    app.disk.isFull = true;
    await pressTogether('NG, item 3', 'OK, item 1');
    await expectStates('unset', 'unset', 'unset');
    expect(screen.getByText(/^Storage full.*items 1, 3\.$/)).toBeOnTheScreen();

    app.disk.isFull = false;
    await pressTogether('OK, item 1');
    expect(screen.getByText(/^Storage full.*item 3\.$/)).toBeOnTheScreen();

    await pressTogether('NG, item 3');
    await expectStates('OK', 'unset', 'NG');
    expect(screen.queryByText(/^Storage full/)).toBeNull();
  });
});

describe('notes', () => {
  beforeEach(() => pressSeparately('Add note, item 1'));

  test('full storage keeps the text, and the retry stores it', async () => {
    app.disk.isFull = true;
    await typeText('Note', '4 mm low');
    await pressSeparately('Save note');
    expect(screen.getByText(/^Storage full/)).toBeOnTheScreen();

    app.disk.isFull = false;
    await pressSeparately('Save note');
    expect(screen.getByLabelText('Note: 4 mm low')).toBeOnTheScreen();
  });

  test('501 characters are refused', async () => {
    await typeText('Note', 'あ'.repeat(501));
    await pressSeparately('Save note');

    expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
    expect((await getStoredItems())[0].note).toBe('');
  });
});

describe('photos', () => {
  const PHOTO_LABEL = /^Other photo/;

  beforeEach(() => app.recordStore.savePhoto(buildPhotoChange(app.siteId)));

  test('unlinking offers Undo', async () => {
    await pressSeparately('Link photo, item 1', PHOTO_LABEL, 'Unlink photo, item 1');
    expect((await getStoredItems())[0].photoId).toBeNull();

    await pressSeparately('Undo');
    expect((await getStoredItems())[0].photoId).toBe('photo-1');
  });

  test('deleting the opened photo keeps the item', async () => {
    await pressSeparately('NG, item 1', 'Link photo, item 1', PHOTO_LABEL);
    await pressSeparately('Open photo, item 1', 'Delete', 'Delete photo');

    await expectStates('NG', 'unset', 'unset');
    expect(screen.getByLabelText('Link photo, item 1')).toBeOnTheScreen();
  });

  test('full storage keeps the picker open, and the retry links the photo', async () => {
    app.disk.isFull = true;
    await pressSeparately('Link photo, item 1', PHOTO_LABEL);
    expect(screen.getByText(/^Storage full/)).toBeOnTheScreen();

    app.disk.isFull = false;
    await pressSeparately(PHOTO_LABEL);
    expect(screen.getByLabelText('Open photo, item 1')).toBeOnTheScreen();
  });

  test('the picker renders only a window of 300 photos', async () => {
    for (let index = 2; index <= 300; index += 1) {
      await app.recordStore.savePhoto(buildPhotoChange(app.siteId, { id: `photo-${index}` }));
    }
    await pressSeparately('Link photo, item 1');

    expect(screen.getAllByTestId('photo-tile').length).toBeLessThan(40);
  });
});

test('a checklist is deleted only after confirmation', async () => {
  await pressSeparately('Delete', 'Cancel');
  expect(await getStoredItems()).toHaveLength(3);

  await pressSeparately('Delete', 'Delete checklist');
  expect(screen.getByText('No checklists yet')).toBeOnTheScreen();
});
