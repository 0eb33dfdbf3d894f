import { z } from 'zod/v3';

import { createTextSchema } from './text';

const MAX_FIELD_LENGTH = 60;

// Spaces, brackets, dots, slashes, dashes, and the direction marks that contact apps paste.
const SEPARATOR_PATTERN = /[\s()[\]./\u00AD\u00B7\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212-]/g;
// "+44 (0)20" and "+44 (020)": a country code replaces the trunk prefix, except in Italy (+39).
const TRUNK_PREFIX_PATTERN = /^(\D*(?:\+|00)\s*(?!39)\d{1,3}\D*)\(\s*0/;
// "+44 020": without brackets, the zero is only known to be a trunk prefix for a known country.
const UK_TRUNK_PREFIX_PATTERN = /^(\+44|0044)0/;
// "7946 0000/1": a slash after a whole number introduces a second one, unlike in "030/901820".
const SECOND_NUMBER_PATTERN = /(?:\d\D*){7}\/\D*\d/;
const LABEL_PATTERN = /^(?:[a-z]+:|telephone|tel|phone)/i;
const EXTENSION_PATTERN = /[,;]?(?:extension|ext|x|#)[:=]?|;/i;
const DIALABLE_PATTERN = /^\+?\d{3,15}(?:,+\d{1,6})?$/;

/**
 * Reduces a typed or pasted number to "+", digits and "," (a pause before an extension).
 * Returns null when text is not one phone number.
 */
export function getDialableNumber(text: string): string | null {
  if (SECOND_NUMBER_PATTERN.test(text)) return null;
  const dialableNumber = text
    .normalize('NFKC')
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(SEPARATOR_PATTERN, '')
    .replace(LABEL_PATTERN, '')
    .replace(UK_TRUNK_PREFIX_PATTERN, '$1')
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
