import { z } from 'zod';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** The length that every limit refers to: code points after trimming. */
export function getTextLength(text: string): number {
  return text.trim().replace(SURROGATE_PAIR, '_').length;
}

export function createTextSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  const rule = `${minLength} to ${maxLength} code points after trimming`;
  return z
    .string()
    .refine(text => {
      const length = getTextLength(text);
      return length >= minLength && length <= maxLength;
    }, `Expected ${rule}`)
    .describe(rule);
}
