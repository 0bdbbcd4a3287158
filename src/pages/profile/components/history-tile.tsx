import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMedalColor } from '@/entities/leaderboard';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { Icon } from '@/shared/components/icon';
import { RemotePhoto } from '@/shared/components/remote-photo';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { createThemedStyles, useTheme } from '@/shared/design/theme';
import { corners, spacing } from '@/shared/design/tokens';

type HistoryTileProps = { item: Schemas['HistoryItem']; onPress: () => void };

export function HistoryTile({ item, onPress }: HistoryTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { weekNumber, photo, voteCount, finalRank, isHidden } = item;
  const status = formatStatus(t, item);
  const medalColor = finalRank === null ? undefined : getMedalColor(finalRank);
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
        <View style={styles.tagRow}>
          <View style={[styles.tag, { backgroundColor: colors[medalColor ?? 'background'] }]}>
            <AppText
              variant="tabLabel"
              color={medalColor ? 'onMedal' : 'textPrimary'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {t('profile.history.tile', { weekNumber, status })}
            </AppText>
          </View>
        </View>
      </SpringPressable>
    </View>
  );
}

function formatStatus(t: TFunction, { isHidden, finalRank }: Schemas['HistoryItem']): string {
  if (isHidden) return t('profile.history.hidden');
  if (finalRank === null) return t('profile.history.live');
  return t('common.rank', { count: finalRank, ordinal: true });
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
  tagRow: { position: 'absolute', top: 6, left: 6, right: 6, alignItems: 'flex-start' },
  tag: { ...corners.sm, paddingHorizontal: 7, paddingVertical: spacing.xs },
}));
