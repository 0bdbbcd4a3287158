import { z } from 'zod/v3';
import { OVEN_TYPES } from '@/entities/submission';
import { INPUT_LIMITS } from '@/shared/input-limits';
import { countCodePoints, normalizeText } from '@/shared/lib/text';

function createTextSchema(maxLength: number) {
  return z
    .string()
    .transform(normalizeText)
    .refine((text) => countCodePoints(text) <= maxLength);
}

/** Takes the fields as typed, and outputs them as the API expects them. */
export const submissionTextSchema = z.object({
  ingredients: createTextSchema(INPUT_LIMITS.ingredientsLength).refine((text) => text !== ''),
  ovenType: z.enum(OVEN_TYPES).nullable().pipe(z.enum(OVEN_TYPES)),
  description: createTextSchema(INPUT_LIMITS.descriptionLength).transform((text) => text || null),
});

export type SubmissionTextInput = z.input<typeof submissionTextSchema>;
export type SubmissionText = z.output<typeof submissionTextSchema>;
