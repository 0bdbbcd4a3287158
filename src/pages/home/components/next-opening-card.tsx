import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasPassed } from '@/entities/challenge';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { spacing } from '@/shared/design/tokens';
import { formatWeekdayAndTime } from '../model/local-time';
import { MascotCard } from './mascot-card';

export function NextOpeningCard({ challenge }: { challenge: Schemas['Challenge'] | null }) {
  const { t } = useTranslation();
  const isOverdue = useHasPassed(challenge?.opensAt);
  const opening = challenge && !isOverdue ? formatWeekdayAndTime(challenge.opensAt) : null;

  return (
    <MascotCard mood="sleeping" mascotSize={76}>
      <AppText variant="heading">
        {opening ? t('home.next.opensOn', opening) : t('home.next.opensSoon')}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {opening ? t('home.next.opensAt', opening) : t('home.next.preheating')}
      </AppText>
      {challenge && (
        <AppText variant="smallStrong" color="primary" style={styles.theme}>
          {t('home.next.theme', { title: challenge.title })}
        </AppText>
      )}
    </MascotCard>
  );
}

const styles = StyleSheet.create({ theme: { marginTop: spacing.xs } });
