import { loadAdapter } from './support/loadAdapter';

test.each([
  ['android', ['sans-serif']],
  ['ios', ['Helvetica Neue', 'Hiragino Sans']],
])('on %s, selects %j from the system font manager', (platform, families) => {
  expect(loadAdapter('canvasFonts', platform, {})).toEqual({ families, provider: null });
});
