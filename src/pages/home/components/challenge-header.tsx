import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/app-text';
import { OfflineBanner } from '@/shared/components/offline-banner';
import { Pill } from '@/shared/components/pill';
import { SpringPressable } from '@/shared/components/spring-pressable';
import { TintedHeader } from '@/shared/components/tinted-header';
import { sizes, spacing } from '@/shared/design/tokens';

type ChallengeHeaderProps = {
  totalPoints: number | undefined;
  savedAt: number;
  children?: ReactNode;
};

/** The tinted header that every state of Home shares. */
export function ChallengeHeader({ totalPoints, savedAt, children }: ChallengeHeaderProps) {
  const { t } = useTranslation();
  return (
    <TintedHeader>
      <OfflineBanner savedAt={savedAt} style={styles.banner} />
      <View style={styles.brandRow}>
        <AppText variant="wordmark" color="primary" maxFontSizeMultiplier={1.3}>
          {t('common.appName')}
        </AppText>
        {totalPoints !== undefined && (
          <SpringPressable
            aria-label={t('common.points', { count: totalPoints })}
            onPress={() => router.navigate('/profile')}
            style={styles.points}
          >
            <Pill icon="star" iconColor="gold" label={t('common.number', { value: totalPoints })} />
          </SpringPressable>
        )}
      </View>
      {children}
    </TintedHeader>
  );
}

type WeekTitleProps = { overline: string; note?: string; title: string };

export function WeekTitle({ overline, note, title }: WeekTitleProps) {
  return (
    <>
      <View style={styles.overlineRow}>
        <AppText variant="overline" color="primary">
          {overline}
        </AppText>
        {!!note && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
      </View>
      <AppText isHeader variant="display">
        {title}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  brandRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
  overlineRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  points: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
