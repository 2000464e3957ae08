import type { z } from 'zod';

/** Returns the value in `text`, or null if it is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
