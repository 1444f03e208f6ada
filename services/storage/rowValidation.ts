import { z } from 'zod';

import { StorageError } from './auditRepository';

export const countSchema = z.int().nonnegative();

/** Returns undefined for malformed text, which the schema that follows then rejects. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The schema of a TEXT value that holds JSON. */
export function createJsonSchema<Schema extends z.ZodType>(valueSchema: Schema) {
  return z.string().transform(parseJson).pipe(valueSchema);
}

export function parseRow<Row>(schema: z.ZodType<Row>, row: unknown): Row {
  const result = schema.safeParse(row);
  if (result.success) return result.data;
  throw new StorageError('invalidRow', z.prettifyError(result.error), { cause: result.error });
}
