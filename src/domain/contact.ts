import { z } from 'zod/v3';

import { createTextSchema } from './text';

const MAX_FIELD_LENGTH = 60;

// Spaces, brackets, dots, slashes, dashes, and the direction marks that contact apps paste.
const SEPARATOR_PATTERN = /[\s()[\]./\u00AD\u00B7\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212-]/g;
// "+44 (0)20": the bracketed trunk prefix is omitted after a country code.
const TRUNK_PREFIX_PATTERN = /^(\D*(?:\+|00)\s*\d{1,3}\D*)\(\s*0\s*\)/;
// "+44 (020)": the same prefix inside the area code. Italy (+39) dials its leading zero.
const AREA_CODE_PREFIX_PATTERN = /^(\D*(?:\+|00)\s*(?!39)\d{1,3}\D*)\(0/;
const LABEL_PATTERN = /^(?:tel|telephone|phone):?/i;
const EXTENSION_PATTERN = /[,;]?(?:extension|ext|x|#)[:=]?/i;
const DIALABLE_PATTERN = /^\+?\d{3,15}(?:,+\d{1,8})?$/;

/**
 * Reduces a typed or pasted number to "+", digits and "," (a pause before an extension).
 * Returns null when text is not one phone number.
 */
export function getDialableNumber(text: string): string | null {
  const dialableNumber = text
    .normalize('NFKC')
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(AREA_CODE_PREFIX_PATTERN, '$1')
    .replace(SEPARATOR_PATTERN, '')
    .replace(LABEL_PATTERN, '')
    .replace(EXTENSION_PATTERN, ',');
  return DIALABLE_PATTERN.test(dialableNumber) ? dialableNumber : null;
}

export const contactSchema = z.object({
  /** Empty when the user gave no name. */
  name: z.string().trim().pipe(createTextSchema(MAX_FIELD_LENGTH)),
  /** Stored as typed, so that it is displayed with the user's own spacing. */
  phoneNumber: z
    .string()
    .trim()
    .refine(
      text => text.length <= MAX_FIELD_LENGTH && getDialableNumber(text) !== null,
      'Enter one phone number in digits, like 555 010 0199.',
    ),
});

export type Contact = z.infer<typeof contactSchema>;
