import { createAnnotationHandlers } from '@/components/editor/createAnnotationHandlers';
import { haveStaticLayersChanged } from '@/components/editor/recordPictures';
import { createEditorStore } from '@/stores/editorStore';

import { ARROW, CIRCLE, LAYER_LAYOUT, TEXT } from '../support/annotations';
import { buildMarkup, parsePoints } from '../support/guides';
import { createPinholeCamera } from '../support/pinholeCamera';

function createEditor(tool, annotations = [], hasCapacity = true) {
  const store = createEditorStore(buildMarkup({}, annotations), createPinholeCamera().photo, 0.5);
  store.getState().selectAnnotationTool(tool);
  const handlers = createAnnotationHandlers(store, {
    photoOrigin: { x: 0, y: 0 },
    layout: LAYER_LAYOUT,
    checkCapacity: () => hasCapacity,
  });

  function startDrag(touchesText) {
    const [origin, ...touches] = parsePoints(touchesText);
    handlers.handleBegin(origin);
    touches.forEach(handlers.handleUpdate);
  }

  /** Returns the resulting annotations. */
  function endDrag(isCompleted = true) {
    handlers.handleFinalize(null, isCompleted);
    return store.getState().markup.annotations;
  }

  function dragFinger(touchesText, isCompleted) {
    startDrag(touchesText);
    return endDrag(isCompleted);
  }

  return { store, handlers, startDrag, endDrag, dragFinger };
}

test.each([
  ['arrow', '30,100 90,300 150,100', ARROW],
  ['circle', '150,200 170,200 240,200', CIRCLE],
])('a drag with the %s tool adds one layer, even over another', (tool, touchesText, expected) => {
  expect(createEditor(tool, [expected]).dragFinger(touchesText)).toEqual([expected, expected]);
});

test('a canceled drag adds nothing', () => {
  expect(createEditor('arrow').dragFinger('30,100 150,100', false)).toEqual([]);
});

test('a drag at the layer limit leaves neither a layer nor a draft', () => {
  const { store, dragFinger } = createEditor('arrow', [], false);

  expect(dragFinger('30,100 150,100')).toEqual([]);
  expect(store.getState().draft).toBeNull();
});

test.each(['select', 'arrow'])(
  'a tap that slips selects without moving, with the %s tool',
  tool => {
    const { store, dragFinger } = createEditor(tool, [ARROW]);

    expect(dragFinger('90,100 94,103')).toEqual([ARROW]);
    expect(store.getState()).toMatchObject({ annotationTool: 'select', selectedIndex: 0 });
  },
);

test('a tap away from every layer clears the selection', () => {
  const { store, dragFinger } = createEditor('select', [ARROW]);
  dragFinger('90,100', false);
  dragFinger('250,350', false);

  expect(store.getState().selectedIndex).toBeNull();
});

test('a tap on a guide line opens its tool', () => {
  const { store, dragFinger } = createEditor('select');
  store.getState().updateGuide(guide => ({ ...guide, hasCenterLine: true }));
  dragFinger('150,50');

  expect(store.getState().activeTool).toBe('centerLine');
});

test('a label at an edge moves from where it is drawn', () => {
  const { dragFinger } = createEditor('select', [{ ...TEXT, x: 0 }]);

  expect(dragFinger('40,200 75,200')[0].x).toBeCloseTo(0.25);
});

test('a layer deleted by a second finger during its drag stays deleted', () => {
  const { store, handlers, startDrag, endDrag } = createEditor('select', [ARROW, TEXT]);
  startDrag('90,100 90,50');
  store.getState().deleteSelection();
  handlers.handleUpdate({ x: 90, y: 20 });

  expect(store.getState().draft).toBeNull();
  expect(endDrag()).toEqual([TEXT]);
});

test.each(['select', 'circle'])('a %s drag does not redraw the other layers', tool => {
  const { store, handlers, startDrag } = createEditor(tool, [ARROW, TEXT]);
  startDrag('90,100');
  const redrawFlags = [];
  store.subscribe((state, previous) => redrawFlags.push(haveStaticLayersChanged(state, previous)));
  parsePoints('90,150 90,200').forEach(handlers.handleUpdate);

  expect(redrawFlags).toEqual([false, false]);
});
