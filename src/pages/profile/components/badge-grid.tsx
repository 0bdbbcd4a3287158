import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { BadgeArt } from '@/shared/art/badge-art';
import { AppText } from '@/shared/components/app-text';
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
  const { code, awardCount } = badge;
  const isLocked = awardCount === 0;
  const baseName = t(`badges.${code}.name`);
  const name =
    awardCount > 1 ? t('badges.nameWithCount', { name: baseName, awardCount }) : baseName;
  const caption = formatCaption(t, badge);

  return (
    <SpringPressable
      aria-label={t(isLocked ? 'badges.lockedLabel' : 'badges.earnedLabel', { name, caption })}
      pressedScale={0.94}
      onPress={onPress}
      style={[styles.cell, hasLargeText && styles.wideCell]}
    >
      <BadgeArt code={code} size={60} isLocked={isLocked} />
      <AppText variant="captionStrong" align="center" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.caption}>
        {caption}
      </AppText>
    </SpringPressable>
  );
}

function formatCaption(t: TFunction, { code, awardCount, weekNumber, progress, threshold }: Badge) {
  if (awardCount > 0) return weekNumber ? t('common.week', { weekNumber }) : t('badges.earned');
  const goal = t(`badges.${code}.goal`);
  if (threshold === null) return goal;
  return t('badges.goalWithProgress', { goal, value: progress, total: threshold });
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
  name: { marginTop: 2 },
  caption: { fontSize: 11, lineHeight: 14 },
});
