import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { BadgeArt } from '@/shared/art/badge-art';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { Pill } from '@/shared/components/pill';
import { ProgressBar } from '@/shared/components/progress-bar';
import { Sheet } from '@/shared/components/sheet';
import { SheetHeading } from '@/shared/components/sheet-heading';
import { spacing } from '@/shared/design/tokens';

type Badge = Schemas['BadgeProgress'];

export function BadgeSheet({ badge, onClose }: { badge: Badge; onClose: () => void }) {
  const { t } = useTranslation();
  const { code, awardCount, progress, threshold } = badge;
  const isLocked = awardCount === 0;
  const name = t(`badges.${code}.name`);

  return (
    <Sheet isOpen onClose={onClose} accessibilityLabel={name}>
      <View style={styles.centered}>
        <BadgeArt code={code} size={124} isLocked={isLocked} />
      </View>
      <SheetHeading title={name} body={t(`badges.${code}.criterion`)} align="center" />
      {isLocked && threshold !== null ? (
        <View style={styles.progress}>
          <View style={styles.progressTexts}>
            <AppText variant="smallStrong">{t('badges.progressTitle')}</AppText>
            <AppText variant="small" color="textSecondary">
              {t('badges.progress', { value: progress, total: threshold })}
            </AppText>
          </View>
          <ProgressBar label={t('badges.progressTitle')} progress={progress / threshold} />
        </View>
      ) : (
        <Pill
          label={formatStatus(t, badge)}
          icon={isLocked ? 'lock-closed' : 'checkmark-circle'}
          iconColor={isLocked ? 'textSecondary' : 'success'}
          fill="surface"
          style={styles.centered}
        />
      )}
      <Button label={t('common.done')} variant="tonal" onPress={onClose} />
    </Sheet>
  );
}

function formatStatus(t: TFunction, { awardCount, weekNumber }: Badge): string {
  if (awardCount === 0) return t('badges.locked');
  if (weekNumber === null) return t('badges.earned');
  return t('badges.earnedInWeek', { count: awardCount, weekNumber });
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
  progress: { gap: spacing.sm, marginBottom: spacing.xs },
  progressTexts: { flexDirection: 'row', justifyContent: 'space-between' },
});
