import { COLORS } from 'src/theme/colors';

const TONES = ['primary', 'secondary', 'tertiary', 'warning', 'error'];
const PAGE_BACKGROUNDS = ['background', 'backgroundGlow', 'surface'];
const CONTAINERS = TONES.map(tone => `${tone}Container`);

const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: [...PAGE_BACKGROUNDS, ...CONTAINERS, 'raisedSurface'],
  secondaryText: [...PAGE_BACKGROUNDS, ...CONTAINERS, 'border'],
  onGradient: ['gradientStart', 'gradientEnd'],
  onError: ['error'],
  ...Object.fromEntries(TONES.map(tone => [tone, [...PAGE_BACKGROUNDS, `${tone}Container`]])),
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([text, backgrounds]) =>
  backgrounds.map(background => [text, background]),
);

/** The WCAG 2 relative luminance of an opaque #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/^#(\w\w)(\w\w)(\w\w)$/)
    .slice(1)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('getContrastRatio', () => {
  it('matches the published ratio of #767676 on white', () => {
    expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
  });
});

describe.each(Object.entries(COLORS))('the %s theme', (_scheme, colors) => {
  it.each(TOKEN_PAIRS)('has a contrast of at least 4.5:1 for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
