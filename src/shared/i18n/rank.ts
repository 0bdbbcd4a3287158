import type { TFunction } from 'i18next';

/** Returns the ordinal of `rank`, such as "2nd". */
export function formatRank(t: TFunction, rank: number): string {
  // The Intl.PluralRules polyfill fails from 1000 up. The last two digits select the same form.
  const count = rank > 100 ? 100 + (rank % 100) : rank;
  return t('common.rank', { count, rank, ordinal: true });
}
