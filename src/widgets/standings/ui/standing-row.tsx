import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatHandle } from '@/entities/user';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, sizes, spacing } from '@/shared/design/tokens';
import { useViewerId } from '@/shared/session/session-store';
import { AuthorLink } from './author-link';
import { RowPhoto } from './row-photo';
import { SubmissionLink } from './submission-link';

const PHOTO_SIZE = 48;
const MAX_FONT_SCALE = 1.4;

/**
 * The links are siblings, because screen readers cannot reach a button inside another.
 * The row includes its own side margins.
 */
export const StandingRow = memo(function StandingRow({ row }: { row: Schemas['LeaderboardRow'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isViewer = useViewerId() === row.author.id;

  return (
    <View style={[styles.row, isViewer && styles.viewerRow]}>
      <SubmissionLink row={row} style={styles.leading}>
        <AppText
          variant="bodyStrong"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.rank}
        >
          {t('common.number', { value: row.rank })}
        </AppText>
        <RowPhoto photo={row.photo} style={styles.photo} />
      </SubmissionLink>
      <AuthorLink author={row.author} style={styles.author}>
        <AppText
          variant={row.author.handle ? 'bodyStrong' : 'body'}
          color={row.author.handle ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.handle}
        >
          {formatHandle(t, row.author)}
        </AppText>
        {isViewer && (
          <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('common.you')}
          </AppText>
        )}
      </AuthorLink>
      <SubmissionLink row={row} aria-hidden tabIndex={-1} style={styles.trailing}>
        <Icon name="heart" size={16} color="primary" />
        <AppText
          variant="bodyStrong"
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.voteCount}
        >
          {t('common.number', { value: row.voteCount })}
        </AppText>
      </SubmissionLink>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { ...corners.lg, flexDirection: 'row', marginHorizontal: spacing.sm },
  viewerRow: { backgroundColor: colors.primaryContainer },
  leading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  rank: { minWidth: 32 },
  photo: { ...corners.sm, width: PHOTO_SIZE, height: PHOTO_SIZE },
  author: {
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  handle: { flexShrink: 1 },
  // Two digits wide, which keeps the hearts in one column.
  voteCount: { minWidth: 20, fontVariant: ['tabular-nums'] },
  trailing: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
}));
