import { loadAdapter, PLATFORMS } from './support/loadAdapter';

// Android reads `ignoreAndroidSystemSettings`, and iOS `enableVibrateFallback`, without a default.
test.each(PLATFORMS)('on %s, triggers one impact with both options defined', platform => {
  const trigger = jest.fn();
  const haptics = loadAdapter('haptics', platform, { RNHapticFeedback: { trigger } });

  haptics.triggerVibration();

  expect(trigger.mock.calls).toEqual([
    ['impactMedium', { enableVibrateFallback: false, ignoreAndroidSystemSettings: false }],
  ]);
});
