import { z } from 'zod';
import { ApiError } from './api-error.js';

const NUL_OR_LONE_SURROGATE = /[\0\p{Surrogate}]/u;
const VISIBLE_CHARACTER = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}]/u;

/** trim() keeps invisible characters such as U+200B, which alone would pass as a non-empty text. */
const trimmedTextSchema = z
  .string()
  .overwrite((text) => (VISIBLE_CHARACTER.test(text) ? text.trim() : ''));

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime();

/** Unlike `.nullable()`, keeps a named schema's own OpenAPI definition free of null. */
export function allowNull<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.null()]);
}

export function countCodePoints(text: string) {
  return Array.from(text).length;
}

/** Normalizes the output of `base` to NFC, then limits its length in Unicode code points. */
export function createTextSchema(
  { minLength = 0, maxLength }: { minLength?: number; maxLength: number },
  base = trimmedTextSchema,
) {
  return base
    .normalize('NFC')
    .refine((text) => !NUL_OR_LONE_SURROGATE.test(text), {
      error: 'Must not contain NUL or a lone surrogate',
      abort: true,
    })
    .refine((text) => countCodePoints(text) >= minLength && countCodePoints(text) <= maxLength, {
      error: `Must have ${minLength} to ${maxLength} characters`,
      abort: true,
    })
    .meta(minLength > 0 ? { minLength, maxLength } : { maxLength });
}

/** `sourceName` is the field name of an error that concerns the whole input. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, sourceName: string) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields = result.error.issues.slice(0, 20).map(({ path, message }) => ({
    field: String(path[0] ?? sourceName),
    message,
  }));
  const detail = fields.map(({ field, message }) => `${field}: ${message}`).join('; ');
  throw new ApiError('validation_failed', detail, { fields });
}
