import { appendTagText, validateTagText } from '@/domain/records/tagLabels';

test.each([
  ['north wall', ['roof', 'north wall']],
  [' posts, 2F ,', ['roof', 'posts', '2F']],
  ['柱、二階', ['roof', '柱', '二階']],
  ['ＲＯＯＦ', ['roof']],
  ['\u3000\u200B', ['roof']],
])('typing %j after the tag "roof" gives %j', (tagText, expectedLabels) => {
  expect(appendTagText(['roof'], tagText)).toEqual(expectedLabels);
});

test('the length limit applies to each typed label', () => {
  expect(validateTagText(`${'a'.repeat(24)}, ${'b'.repeat(24)}`)).toBeNull();
  expect(validateTagText(`a, ${'b'.repeat(25)}`)).toBe('Use 24 characters or fewer');
});
