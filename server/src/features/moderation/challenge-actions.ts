import { z } from 'zod';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { createTextSchema } from '../../infrastructure/http/validation.js';
import { DEFAULT_LOCALE } from '../../locales/locale.js';
import { lockChallenge, toChallenge } from '../challenges/challenges.js';
import type { ModerationContext } from './moderation.js';

export const MAX_TITLE_LENGTH = 80;
export const MAX_THEME_LENGTH = 200;

const singleLineSchema = z.string().overwrite((text) => text.trim().replace(/\s+/g, ' '));

export const challengeTextsSchema = z.object({
  title: createTextSchema({ maxLength: MAX_TITLE_LENGTH }, singleLineSchema),
  theme: createTextSchema({ maxLength: MAX_THEME_LENGTH }, singleLineSchema),
});

/** A text that is empty or equal to the catalogue's is not stored, so it stays translated. */
export async function editChallenge(
  { transaction, recordEvent }: ModerationContext,
  id: string,
  { title, theme }: z.output<typeof challengeTextsSchema>,
) {
  const challenge = await lockChallenge(transaction, id, 'exclusive');
  if (challenge.status !== 'scheduled') {
    throw new ApiError('challenge_closed', `Week ${challenge.weekNumber} has already started`);
  }

  const defaults = toChallenge(
    { ...challenge, customTitle: null, customTheme: null },
    DEFAULT_LOCALE,
  );
  const customTitle = title && title !== defaults.title ? title : null;
  const customTheme = theme && theme !== defaults.theme ? theme : null;
  if (customTitle === challenge.customTitle && customTheme === challenge.customTheme) return;

  await transaction
    .updateTable('challenges')
    .set({ customTitle, customTheme })
    .where('id', '=', id)
    .execute();
  await recordEvent({
    action: 'editChallenge',
    targetType: 'challenge',
    targetId: id,
    detail: `Week ${challenge.weekNumber}: ${customTitle ?? defaults.title} · ${customTheme ?? defaults.theme}`,
  });
}
