import { z } from 'zod';

import { countCharacters, formatNumber } from '../content/formatting';

/** Trims a field's text and applies the limit that the field's counter shows. */
export function createRequiredTextSchema(
  emptyMessage: string,
  characterLimit: number,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .refine(
      (text) => countCharacters(text) <= characterLimit,
      `Shorten this to ${formatNumber(characterLimit)} characters`,
    );
}
