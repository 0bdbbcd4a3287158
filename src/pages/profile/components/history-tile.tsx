import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMedalColor } from '@/entities/leaderboard';
import type { Schemas } from '@/shared/api/schemas';
import { Icon } from '@/shared/components/icon';
import { Pill } from '@/shared/components/pill';
import { RemotePhoto } from '@/shared/components/remote-photo';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { createThemedStyles } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';
import { formatRank } from '@/shared/i18n/rank';

type HistoryTileProps = { item: Schemas['HistoryItem']; onPress: () => void };

export function HistoryTile({ item, onPress }: HistoryTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { weekNumber, photo, voteCount, isHidden } = item;
  const status = formatStatus(t, item);
  const label = isHidden
    ? t('profile.history.hiddenLabel', { weekNumber })
    : t('profile.history.label', { weekNumber, status, count: voteCount });

  return (
    <View style={styles.cell}>
      <SpringPressable aria-label={label} onPress={onPress} style={styles.tile}>
        {photo ? (
          <RemotePhoto photo={photo} size="thumbnail" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="eye-off-outline" size={28} color="textSecondary" />
        )}
        <View style={styles.tags}>
          <Pill isSmall label={t('common.week', { weekNumber })} />
          <Pill isSmall label={status} {...getStatusAppearance(item)} />
        </View>
      </SpringPressable>
    </View>
  );
}

function formatStatus(t: TFunction, { isHidden, finalRank }: Schemas['HistoryItem']): string {
  if (isHidden) return t('profile.history.hidden');
  if (finalRank === null) return t('profile.history.live');
  return formatRank(t, finalRank);
}

function getStatusAppearance({ isHidden, finalRank }: Schemas['HistoryItem']) {
  if (isHidden) return { color: 'textSecondary' } as const;
  if (finalRank === null) return { hasDot: true, color: 'success' } as const;
  const fill = getMedalColor(finalRank);
  return fill && ({ fill, icon: 'trophy', color: 'onMedal' } as const);
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { padding: spacing.xs },
  tile: {
    ...corners.lg,
    aspectRatio: 4 / 5,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  tags: {
    position: 'absolute',
    inset: 6,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
}));
