import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';
import type { AppServices } from '@/shared/services/types';
import { draftSchema, EMPTY_DRAFT, type Draft } from '../model/draft';

/** When the stored shape changes, raise this and migrate the earlier version in `parseDraft`. */
const DRAFT_VERSION = 1;

const storedDraftSchema = z.object({ version: z.literal(DRAFT_VERSION), draft: draftSchema });

const getStorageKey = (userId: string) => `draft:${userId}`;

/** Returns the stored draft without the photos whose files are gone, or an empty draft. */
export async function loadDraft(services: AppServices, userId: string): Promise<Draft> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  const draft = json === null ? EMPTY_DRAFT : parseDraft(services, json);
  const fileExists = await Promise.all(
    draft.photos.map(({ path }) => services.photoFiles.hasPhoto(path)),
  );
  return { ...draft, photos: draft.photos.filter((_photo, index) => fileExists[index]) };
}

function parseDraft({ crashReporter }: AppServices, json: string): Draft {
  try {
    return storedDraftSchema.parse(JSON.parse(json)).draft;
  } catch {
    // The parser's own message would quote the user's text.
    crashReporter.reportError(
      new Error(`The stored draft is not a version ${DRAFT_VERSION} draft`),
    );
    return EMPTY_DRAFT;
  }
}

export function saveDraft(userId: string, draft: Draft): Promise<void> {
  const json = JSON.stringify({ version: DRAFT_VERSION, draft });
  return AsyncStorage.setItem(getStorageKey(userId), json);
}

/** Removes the user's draft and its photos from the device. */
export async function eraseDraft({ photoFiles }: AppServices, userId: string) {
  await AsyncStorage.removeItem(getStorageKey(userId));
  await photoFiles.deleteUserPhotos(userId);
}
