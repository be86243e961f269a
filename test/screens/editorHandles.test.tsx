import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createGuideHandlers } from '@/components/editor/createGuideHandlers';
import { NudgeButtons } from '@/components/editor/NudgeButtons';
import { createEditorStore, getHandle } from '@/stores/editorStore';

import { buildCheckPlumb, buildMarkup, parsePoints } from '../support/guides';
import { createPinholeCamera } from '../support/pinholeCamera';

const PHOTO_RECT = { x: 0, y: 0, width: 300, height: 400 };
const RENDERED_WIDTH_PX = 1536;
const SETTINGS_THRESHOLD_DEG = 2;

/** An unplaced `start` handle is at (120, 100) in the viewport. */
function createStore(pointsText) {
  const markup = buildMarkup({
    checkPlumb: pointsText ? buildCheckPlumb(parsePoints(pointsText)) : null,
  });
  const store = createEditorStore(markup, createPinholeCamera().photo, SETTINGS_THRESHOLD_DEG);
  store.getState().selectTool('checkPlumb');
  return store;
}

function dragFinger(store, touchesText) {
  const [origin, ...touches] = parsePoints(touchesText);
  const handlers = createGuideHandlers(store, PHOTO_RECT);
  handlers.handleBegin(origin);
  touches.forEach(handlers.handleUpdate);
  handlers.handleFinalize();
  return store.getState();
}

describe('dragging', () => {
  test("moves a handle by the finger's displacement, not to the finger", () => {
    const state = dragFinger(createStore(), '140,120 170,160');

    expect(getHandle(state, 'start').point).toEqual({ x: 0.5, y: 0.35 });
  });

  test('a tap that slips leaves a default handle unplaced', () => {
    expect(dragFinger(createStore(), '120,100 126,104').markup.guide.checkPlumb).toBeNull();
  });

  test('a tap selects the nearer of two handles without moving it', () => {
    const store = createStore('0.5,0.5 0.5,0.55');
    const state = dragFinger(store, '150,215 151,216');

    expect(state.selectedHandleId).toBe('end');
    expect(state.markup).toBe(store.getInitialState().markup);
  });

  test('a drag that starts away from every handle changes nothing', () => {
    expect(dragFinger(createStore(), '250,200 120,100').markup.guide.checkPlumb).toBeNull();
  });

  test('a drag ends when a second finger changes the tool', () => {
    const store = createStore();
    const handlers = createGuideHandlers(store, PHOTO_RECT);
    handlers.handleBegin({ x: 120, y: 100 });
    store.getState().selectTool('findCenter');
    handlers.handleUpdate({ x: 200, y: 200 });

    expect(store.getState().markup.guide.checkPlumb).toBeNull();
  });

  test('a handle stops at the edge of the photo', () => {
    const state = dragFinger(createStore(), '120,100 -50,900');

    expect(getHandle(state, 'start').point).toEqual({ x: 0, y: 1 });
  });

  test.each([
    ['a new plumb check takes the threshold from Settings', undefined, SETTINGS_THRESHOLD_DEG],
    ['a stored plumb check keeps its threshold', '0.4,0.25 0.4,0.75', 0.5],
  ])('%s', (_name, pointsText, expectedDeg) => {
    const { markup } = dragFinger(createStore(pointsText), '120,100 150,100');

    expect(markup.guide.checkPlumb.thresholdDeg).toBe(expectedDeg);
  });
});

describe('nudging', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function renderButtons(pointsText) {
    const store = createStore(pointsText);
    store.getState().selectHandle('start');
    render(<NudgeButtons store={store} />);
    return () => (getHandle(store.getState(), 'start').point.x - 0.5) * RENDERED_WIDTH_PX;
  }

  test('a tap moves the selected handle by one pixel', () => {
    const getOffsetPx = renderButtons('0.5,0.2');
    fireEvent.press(screen.getByLabelText('Nudge left'));

    expect(getOffsetPx()).toBeCloseTo(-1);
  });

  test('a held button repeats until it is released', () => {
    const getOffsetPx = renderButtons('0.5,0.2');
    fireEvent(screen.getByLabelText('Nudge right'), 'longPress');
    act(() => jest.advanceTimersByTime(1000));
    fireEvent(screen.getByLabelText('Nudge right'), 'pressOut');
    act(() => jest.advanceTimersByTime(1000));

    expect(getOffsetPx()).toBeCloseTo(21);
  });

  test('an unplaced handle cannot be nudged', () => {
    renderButtons();

    expect(screen.getByLabelText('Nudge left')).toBeDisabled();
  });
});
