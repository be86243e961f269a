function buildGuide(overrides = {}) {
  return {
    color: 'yellow',
    hasCenterLine: false,
    findCenter: null,
    checkPlumb: null,
    ...overrides,
  };
}

export function buildMarkup(guideOverrides = {}, annotations = []) {
  return { guide: buildGuide(guideOverrides), annotations };
}

/** The points are in layer coordinates; an omitted one is an unplaced handle. */
export function buildFindCenter(
  [topLeft, topRight, bottomRight, bottomLeft, marker],
  overrides = {},
) {
  return {
    handles: { topLeft, topRight, bottomRight, bottomLeft, marker },
    columnCount: 2,
    rowCount: 2,
    widthMm: null,
    heightMm: null,
    ...overrides,
  };
}

export function buildCheckPlumb([start, end], thresholdDeg = 0.5) {
  return { handles: { start, end }, thresholdDeg };
}

/** Parses "0.1,0.2 0.9,0.2" as a list of points. */
export function parsePoints(text) {
  return text.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}
