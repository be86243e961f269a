import { fireEventAsync, screen } from '@testing-library/react-native';

import { FRAME_TEMPLATE } from '../support/checklists';
import { pressSeparately, pressTogether, renderSampleApp } from '../support/checklistScreens';
import { typeText } from '../support/renderApp';

let app;

const getStoredItems = async () => (await app.recordStore.getTemplate(app.templateId)).items;

beforeEach(async () => {
  app = await renderSampleApp();
  await pressSeparately('Settings', /^Templates/);
});

afterEach(() => jest.useRealTimers());

describe('a new template', () => {
  beforeEach(() => pressSeparately('New template'));

  test('takes items from return, a pasted list and text not yet added', async () => {
    await typeText('Template name', 'Roof');
    await typeText('New item', 'Ridge');
    await fireEventAsync(screen.getByLabelText('New item'), 'submitEditing');
    await typeText('New item', '- Battens\n\n- Flashing');
    await typeText('New item', 'Gutters');
    await pressSeparately('Save');

    expect(screen.getByLabelText('Roof, 4 items')).toBeOnTheScreen();
    expect((await app.recordStore.listTemplates())[1].items).toEqual([
      'Ridge',
      'Battens',
      'Flashing',
      'Gutters',
    ]);
  });

  test('needs a name and an item', async () => {
    await pressSeparately('Save');

    expect(screen.getByText('Enter a template name')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one item')).toBeOnTheScreen();
  });

  test('is stored once after a double tap on Save', async () => {
    await typeText('Template name', 'Roof');
    await typeText('New item', 'Ridge');
    await pressTogether('Save', 'Save');

    expect(await app.recordStore.listTemplates()).toHaveLength(2);
  });
});

describe('a stored template', () => {
  beforeEach(() => pressSeparately('Frame, 3 items'));

  test('has its items edited, reordered and removed', async () => {
    await pressSeparately('Item 3: Bolts tight', 'Move up', 'Move up');
    await typeText('Item 1', 'Anchors tight');
    await pressSeparately('Done', 'Item 2: Sill level', 'Remove item', 'Save');

    expect(await getStoredItems()).toEqual(['Anchors tight', 'Posts plumb']);
  });

  test('gets a removed item back at its index with Undo', async () => {
    await pressSeparately('Item 2: Posts plumb', 'Remove item', 'Undo', 'Save');

    expect(await getStoredItems()).toEqual(FRAME_TEMPLATE.items);
  });

  test('asks before discarding text not yet added', async () => {
    await typeText('New item', 'Braces');
    await pressSeparately('Go back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('closes without a question when unchanged', async () => {
    await pressSeparately('Item 1: Sill level', 'Go back');

    expect(screen.getByLabelText('New template')).toBeOnTheScreen();
  });

  test('keeps its text when storage is full, and is saved on retry', async () => {
    app.disk.isFull = true;
    await typeText('New item', 'Braces');
    await pressSeparately('Save');
    expect(screen.getByText(/^Storage full/)).toBeOnTheScreen();

    app.disk.isFull = false;
    await pressSeparately('Save');
    expect(await getStoredItems()).toEqual([...FRAME_TEMPLATE.items, 'Braces']);
  });

  test('is deleted only after confirmation', async () => {
    await typeText('New item', 'Braces');
    await pressSeparately('Delete', 'Cancel');
    expect(await getStoredItems()).toEqual(FRAME_TEMPLATE.items);

    await pressSeparately('Delete', 'Delete template');
    expect(screen.getByText('No templates yet')).toBeOnTheScreen();
  });
});
