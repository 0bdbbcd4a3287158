import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { AppText } from '@/shared/components/app-text';
import { MascotCard } from '@/shared/components/mascot-card';
import { spacing } from '@/shared/design/tokens';
import { useOpeningText } from '../hooks/use-opening-text';

export function NextOpeningCard({ challenge }: { challenge: Schemas['Challenge'] | null }) {
  const { t } = useTranslation();
  const { title, body } = useOpeningText(challenge?.opensAt);

  return (
    <MascotCard mood="sleeping">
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
