import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { BadgeArt } from '@/shared/art/badge-art';
import { AppText } from '@/shared/components/app-text';
import { Pill } from '@/shared/components/pill';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { spacing } from '@/shared/design/tokens';
import { useViewerId } from '@/shared/session/session-store';
import { BadgeSheet } from './badge-sheet';

type Badge = Schemas['BadgeProgress'];

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

export function BadgeGrid({ profile }: { profile: Schemas['Profile'] }) {
  const { t } = useTranslation();
  const isViewer = useViewerId() === profile.id;
  const badges = isViewer ? profile.badges : profile.badges.map(hidePrivateProgress);
  const [selectedCode, setSelectedCode] = useState<Badge['code'] | null>(null);
  const selectedBadge = badges.find(({ code }) => code === selectedCode);
  const earnedCount = badges.filter(({ awardCount }) => awardCount > 0).length;

  return (
    <View>
      <View style={styles.titleRow}>
        <AppText isHeader variant="heading">
          {t('badges.title')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('badges.progress', { value: earnedCount, total: badges.length })}
        </AppText>
      </View>
      <View style={styles.grid}>
        {badges.map((badge) => (
          <BadgeCell key={badge.code} badge={badge} onPress={() => setSelectedCode(badge.code)} />
        ))}
      </View>
      {selectedBadge && <BadgeSheet badge={selectedBadge} onClose={() => setSelectedCode(null)} />}
    </View>
  );
}

/** The server sends 0 for another user's vote count, because it would reveal who voted. */
function hidePrivateProgress(badge: Badge): Badge {
  return badge.code === 'tasteTester' ? { ...badge, threshold: null } : badge;
}

function BadgeCell({ badge, onPress }: { badge: Badge; onPress: () => void }) {
  const { t } = useTranslation();
  const hasLargeText = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  const { code, awardCount, progress, threshold } = badge;
  const isLocked = awardCount === 0;
  const hasProgress = isLocked && threshold !== null;
  const baseName = t(`badges.${code}.name`);
  const name =
    awardCount > 1 ? t('badges.nameWithCount', { name: baseName, awardCount }) : baseName;
  const caption = formatCaption(t, badge);
  const progressText = t('badges.progress', { value: progress, total: threshold });
  const label = t(isLocked ? 'badges.lockedLabel' : 'badges.earnedLabel', { name, caption });

  return (
    <SpringPressable
      aria-label={hasProgress ? `${label}, ${progressText}` : label}
      pressedScale={0.94}
      onPress={onPress}
      style={[styles.cell, hasLargeText && styles.wideCell]}
    >
      <View style={styles.art}>
        <BadgeArt code={code} size={56} isLocked={isLocked} />
        {hasProgress && (
          <Pill isSmall label={`${progress}/${threshold}`} fill="surface" style={styles.progress} />
        )}
      </View>
      <AppText variant="captionStrong" align="center" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {caption}
      </AppText>
    </SpringPressable>
  );
}

function formatCaption(t: TFunction, { code, awardCount, weekNumber }: Badge): string {
  if (awardCount === 0) return t(`badges.${code}.goal`);
  return weekNumber ? t('common.week', { weekNumber }) : t('badges.earned');
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: spacing.md },
  cell: {
    width: '33.33%',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  wideCell: { width: '50%' },
  art: { alignSelf: 'stretch', alignItems: 'center' },
  progress: { position: 'absolute', bottom: -spacing.xs, paddingVertical: 1 },
  name: { marginTop: spacing.xs },
});
