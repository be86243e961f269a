import { createEditorStore } from '@/stores/editorStore';

import { ARROW, CIRCLE, STAMP } from '../support/annotations';
import { buildCheckPlumb, buildMarkup } from '../support/guides';
import { createPinholeCamera } from '../support/pinholeCamera';

function createStore(markup = buildMarkup({}, [ARROW, STAMP])) {
  return createEditorStore(markup, createPinholeCamera().photo, 0.5);
}

let store;
let actions;

beforeEach(() => {
  store = createStore();
  actions = store.getState();
});

function dragHandleThrough(xPositions) {
  actions.setIsAdjusting(true);
  xPositions.forEach(x => actions.moveHandle('start', { x, y: 0.5 }));
  actions.setIsAdjusting(false);
}

test.each([
  ['an addition', () => actions.addAnnotation(CIRCLE)],
  ['a move', () => actions.replaceSelection({ ...ARROW, x: 0 })],
  ['a change of color', () => actions.setAnnotationColor('red')],
  ['a deletion', () => actions.deleteSelection()],
  ['clearing', () => actions.clearAnnotations()],
  ['a guide option', () => actions.updateGuide(guide => ({ ...guide, hasCenterLine: true }))],
  ['a whole handle drag', () => dragHandleThrough([0.1, 0.2, 0.3])],
])('%s is undone and redone in one step', (_name, applyEdit) => {
  actions.selectAnnotation(0);
  applyEdit();
  const editedMarkup = store.getState().markup;
  expect(editedMarkup).not.toEqual(store.getInitialState().markup);

  actions.undoEdit();
  expect(store.getState().markup).toBe(store.getInitialState().markup);

  actions.redoEdit();
  expect(store.getState().markup).toBe(editedMarkup);
});

test('two handle drags are two steps', () => {
  dragHandleThrough([0.1, 0.2]);
  dragHandleThrough([0.3, 0.4]);
  actions.undoEdit();

  expect(store.getState().markup.guide.checkPlumb.handles.start.x).toBe(0.2);
});

test('a new edit empties the redo stack', () => {
  actions.addAnnotation(CIRCLE);
  actions.undoEdit();
  actions.addAnnotation(ARROW);

  expect(store.getState().redoStack).toEqual([]);
});

test('an edit that changes nothing is not a step', () => {
  actions.selectAnnotation(0);
  actions.setAnnotationColor(ARROW.color);

  expect(store.getState().undoStack).toEqual([]);
});

test('undo clears the selection, whose index may now refer to another layer', () => {
  actions.selectAnnotation(0);
  actions.deleteSelection();
  actions.selectAnnotation(0);
  actions.undoEdit();

  expect(store.getState().selectedIndex).toBeNull();
});

test('a stamp keeps the OK color', () => {
  actions.selectAnnotation(1);
  actions.setAnnotationColor('red');

  expect(store.getState().markup.annotations).toEqual([ARROW, STAMP]);
});

test.each([
  ['a plain photo', 'annotate', buildMarkup()],
  ['a photo with a center line', 'centerLine', buildMarkup({ hasCenterLine: true })],
  ['a plumb check', 'checkPlumb', buildMarkup({ checkPlumb: buildCheckPlumb([]) })],
  ['an annotated photo', 'annotate', buildMarkup({ hasCenterLine: true }, [ARROW])],
])('%s opens with the %s tool', (_name, expectedTool, markup) => {
  expect(createStore(markup).getState().activeTool).toBe(expectedTool);
});
