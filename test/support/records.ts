const NO_OFFSET = { xDeg: 0, yDeg: 0, angleDeg: 0 };

export function buildLevelResult(overrides = {}) {
  return {
    kind: 'level',
    xDeg: 0.3,
    yDeg: 0,
    thresholdDeg: 0.5,
    judgment: 'OK',
    method: { placement: 'faceUp', offset: NO_OFFSET, offsetMethod: null },
    ...overrides,
  };
}

export function buildAngleResult(overrides = {}) {
  return {
    kind: 'angle',
    valueDeg: 21.8,
    targetDeg: 21.8,
    thresholdDeg: 0.5,
    judgment: 'OK',
    method: { placement: 'leftEdge', offset: NO_OFFSET, offsetMethod: null },
    ...overrides,
  };
}

export function buildNewMeasurement(siteId, overrides = {}) {
  return {
    site: { type: 'existing', id: siteId },
    result: buildLevelResult(),
    tagLabels: [],
    memo: '',
    ...overrides,
  };
}

export function buildPhotoChange(siteId, photoOverrides = {}) {
  const id = photoOverrides.id ?? 'photo-1';
  return {
    site: { type: 'existing', id: siteId },
    plumbResult: null,
    photo: {
      id,
      phase: 'other',
      originalPath: `photos/${id}-original.jpg`,
      renderedPath: `photos/${id}-rendered.png`,
      thumbnailPath: `photos/${id}-thumbnail.jpg`,
      widthPx: 3024,
      heightPx: 4032,
      layers: [],
      guide: { color: 'yellow', hasCenterLine: false, findCenter: null, checkPlumb: null },
      capturePose: null,
      ...photoOverrides,
    },
  };
}
