import { z } from 'zod/v3';

/** "1 kick", "1,200 kicks". Hermes has no Intl.PluralRules. */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Groups thousands and rounds to at most one decimal. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Unlike zod's max(), which counts UTF-16 units, this limit counts code points. */
export function createTextSchema(maxCodePoints: number): z.ZodEffects<z.ZodString> {
  return z
    .string()
    .refine(
      text => countCodePoints(text) <= maxCodePoints,
      `Use ${maxCodePoints} characters or fewer.`,
    );
}

// Hermes has no Intl.Segmenter. A match is a flag or any code point, followed by its combining
// marks, skin tone, tag characters and zero-width-joined code points.
const GRAPHEME_PATTERN =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|.)(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.?)*/gsu;

/** Cuts text to maxCodePoints at a grapheme boundary, so that no emoji is split. */
export function truncateText(text: string, maxCodePoints: number): string {
  let truncatedText = '';
  for (const [grapheme] of text.matchAll(GRAPHEME_PATTERN)) {
    if (countCodePoints(truncatedText + grapheme) > maxCodePoints) break;
    truncatedText += grapheme;
  }
  return truncatedText;
}
