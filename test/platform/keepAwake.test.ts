import { loadAdapter, PLATFORMS } from './support/loadAdapter';

function setUpKeepAwake(platform) {
  const display = { isKeptAwake: false };
  const keepAwake = loadAdapter('keepAwake', platform, {
    ReactNativeKCKeepAwake: {
      activate: () => (display.isKeptAwake = true),
      deactivate: () => (display.isKeptAwake = false),
    },
  });
  return { keepAwake, display };
}

describe.each(PLATFORMS)('keepAwake on %s', platform => {
  test('keeps the display on until every lock is released', () => {
    const { keepAwake, display } = setUpKeepAwake(platform);
    const releaseFirstLock = keepAwake.acquireLock();
    const releaseSecondLock = keepAwake.acquireLock();

    releaseFirstLock();
    expect(display.isKeptAwake).toBe(true);

    releaseSecondLock();
    expect(display.isKeptAwake).toBe(false);
  });

  test('ignores a repeated release', () => {
    const { keepAwake, display } = setUpKeepAwake(platform);
    const releaseLock = keepAwake.acquireLock();
    keepAwake.acquireLock();

    releaseLock();
    releaseLock();

    expect(display.isKeptAwake).toBe(true);
  });
});
