import { truncateText } from 'src/domain/text';

describe.each([
  ['an emoji', '🙂', 1],
  ['an emoji with a skin tone', '🤰🏽', 2],
  ['an emoji with a variation selector', '❤️', 2],
  ['a flag', '🇬🇧', 2],
  ['a keycap', '1️⃣', 3],
  ['a joined emoji', '👩‍👩‍👧', 5],
  ['a subdivision flag', '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}', 7],
  ['a letter with a combining accent', 'e\u0301', 2],
  ['a line break', '\n', 1],
])('truncateText, given %s,', (_, grapheme, codePointCount) => {
  it('keeps it when it ends at the limit', () => {
    expect(truncateText(`a${grapheme}b`, codePointCount + 1)).toBe(`a${grapheme}`);
  });

  it('drops all of it when it ends one code point past the limit', () => {
    expect(truncateText(`a${grapheme}b`, codePointCount)).toBe('a');
  });
});
