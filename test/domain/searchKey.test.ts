import { isSameText } from '@/domain/text/searchKey';

test.each([
  ['full-width letters and spaces', 'ＴＡＮＡＫＡ\u3000house', 'tanaka house'],
  ['a no-break space', 'Tanaka\u00A0house', 'Tanaka house'],
  ['a combining mark', 'か\u3099らす', 'がらす'],
  ['bidirectional marks', '\u202ATanaka\u202C\u200E', 'Tanaka'],
  ['a soft hyphen', 'ridge\u00ADway', 'ridgeway'],
  ['a kanji variation selector', '葛\u{E0100}西邸', '葛西邸'],
  ['an emoji variation selector', '\u26A0\uFE0F', '\u26A0'],
])('text with %s equals its plain form', (_description, text, plainText) => {
  expect(isSameText(text, plainText)).toBe(true);
});

test.each([
  ['がらす', 'からす'],
  ['🏠', '🏢'],
])('%s differs from %s', (text, otherText) => {
  expect(isSameText(text, otherText)).toBe(false);
});
