import { z } from 'zod/v3';
import { OVEN_TYPES } from '@/entities/submission';
import type { Schemas } from '@/shared/api/schemas';
import { normalizeText } from '@/shared/lib/text';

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

type PostedContent = Pick<Draft, 'ingredients' | 'ovenType'> & {
  photoKeys: DraftPhoto['key'][];
  description: string | null;
};

/** True when `submission` holds exactly these photos and texts, so erasing them loses nothing. */
export function matchesSubmission(content: PostedContent, submission: Schemas['Submission']) {
  return (
    content.photoKeys.length === submission.photos.length &&
    submission.photos.every(({ key }, index) => key === content.photoKeys[index]) &&
    normalizeText(content.ingredients) === submission.ingredients &&
    content.ovenType === submission.ovenType &&
    normalizeText(content.description ?? '') === (submission.description ?? '')
  );
}
