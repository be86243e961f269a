import { splitItemText } from '@/domain/checklists/itemText';
import {
  createDraft,
  getDraftFields,
  moveSelectedItem,
  selectItem,
  setFieldText,
  submitFieldText,
} from '@/domain/checklists/templateDraft';
import {
  validateTemplateItems,
  validateTemplateName,
} from '@/domain/checklists/templateValidation';

import { buildItemTexts } from '../support/checklists';

function buildDraft(items, selectedIndex = null) {
  return selectItem(createDraft({ name: 'Frame', items }), selectedIndex);
}

test.each([
  ['a\r\n\r\n b \n', ['a', 'b']],
  ['\u3000\n\u200B', []],
  ['- a\n* b\n• c\n・土台\n☐ d', ['a', 'b', 'c', '土台', 'd']],
  ['1. a\n12) b\n３．柱', ['a', 'b', '柱']],
  ['-5 mm gap\n1.5 m rail\n１．５ｍ\n2 bolts', ['-5 mm gap', '1.5 m rail', '１．５ｍ', '2 bolts']],
  ['Sill\tlevel', ['Sill level']],
])('%j splits into %j', (text, expectedItems) => {
  expect(splitItemText(text)).toEqual(expectedItems);
});

test('text that was typed but not added is saved last', () => {
  const draft = selectItem(setFieldText(buildDraft(['a']), ' b '), 0);

  expect(getDraftFields(draft).items).toEqual(['a', 'b']);
});

test('an emptied item is not saved', () => {
  expect(getDraftFields(setFieldText(buildDraft(['a', 'b'], 0), ' ')).items).toEqual(['b']);
});

test('submitting blank text adds nothing', () => {
  expect(submitFieldText(setFieldText(buildDraft(['a']), '  ')).items).toEqual(['a']);
});

test('a list pasted into an item is inserted at its index', () => {
  expect(setFieldText(buildDraft(['a', 'b', 'c'], 1), 'x\ny').items).toEqual(['a', 'x', 'y', 'c']);
});

test('pasted lines beyond item 100 stay in the field', () => {
  const draft = setFieldText(buildDraft([]), buildItemTexts(102).join('\n'));

  expect(draft).toMatchObject({ items: buildItemTexts(100), newItemText: 'Check 101\nCheck 102' });
});

test.each([
  [1, -1, ['b', 'a', 'c'], 0],
  [1, 1, ['a', 'c', 'b'], 2],
  [0, -1, ['a', 'b', 'c'], 0],
  [2, 1, ['a', 'b', 'c'], 2],
])('moving index %i by %i gives %j', (index, indexOffset, items, selectedIndex) => {
  expect(moveSelectedItem(buildDraft(['a', 'b', 'c'], index), indexOffset)).toMatchObject({
    items,
    selectedIndex,
  });
});

test.each([
  ['no items', [], 'Add at least one item'],
  ['only blank rows', ['', ' '], 'Add at least one item'],
  ['100 items', buildItemTexts(100), null],
  ['102 items', buildItemTexts(102), 'A template holds 100 items. Remove 2.'],
  ['a 200-character item', ['𠮷'.repeat(200)], null],
  ['a 201-character item', ['a', '', '𠮷'.repeat(201)], 'Shorten item 3 to 200 characters'],
])('validates %s', (_description, items, expectedMessage) => {
  expect(validateTemplateItems(items)).toBe(expectedMessage);
});

test.each([
  ['a blank name', '\u3000', 'Enter a template name'],
  ['a 60-character name', '𠮷'.repeat(60), null],
  ['a 61-character name', '𠮷'.repeat(61), 'Use 60 characters or fewer'],
])('validates %s', (_description, name, expectedMessage) => {
  expect(validateTemplateName(name)).toBe(expectedMessage);
});
