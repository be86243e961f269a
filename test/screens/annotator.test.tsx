import { fireEventAsync, screen } from '@testing-library/react-native';

import { ARROW, STAMP } from '../support/annotations';
import { openAnnotator } from '../support/annotatorScreen';
import { pressControl, typeText } from '../support/renderApp';

const LIMIT_MESSAGE = 'A photo holds up to 200 marks and guide lines.';

test.each([
  ['blank text', '  ', 'Enter some text'],
  ['text of 201 characters', '柱'.repeat(201), 'Use 200 characters or fewer'],
])('%s is refused and stays in the field', async (_name, text, expectedMessage) => {
  await openAnnotator();
  await pressControl('Text');
  await typeText('Text', text);
  await pressControl('Add to photo');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue(text);
});

test('text takes the chosen color, and a stamp does not', async () => {
  const { saveLayers } = await openAnnotator();
  await pressControl('Colour');
  await pressControl('Red');
  await pressControl('Level OK');
  await pressControl('Text');
  await typeText('Text', '柱'.repeat(200));
  await pressControl('Add to photo');

  expect(await saveLayers()).toMatchObject([STAMP, { color: 'red', text: '柱'.repeat(200) }]);
});

test.each(['Level OK', 'Text', 'Angle label'])('%s is refused after layer 200', async label => {
  const { saveLayers } = await openAnnotator({ layers: Array(199).fill(ARROW) });
  await pressControl('Level OK');
  await pressControl(label);

  expect(screen.getByText(`${LIMIT_MESSAGE} Delete 1 to add another.`)).toBeOnTheScreen();
  expect(await saveLayers()).toHaveLength(200);
});

test('guide lines that exceed the layer limit stop the save with a message', async () => {
  await openAnnotator({ layers: Array(200).fill(ARROW) });
  await pressControl('Centre line');
  await pressControl('Show centre mark');
  await pressControl('Save');

  expect(screen.getByText(`${LIMIT_MESSAGE} Delete 2 to save.`)).toBeOnTheScreen();
  expect(screen.queryByText('Save photo')).toBeNull();
});

test('clearing the annotations keeps the guide lines', async () => {
  const { saveLayers } = await openAnnotator({ layers: [ARROW, STAMP] });
  await pressControl('Centre line');
  await pressControl('Show centre mark');
  await pressControl('Mark up');
  await pressControl('Clear this tool');
  await pressControl('Clear');

  expect(await saveLayers()).toMatchObject([{ type: 'line' }, { type: 'line' }]);
});

test('leaving asks after an edit, but not once it is undone', async () => {
  await openAnnotator();
  await pressControl('Level OK');
  await pressControl('Go back');
  await pressControl('Keep editing');
  await pressControl('Undo');
  await pressControl('Go back');

  expect(await screen.findByLabelText('Saved photo with its markings')).toBeOnTheScreen();
});

test('the viewer reports an unreadable PNG, and shows the one that the next save writes', async () => {
  const { saveLayers } = await openAnnotator();
  await pressControl('Go back');
  await fireEventAsync(await screen.findByLabelText('Saved photo with its markings'), 'error');
  expect(screen.getByText('Could not show this photo')).toBeOnTheScreen();

  await pressControl('Edit');
  await saveLayers();

  expect(await screen.findByLabelText('Saved photo with its markings')).toBeOnTheScreen();
});
