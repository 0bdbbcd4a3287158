import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { spacing } from '@/shared/design/tokens';
import { useOpeningText } from '../hooks/use-opening-text';
import { MascotCard } from './mascot-card';

export function NextOpeningCard({ challenge }: { challenge: Schemas['Challenge'] | null }) {
  const { t } = useTranslation();
  const { title, body } = useOpeningText(challenge?.opensAt);

  return (
    <MascotCard mood="sleeping" mascotSize={76}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="small" color="textSecondary">
        {body}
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
