import type { TFunction } from 'i18next';

/** Returns "@handle", or the label of a deleted user, whose handle is null. */
export function formatHandle(t: TFunction, { handle }: { handle: string | null }): string {
  return handle === null ? t('common.deletedUser') : `@${handle}`;
}
