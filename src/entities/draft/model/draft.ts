import { z } from 'zod';
import type { Schemas } from '@/shared/api/schemas';
import { normalizeText } from '@/shared/lib/text';
import { OVEN_TYPES } from '@/entities/submission';

const draftPhotoSchema = z.object({
  /** Relative to the documents directory. */
  path: z.string(),
  /** The server's key, once the photo is uploaded. */
  key: z.string().nullable(),
});

// A damaged field falls back by itself, so that the others survive.
export const draftSchema = z.object({
  /** The challenge that was open when the draft was started, if any. */
  challengeId: z.string().nullable().catch(null),
  /** The first photo is the cover. */
  photos: z.array(draftPhotoSchema).catch([]),
  ingredients: z.string().catch(''),
  ovenType: z.enum(OVEN_TYPES).nullable().catch(null),
  description: z.string().catch(''),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export const EMPTY_DRAFT: Draft = {
  challengeId: null,
  photos: [],
  ingredients: '',
  ovenType: null,
  description: '',
};

export function hasContent({ photos, ingredients, ovenType, description }: Draft): boolean {
  return photos.length > 0 || ingredients !== '' || ovenType !== null || description !== '';
}

/** True when `submission` holds every photo and word of `draft`, so erasing it loses nothing. */
export function matchesSubmission(draft: Draft, submission: Schemas['Submission']): boolean {
  return (
    draft.photos.length === submission.photos.length &&
    draft.photos.every(({ key }, index) => key === submission.photos[index]?.key) &&
    normalizeText(draft.ingredients) === submission.ingredients &&
    draft.ovenType === submission.ovenType &&
    normalizeText(draft.description) === (submission.description ?? '')
  );
}
